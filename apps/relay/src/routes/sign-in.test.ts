import { expect, test } from 'vitest';

import { submitConsentForm } from '../../../../test/support/device/fake-auth-browser';
import { MINUTE_MS, startMeetingFixture } from '../../../../test/support/meeting-fixture';
import { hashSecret } from '../meetings/encryption';

const VERIFIER = 'v'.repeat(43);

const requestCallback = (url) => fetch(url, { redirect: 'manual' });

async function startSignIn() {
  const fixture = await startMeetingFixture();
  const request = { state: 's'.repeat(16), codeChallenge: hashSecret(VERIFIER) };
  const response = await fixture.relayClient.postJson('/sign-in/zoom/start', request);
  return {
    ...fixture,
    callbackUrl: new URL(await submitConsentForm((await response.json()).authorizationUrl)),
  };
}

async function obtainTicket() {
  const { callbackUrl, clock, relayClient } = await startSignIn();
  const appUrl = new URL((await requestCallback(callbackUrl)).headers.get('Location'));
  const ticket = appUrl.searchParams.get('ticket');
  const redeemTicket = (codeVerifier) =>
    relayClient.postJson('/sign-in/zoom/token', { ticket, codeVerifier });
  return { clock, redeemTicket };
}

test('lists only the platforms that have credentials', async () => {
  const { services } = await startMeetingFixture({
    GOOGLE_CLIENT_ID: '',
    GOOGLE_CLIENT_SECRET: '',
  });

  expect(await services.agent.listPlatforms()).toEqual({ platforms: ['zoom'] });
});

test('returns the tokens in a response that must not be cached', async () => {
  const { redeemTicket } = await obtainTicket();

  const { status, headers } = await redeemTicket(VERIFIER);

  expect([status, headers.get('Cache-Control')]).toEqual([200, 'no-store']);
});

test('rejects a callback with a forged state', async () => {
  const { callbackUrl } = await startSignIn();

  callbackUrl.searchParams.set('state', 'forged');

  expect((await requestCallback(callbackUrl)).status).toBe(403);
});

test('rejects a replayed callback', async () => {
  const { callbackUrl } = await startSignIn();

  await requestCallback(callbackUrl);

  expect((await requestCallback(callbackUrl)).status).toBe(403);
});

test('rejects a ticket with another verifier', async () => {
  const { redeemTicket } = await obtainTicket();

  expect((await redeemTicket('x'.repeat(43))).status).toBe(403);
});

test('rejects a replayed ticket', async () => {
  const { redeemTicket } = await obtainTicket();

  await redeemTicket(VERIFIER);

  expect((await redeemTicket(VERIFIER)).status).toBe(403);
});

test('rejects a ticket older than a minute', async () => {
  const { clock, redeemTicket } = await obtainTicket();

  clock.advanceTime(MINUTE_MS + 1);

  expect((await redeemTicket(VERIFIER)).status).toBe(403);
});
