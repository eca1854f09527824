import { readFileSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { STOP_REASON } from '../../../../../dev/server/platforms/fake-rtms-stream';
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
import { TEST_RELAY_KEY } from '../../../../../test/support/start-relay';
import { createTestDirectory } from '../../../../../test/support/test-directory';
import { Spool } from './spool';

async function startCallWithOneChunk() {
  const { fixture, meeting } = await startZoomCall();
  await meeting.sendAudio(createTonePcm(15), 'Noor Haddad');
  await pollValue(() => fixture.listSpoolFiles('.chunk')).toHaveLength(1);
  return { fixture, meeting };
}

test('fails after 10 minutes without admission', async () => {
  const { fixture } = await startZoomRequest();

  fixture.clock.advanceTime(10 * MINUTE_MS);

  expect(await fixture.waitForState('failed')).toMatchObject({ endReason: 'not_admitted' });
});

test('can be admitted just before the 10 minutes end', async () => {
  const { fixture, meeting } = await startZoomRequest();
  fixture.clock.advanceTime(10 * MINUTE_MS - 1);

  await meeting.admitBot();

  await pollValue(fixture.syncBot).toMatchObject({ state: 'in_call' });
});

test('a silent call fails and creates no conversation', async () => {
  const { fixture, meeting } = await startZoomCall();

  await meeting.sendAudio(Buffer.alloc(64_000), 'Dana');
  await meeting.endMeeting();

  expect(await fixture.waitForState('failed')).toMatchObject({
    endReason: 'silent',
    conversationId: null,
  });
});

test.each([
  [30, 'silent'],
  [240, 'max_duration'],
])('leaves after %i minutes with the reason %s', async (minutes, endReason) => {
  const { fixture, meeting } = await startZoomCall();
  await meeting.sendAudio(Buffer.concat([createTonePcm(1), Buffer.alloc(14 * 32_000)]), 'Dana');
  await pollValue(() => fixture.listSpoolFiles('.chunk')).toHaveLength(1);

  fixture.clock.advanceTime(minutes * MINUTE_MS);

  expect(await fixture.waitForState('done')).toMatchObject({ endReason });
  expect(meeting.botState).toBe('absent');
});

test('a bot beyond MAX_CONCURRENT_CALLS fails with relay_busy', async () => {
  const fixture = await startMeetingFixture({ MAX_CONCURRENT_CALLS: '1' });
  await fixture.sendBot(ZOOM_LINK);
  await fixture.zoom.getMeeting(ZOOM_LINK.meetingId).admitBot();
  await fixture.waitForState('in_call');
  await fixture.sendBot({ platform: 'zoom', meetingId: '8400000002' }, MINUTE_MS);

  fixture.clock.advanceTime(11 * MINUTE_MS);

  expect(await fixture.waitForState('failed')).toMatchObject({ endReason: 'relay_busy' });
});

test('the spool and the log hold no token, meeting id, name or audio', async () => {
  const { fixture } = await startCallWithOneChunk();
  await fixture.restartRelay(async () => {
    const files = fixture.listSpoolFiles().map((path) => readFileSync(path, 'latin1'));
    const decodedFiles = files.map((text) => Buffer.from(text, 'base64url').toString('latin1'));

    // ffmpeg writes "Lavc" into the first AAC frame.
    expect([...files, ...decodedFiles, ...fixture.logLines].join()).not.toMatch(
      /fake-token|8412345678|Noor Haddad|Lavc\d/,
    );
  });
});

test('a restart while scheduled keeps the schedule', async () => {
  const fixture = await startMeetingFixture();
  await fixture.sendBot(ZOOM_LINK, DAY_MS);
  const bot = await fixture.syncBot();

  await fixture.restartRelay();

  expect(await fixture.services.agent.getBotStatus(bot)).toMatchObject({ state: 'scheduled' });
});

test('a relay that is down for the whole admission period reports a missed meeting', async () => {
  const fixture = await startMeetingFixture();
  await fixture.sendBot(ZOOM_LINK, MINUTE_MS);

  await fixture.restartRelay(async () => fixture.clock.advanceTime(DAY_MS));

  expect(await fixture.waitForState('failed')).toMatchObject({ endReason: 'missed' });
});

test('a restart while joining still accepts the admission', async () => {
  const { fixture, meeting } = await startZoomRequest();

  await fixture.restartRelay();
  await meeting.admitBot();

  await pollValue(fixture.syncBot).toMatchObject({ state: 'in_call' });
});

test('a restart while in a call keeps the audio from before and after it', async () => {
  const { fixture, meeting } = await startZoomCall();
  await meeting.sendAudio(createTonePcm(3), 'Dana');

  await fixture.restartRelay();
  await fixture.waitForState('in_call');
  await meeting.sendAudio(createTonePcm(4), 'Dana');
  await meeting.endMeeting();

  expect(await fixture.waitForConversation()).toMatchObject({ durationSec: 7 });
});

test('a crash while in a call keeps every chunk that was written', async () => {
  const { fixture, meeting } = await startCallWithOneChunk();
  const snapshotDirectory = await createTestDirectory();
  await cp(fixture.spoolDirectory, snapshotDirectory, { recursive: true });

  await fixture.restartRelay(async () => {
    meeting.stream.stopStream(STOP_REASON.ended);
    await rm(fixture.spoolDirectory, { recursive: true });
    await cp(snapshotDirectory, fixture.spoolDirectory, { recursive: true });
  });

  expect(await fixture.waitForConversation()).toMatchObject({ durationSec: 10 });
});

test('a restart while processing finishes the recording', async () => {
  const { fixture } = await startCallWithOneChunk();
  const spool = new Spool(fixture.spoolDirectory, TEST_RELAY_KEY);

  await fixture.restartRelay(async () => {
    const [{ record }] = await spool.loadBots();
    await spool.saveRecord({ ...record, state: 'processing', endReason: 'ended' });
  });

  expect(await fixture.waitForConversation()).toMatchObject({ durationSec: 15 });
});

test.each([
  ['done', 1],
  ['failed', 0],
])('a restart while %s keeps the status', async (state, audioSeconds) => {
  const { fixture, meeting } = await startZoomCall();
  const bot = await fixture.syncBot();
  await meeting.sendAudio(createTonePcm(audioSeconds), 'Dana');
  const status = await fixture.services.agent.stopBot(bot);

  await fixture.restartRelay();

  expect(await fixture.services.agent.getBotStatus(bot)).toEqual({ ...status, state });
});
