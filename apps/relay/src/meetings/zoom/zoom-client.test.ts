import { expect, onTestFinished, test, vi } from 'vitest';

import { STOP_REASON } from '../../../../../dev/server/platforms/fake-rtms-stream';
import { startLoopbackServer } from '../../../../../test/support/loopback-server';
import {
  createTonePcm,
  DAY_MS,
  MINUTE_MS,
  pollValue,
  startMeetingFixture,
  startZoomCall,
  startZoomRequest,
  ZOOM_LINK,
} from '../../../../../test/support/meeting-fixture';

test('a recorded call becomes a ready conversation with source bot', async () => {
  const { fixture, meeting, stream } = await startZoomCall();

  await stream.sendAudio(createTonePcm(25), 'Dana');
  await meeting.endMeeting();

  expect(await fixture.waitForConversation()).toMatchObject({
    source: 'bot',
    status: 'ready',
    format: 'aac',
    durationSec: 25,
  });
});

test('segments have the names of the participants who spoke them', async () => {
  const { fixture, meeting, stream } = await startZoomCall();

  await stream.sendAudio(createTonePcm(12), 'Noor Haddad');
  await stream.sendAudio(createTonePcm(12), 'Éloi');
  await meeting.endMeeting();

  const { id } = await fixture.waitForConversation();
  const segments = await fixture.services.stores.segments.listSegments(id);
  expect([segments[0].speaker, segments.at(-1).speaker]).toEqual(['Noor Haddad', 'Éloi']);
});

test('fails when the host denies the request', async () => {
  const { fixture, meeting } = await startZoomRequest();

  await meeting.denyBot();

  expect(await fixture.waitForState('failed')).toMatchObject({ endReason: 'denied' });
});

test('fails when the account does not allow streams', async () => {
  const fixture = await startMeetingFixture();
  fixture.zoom.getMeeting(ZOOM_LINK.meetingId).errorCode = 13_267;

  await fixture.sendBot(ZOOM_LINK);

  expect(await fixture.waitForState('failed')).toMatchObject({ endReason: 'platform_refused' });
});

test('repeats its request until the meeting has started', async () => {
  const fixture = await startMeetingFixture();
  const meeting = fixture.zoom.getMeeting(ZOOM_LINK.meetingId);
  meeting.errorCode = 3000;
  await fixture.sendBot(ZOOM_LINK);
  await pollValue(() => meeting.requestCount).toBe(1);

  meeting.errorCode = undefined;
  fixture.clock.advanceTime(MINUTE_MS);

  await pollValue(() => meeting.botState).toBe('waiting');
});

test('gets a fresh token from the app for a meeting on the next day', async () => {
  const fixture = await startMeetingFixture();
  await fixture.sendBot(ZOOM_LINK, DAY_MS);

  fixture.clock.advanceTime(DAY_MS);
  await fixture.waitForState('joining');

  await pollValue(() => fixture.zoom.getMeeting(ZOOM_LINK.meetingId).botState).toBe('waiting');
});

test('joins when Zoom starts the stream by itself before the join time', async () => {
  const fixture = await startMeetingFixture();
  await fixture.sendBot(ZOOM_LINK, 5 * MINUTE_MS);

  await fixture.zoom.getMeeting(ZOOM_LINK.meetingId).admitBot();

  await pollValue(fixture.syncBot).toMatchObject({ state: 'in_call' });
});

test("ignores another user's stream of the same meeting", async () => {
  const { fixture, meeting } = await startZoomRequest();

  await meeting.admitBot('another-user');
  await meeting.denyBot();

  expect(await fixture.waitForState('failed')).toMatchObject({ endReason: 'denied' });
});

test('does not connect to a stream server outside the allowed origins', async () => {
  const handleRequest = vi.fn(() => new Response());
  const otherServer = await startLoopbackServer(handleRequest);
  onTestFinished(() => otherServer.close());
  const { fixture, meeting } = await startZoomRequest();
  fixture.zoom.socketOrigin = otherServer.url.replace('http', 'ws');

  await meeting.admitBot();
  await fixture.waitForState('failed');

  expect(handleRequest).not.toHaveBeenCalled();
});

test('answers keep-alives on both sockets', async () => {
  const { stream } = await startZoomCall();

  stream.sendKeepAlive('signaling');
  stream.sendKeepAlive('media');

  await pollValue(() => stream.unansweredKeepAlives).toEqual({ signaling: 0, media: 0 });
});

test.each(['signaling', 'media'])('reconnects after the %s socket drops', async (channel) => {
  const { fixture, meeting, stream } = await startZoomCall();

  stream.dropConnection(channel);
  await stream.sendAudio(createTonePcm(3), 'Dana');
  await meeting.endMeeting();

  expect(await fixture.waitForConversation()).toMatchObject({ durationSec: 3 });
});

test('follows the stream to a new server after a failover', async () => {
  const { fixture, meeting, stream } = await startZoomCall();

  await meeting.failOverStream();
  await stream.sendAudio(createTonePcm(3), 'Dana');
  await meeting.endMeeting();

  expect(await fixture.waitForConversation()).toMatchObject({ durationSec: 3 });
});

test.each([
  [STOP_REASON.host, 'removed'],
  [STOP_REASON.userLeft, 'alone'],
])('stop_reason %i keeps the recording, with the reason %s', async (stopReason, endReason) => {
  const { fixture, meeting, stream } = await startZoomCall();
  await stream.sendAudio(createTonePcm(2), 'Dana');

  await meeting.stopStream(stopReason);

  expect(await fixture.waitForState('done')).toMatchObject({ endReason });
});

test('deletes the recording when Zoom revokes the stream', async () => {
  const { fixture, meeting, stream } = await startZoomCall();
  const bot = await fixture.syncBot();
  await stream.sendAudio(createTonePcm(15), 'Dana');

  await meeting.stopStream(STOP_REASON.revoked);

  await pollValue(() => fixture.services.agent.getBotStatus(bot)).toMatchObject({
    state: 'failed',
    endReason: 'revoked',
  });
  expect(fixture.listSpoolFiles('.chunk')).toEqual([]);
});
