import { importMeetTranscript } from '@saidso/core/meetings/import-meet-transcript';
import { expect, onTestFinished, test, vi } from 'vitest';

import { BOT_CHECK_MEETING_CODE } from '../../../../../dev/server/platforms/fake-meet';
import { startLoopbackServer } from '../../../../../test/support/loopback-server';
import {
  createTonePcm,
  MEET_LINK,
  MINUTE_MS,
  pollValue,
  startMeetingFixture,
} from '../../../../../test/support/meeting-fixture';

async function startMeetRequest() {
  const fixture = await startMeetingFixture();
  const meeting = fixture.meet.getMeeting(MEET_LINK.meetingId);
  await fixture.sendBot(MEET_LINK);
  await pollValue(() => meeting.botState).toBe('waiting');
  return { fixture, meeting };
}

async function startMeetCall() {
  const { fixture, meeting } = await startMeetRequest();
  await meeting.admitBot();
  await fixture.waitForState('in_call');
  return { fixture, meeting };
}

test("asks to join as Saidso's notetaker", async () => {
  const { meeting } = await startMeetRequest();

  expect(meeting.guestName).toBe('Saidso notetaker');
});

test('fails when the host denies the request', async () => {
  const { fixture, meeting } = await startMeetRequest();

  await meeting.denyBot();

  expect(await fixture.waitForState('failed')).toMatchObject({ endReason: 'denied' });
});

test('keeps the audio that it captured before its removal', async () => {
  const { fixture, meeting } = await startMeetCall();
  await meeting.sendAudio(createTonePcm(2));

  await meeting.removeBot();

  expect(await fixture.waitForState('done')).toMatchObject({ endReason: 'removed' });
});

test('asks to join again after a restart, and keeps the earlier audio if denied', async () => {
  const { fixture, meeting } = await startMeetCall();
  await meeting.sendAudio(createTonePcm(2));

  await fixture.restartRelay();
  await pollValue(() => meeting.botState).toBe('waiting');
  await meeting.denyBot();

  expect(await fixture.waitForState('done')).toMatchObject({ endReason: 'interrupted' });
});

test('leaves when it is the only participant', async () => {
  const { fixture, meeting } = await startMeetCall();

  await meeting.setParticipants([]);

  await pollValue(() => {
    fixture.clock.advanceTime(MINUTE_MS / 20);
    return fixture.syncBot();
  }).toMatchObject({ endReason: 'alone' });
});

test('does not follow a redirect to another site', async () => {
  const handleRequest = vi.fn(() => new Response());
  const otherServer = await startLoopbackServer(handleRequest);
  onTestFinished(() => otherServer.close());
  const fixture = await startMeetingFixture();
  fixture.meet.getMeeting(MEET_LINK.meetingId).redirectUrl = otherServer.url;

  await fixture.sendBot(MEET_LINK);

  expect(await fixture.waitForState('failed')).toMatchObject({ endReason: 'blocked' });
  expect(handleRequest).not.toHaveBeenCalled();
});

test("a bot that a bot check blocks can be replaced by Meet's transcript", async () => {
  const fixture = await startMeetingFixture();
  const meeting = fixture.meet.getMeeting(BOT_CHECK_MEETING_CODE);
  await fixture.sendBot({ platform: 'meet', meetingId: BOT_CHECK_MEETING_CODE });
  const bot = await fixture.waitForState('failed');
  for (const name of ['Dana', 'Noor', 'Éloi']) await meeting.speakText(name, 'I agree.');
  await meeting.endMeeting();

  await importMeetTranscript(fixture.services, bot);

  const { id, status } = await fixture.waitForConversation();
  const segments = await fixture.services.stores.segments.listSegments(id);
  expect([bot.endReason, status]).toEqual(['blocked', 'ready']);
  expect(segments.map(({ speaker }) => speaker)).toEqual(['Dana', 'Noor', 'Éloi']);
});

test.each([
  [false, 'meeting_in_progress'],
  [true, 'transcript_not_found'],
])('without a transcript, and hasEnded=%s, the error is %s', async (hasEnded, code) => {
  const { clock, meet, services } = await startMeetingFixture();
  const meeting = meet.getMeeting(MEET_LINK.meetingId);
  if (hasEnded) await meeting.endMeeting();
  await services.connections.connectPlatform('meet');
  const bot = {
    meetingUrl: 'https://meet.google.com/abc-defg-hij',
    joinAt: clock.getCurrentTime(),
  };

  await expect(importMeetTranscript(services, bot)).rejects.toMatchObject({ code });
});
