import { copyFile, rm } from 'node:fs/promises';

import { expect, test, vi } from 'vitest';

import {
  createTonePcm,
  DAY_MS,
  pollValue,
  startMeetingFixture,
  startZoomCall,
  ZOOM_LINK,
} from '../../../../test/support/meeting-fixture';
import { deleteConversation } from '../conversations/delete-conversation';
import { stopBot } from './cancel-bots';
import { scheduleBot } from './schedule-bot';

/** The relay has finished, and the app has not synchronized since. */
async function finishCallOnRelay() {
  const { fixture, meeting } = await startZoomCall();
  const bot = await fixture.syncBot();
  await meeting.sendAudio(createTonePcm(2), 'Dana');
  await meeting.endMeeting();
  await pollValue(() => fixture.services.agent.getBotStatus(bot)).toMatchObject({ state: 'done' });
  return fixture;
}

async function scheduleWhileRelayIsStopped(runBeforeRestart = async () => {}) {
  const fixture = await startMeetingFixture();
  await fixture.services.connections.connectPlatform('zoom');
  await fixture.restartRelay(async () => {
    await scheduleBot(fixture.services, { link: ZOOM_LINK, joinAt: null });
    const bot = await fixture.syncBot();
    await runBeforeRestart(fixture.services, bot);
  });
  return fixture;
}

function getErrorCodes({ services }) {
  return Object.values(services.bots.state.getState().errorCodesByBotId);
}

test('a phone that returns on the next day collects the recording', async () => {
  const fixture = await finishCallOnRelay();

  await fixture.restartApp(async () => fixture.clock.advanceTime(DAY_MS));

  expect(await fixture.waitForConversation()).toMatchObject({ status: 'ready', durationSec: 2 });
});

test('a phone that returns after seven days learns that the recording expired', async () => {
  const fixture = await finishCallOnRelay();

  await fixture.restartApp(async () => {
    fixture.clock.advanceTime(7 * DAY_MS);
    await pollValue(fixture.listSpoolFiles).toEqual([]);
  });

  expect(await fixture.syncBot()).toMatchObject({ state: 'failed', endReason: 'expired' });
});

test("collection deletes the relay's copy", async () => {
  const fixture = await finishCallOnRelay();

  await fixture.waitForConversation();

  expect(fixture.listSpoolFiles()).toEqual([]);
});

test('collects once, even if the acknowledgement fails', async () => {
  const { services } = await finishCallOnRelay();
  vi.spyOn(services.agent, 'deleteBot').mockRejectedValueOnce(new Error('ECONNRESET'));

  await Promise.all([services.bots.syncBots(), services.bots.syncBots()]);

  expect(await services.stores.conversations.listConversations(10)).toHaveLength(1);
});

test('repeats an interrupted download', async () => {
  const fixture = await finishCallOnRelay();
  vi.spyOn(fixture.services.agent, 'downloadChunk').mockRejectedValueOnce(new Error('ECONNRESET'));

  expect(await fixture.waitForConversation()).toMatchObject({ durationSec: 2 });
});

test('rejects a chunk that has another index', async () => {
  const fixture = await finishCallOnRelay();
  await copyFile(...fixture.listSpoolFiles('1.chunk'), ...fixture.listSpoolFiles('0.chunk'));

  await fixture.syncBot();

  expect(getErrorCodes(fixture)).toEqual(['corrupt_recording']);
});

test('rejects a recording whose final chunk is missing', async () => {
  const fixture = await finishCallOnRelay();
  await fixture.restartRelay(() => rm(...fixture.listSpoolFiles('1.chunk')));

  await fixture.syncBot();

  expect(getErrorCodes(fixture)).toEqual(['corrupt_recording']);
});

test('deleting the conversation deletes its bot', async () => {
  const fixture = await finishCallOnRelay();

  await deleteConversation(fixture.services, (await fixture.waitForConversation()).id);

  expect(await fixture.syncBot()).toBeUndefined();
});

test('submits a bot that was scheduled while the relay was unreachable', async () => {
  const fixture = await scheduleWhileRelayIsStopped();

  await pollValue(fixture.syncBot).toMatchObject({ state: 'joining' });
});

test('does not submit a bot that was cancelled while the relay was unreachable', async () => {
  const fixture = await scheduleWhileRelayIsStopped(stopBot);

  expect(await fixture.syncBot()).toBeUndefined();
  expect(fixture.listSpoolFiles()).toEqual([]);
});

test('resubmits a scheduled bot that the relay has lost', async () => {
  const fixture = await startMeetingFixture();
  await fixture.sendBot(ZOOM_LINK, DAY_MS);
  await fixture.restartRelay(() => rm(...fixture.listSpoolFiles('record')));

  await fixture.syncBot();

  expect(fixture.listSpoolFiles('record')).toHaveLength(1);
});

test('schedules a reminder for the join time of a Zoom bot', async () => {
  const fixture = await startMeetingFixture();

  await fixture.sendBot(ZOOM_LINK, DAY_MS);

  const deliveryTimeMs = fixture.clock.getCurrentTime().getTime() + DAY_MS;
  expect(await fixture.device.notifications.listPendingNotifications()).toMatchObject([
    { deliveryTimeMs },
  ]);
});

test('cancelling a scheduled bot deletes it from the relay', async () => {
  const fixture = await startMeetingFixture();
  await fixture.sendBot(ZOOM_LINK, DAY_MS);

  await stopBot(fixture.services, await fixture.syncBot());

  expect(fixture.listSpoolFiles()).toEqual([]);
});

test('making a bot leave keeps its recording', async () => {
  const { fixture, meeting } = await startZoomCall();
  await meeting.sendAudio(createTonePcm(2), 'Dana');

  await stopBot(fixture.services, await fixture.syncBot());

  expect(await fixture.waitForConversation()).toMatchObject({ durationSec: 2 });
});
