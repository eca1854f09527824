import { createHmac } from 'node:crypto';

import { expect, test } from 'vitest';

import { ZOOM_CREDENTIALS } from '../../../../../dev/server/platforms/fake-zoom';
import { MINUTE_MS, startMeetingFixture } from '../../../../../test/support/meeting-fixture';
import { PRODUCTION_ENDPOINTS } from '../platform-endpoints';

const VALIDATION = ['endpoint.url_validation', { plainToken: 'challenge' }];

test('answers the URL validation challenge', async () => {
  const { zoom } = await startMeetingFixture();

  const response = await fetch(zoom.createWebhook(...VALIDATION));

  expect(await response.json()).toEqual({
    plainToken: 'challenge',
    encryptedToken: createHmac('sha256', ZOOM_CREDENTIALS.webhookSecret)
      .update('challenge')
      .digest('hex'),
  });
});

test('rejects a webhook signed with another secret', async () => {
  const { zoom } = await startMeetingFixture();

  const response = await fetch(zoom.createWebhook(...VALIDATION, 'another-secret'));

  expect(response.status).toBe(403);
});

test('rejects a replayed webhook', async () => {
  const { zoom } = await startMeetingFixture();
  await fetch(zoom.createWebhook(...VALIDATION));

  const response = await fetch(zoom.createWebhook(...VALIDATION));

  expect(response.status).toBe(403);
});

test('rejects a webhook older than five minutes', async () => {
  const { clock, zoom } = await startMeetingFixture();
  const webhook = zoom.createWebhook(...VALIDATION);

  clock.advanceTime(6 * MINUTE_MS);

  expect((await fetch(webhook)).status).toBe(403);
});

test.each([
  ['wss://rtms-sjc1.zoom.us', true],
  ['ws://rtms-sjc1.zoom.us', false],
  ['wss://notzoom.us', false],
  ['wss://rtms.zoom.us.example.test', false],
])('the production pattern matches %s: %s', (origin, expected) => {
  expect(PRODUCTION_ENDPOINTS.zoom.streamOriginPattern.test(origin)).toBe(expected);
});
