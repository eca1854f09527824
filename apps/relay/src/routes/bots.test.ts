import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY_MS, startMeetingFixture, ZOOM_LINK } from '../../../../test/support/meeting-fixture';

const VALID_REQUEST = {
  id: randomUUID(),
  secret: 'a'.repeat(64),
  meetingUrl: 'https://zoom.us/j/8412345678',
  joinAt: '2030-03-08T10:00:00Z',
  publicKey: '09'.padEnd(64, '0'),
};

test.each([{}, { 'X-Platform-Token': 'unknown' }])(
  'answers 401 to the token header %o',
  async (tokenHeader) => {
    const { relayClient } = await startMeetingFixture();
    const headers = { ...tokenHeader, 'X-Bot-Secret': VALID_REQUEST.secret };

    const response = await relayClient.postJson('/bots', VALID_REQUEST, { headers });

    expect(response.status).toBe(401);
  },
);

test.each([
  ['meetingUrl', 'not a link'],
  ['joinAt', '2031-01-01T00:00:00Z'],
  ['publicKey', '0'.repeat(64)],
])('rejects %s=%s and names the field', async (field, value) => {
  const { agent, connections } = (await startMeetingFixture()).services;
  await connections.connectPlatform('zoom');

  const submission = connections.callWithToken('zoom', (token) =>
    agent.submitBot({ ...VALID_REQUEST, [field]: value }, token),
  );

  await expect(submission).rejects.toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining(field),
  });
});

test('hides a bot from a client that lacks its secret', async () => {
  const fixture = await startMeetingFixture();
  await fixture.sendBot(ZOOM_LINK, DAY_MS);
  const { id } = await fixture.syncBot();

  const deletion = fixture.services.agent.deleteBot({ id, secret: 'b'.repeat(64) });

  await expect(deletion).rejects.toMatchObject({ code: 'unknown_bot' });
});
