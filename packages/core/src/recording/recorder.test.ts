import { describe, expect, test, vi } from 'vitest';

import {
  createCaptureSignal,
  createWavSignal,
} from '../../../../test/support/device/capture-signals';
import { listPlaintextParts, recordAudio } from '../../../../test/support/recording';
import { startTestServices, waitForProcessing } from '../../../../test/support/test-services';
import { deleteConversation } from '../conversations/delete-conversation';
import { renameConversation } from '../conversations/rename-conversation';
import { retryConversation } from '../conversations/retry-conversation';
import { MAINTENANCE_INTERVAL_MS } from './recording-session';
import { CRITICAL_STORAGE_BYTES, LOW_STORAGE_BYTES } from './storage-level';

async function startRecording({ signal = createWavSignal(), durationMs = 6_000 } = {}) {
  const services = await startTestServices();
  services.device.microphone.signal = signal;
  const session = await services.recorder.startRecording('New recording');
  await recordAudio(services.device, durationMs);
  return { ...services, services, session, id: session.conversationId };
}

describe.each(['wav', 'aac'] as const)('%s', (format) => {
  test('a recording with a pause becomes one ready conversation', async () => {
    const signal = createCaptureSignal(format);
    const { services, device, recorder, session, id } = await startRecording({ signal });
    await session.capture.pauseCapture();
    await session.capture.startCapture();
    await recordAudio(device, 4_000);

    await recorder.stopRecording();

    expect(await waitForProcessing(services, id)).toMatchObject({
      status: 'ready',
      source: 'live',
      format,
      durationSec: 10,
      title: 'Launch planning',
    });
  });
});

test('a title that the user gave during the recording is kept', async () => {
  const { services, recorder, id } = await startRecording();
  await renameConversation(services, id, 'Board meeting');

  await recorder.stopRecording();

  expect((await waitForProcessing(services, id)).title).toBe('Board meeting');
});

test('no plaintext audio remains after a stop, even offline', async () => {
  const signal = createWavSignal(Buffer.from('confidential'.repeat(100)));
  const { device, recorder } = await startRecording({ signal });
  device.network.setOnline(false);
  expect(device.readRawStorage().includes('confidential')).toBe(true);

  await recorder.stopRecording();

  expect(device.readRawStorage().includes('confidential')).toBe(false);
});

test('a second start returns the active session', async () => {
  const { recorder, session } = await startRecording();

  expect(await recorder.startRecording('New recording')).toBe(session);
});

test('an unavailable microphone leaves no conversation', async () => {
  const { device, recorder, stores } = await startTestServices();
  device.microphone.startCall();

  await expect(recorder.startRecording('New recording')).rejects.toMatchObject({
    code: 'microphone_unavailable',
  });
  expect(await stores.recordings.listUnfinishedIds()).toEqual([]);
});

test('a recording without audio is discarded', async () => {
  const { recorder, stores, id } = await startRecording({ durationMs: 0 });

  await recorder.stopRecording();

  expect(await stores.conversations.getConversation(id)).toBeNull();
});

test("the notification's Stop button saves the recording", async () => {
  const { services, device, session, id } = await startRecording();

  device.microphone.pressNotificationStop();
  await vi.waitUntil(() => session.state.getState().outcome, { timeout: 30_000 });

  expect(await waitForProcessing(services, id)).toMatchObject({ status: 'ready', durationSec: 6 });
});

test('deleting the conversation stops its recording and deletes its audio', async () => {
  const { services, device, recorder, id } = await startRecording();

  await deleteConversation(services, id);

  expect(recorder.state.getState().session).toBeNull();
  expect(device.microphone.isRecording).toBe(false);
  expect(await listPlaintextParts(device)).toEqual([]);
});

test('deleting another conversation leaves the recording running', async () => {
  const { services, device } = await startRecording();

  await deleteConversation(services, 'another-id');

  expect(device.microphone.isRecording).toBe(true);
  expect(await listPlaintextParts(device)).toHaveLength(1);
});

test('bookmarks and interruptions are stored at their offsets', async () => {
  const { device, session, stores, id } = await startRecording();

  await session.addBookmark();
  await recordAudio(device, 2_000);
  device.microphone.startCall();
  await recordAudio(device, 100);

  expect(await stores.marks.listMarks(id)).toMatchObject([
    { kind: 'bookmark', offsetMs: 6_000 },
    { kind: 'interruption', offsetMs: 8_000 },
  ]);
});

describe('storage', () => {
  test('a recording does not start when storage is critical', async () => {
    const { device, recorder } = await startTestServices();
    vi.spyOn(device.fileSystem, 'getFreeBytes').mockResolvedValue(CRITICAL_STORAGE_BYTES - 1);

    await expect(recorder.startRecording('New recording')).rejects.toMatchObject({
      code: 'storage_low',
    });
  });

  test('low storage warns and keeps recording', async () => {
    const { device, session } = await startRecording();
    vi.spyOn(device.fileSystem, 'getFreeBytes').mockResolvedValue(LOW_STORAGE_BYTES);

    await recordAudio(device, MAINTENANCE_INTERVAL_MS);

    expect(session.state.getState().storageLevel).toBe('low');
    expect(device.microphone.isRecording).toBe(true);
  });

  test('the recording is stopped and saved while its encrypted copy still fits', async () => {
    const { services, device, recorder, stores, id } = await startRecording();
    vi.spyOn(device.fileSystem, 'getFreeBytes').mockResolvedValue(CRITICAL_STORAGE_BYTES + 1);

    await recordAudio(device, MAINTENANCE_INTERVAL_MS);
    await recorder.waitUntilIdle();

    expect(await waitForProcessing(services, id)).toMatchObject({
      status: 'ready',
      durationSec: 11,
    });
    expect(await stores.marks.listMarks(id)).toMatchObject([{ kind: 'low_storage' }]);
  });

  test('a recording that could not be saved is saved by Retry', async () => {
    const { services, device, recorder, id } = await startRecording();
    vi.spyOn(device.fileSystem, 'appendBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await recorder.stopRecording();
    expect((await waitForProcessing(services, id)).errorCode).toBe('recording_not_saved');

    await retryConversation(services, id);

    expect(await waitForProcessing(services, id)).toMatchObject({
      status: 'ready',
      durationSec: 6,
    });
  });
});
