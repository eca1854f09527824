import { describe, expect, test } from 'vitest';

import { createCaptureSignal } from '../../../../test/support/device/capture-signals';
import type { TestDevice } from '../../../../test/support/device/test-device';
import { listPlaintextParts, recordAudio } from '../../../../test/support/recording';
import {
  copyKilledDevice,
  startTestServices,
  waitForProcessing,
} from '../../../../test/support/test-services';
import { AudioCapture } from './capture/audio-capture';

async function launchAfterKill(killedDevice: TestDevice) {
  const services = await startTestServices({ device: copyKilledDevice(killedDevice) });
  await services.recorder.waitUntilIdle();
  return services;
}

async function startRecording(format: 'wav' | 'aac' = 'wav') {
  const { device, recorder, stores } = await startTestServices();
  device.microphone.signal = createCaptureSignal(format);
  const { capture, conversationId } = await recorder.startRecording('New recording');
  return { capture, device, stores, id: conversationId };
}

describe.each(['wav', 'aac'] as const)('%s', (format) => {
  test('a recording that was killed after 30 s becomes ready at the next launch', async () => {
    const { device, id } = await startRecording(format);
    await recordAudio(device, 30_000);

    const services = await launchAfterKill(device);

    expect(await waitForProcessing(services, id)).toMatchObject({
      status: 'ready',
      durationSec: 30,
    });
    expect(await listPlaintextParts(services.device)).toEqual([]);
  });
});

test('a missing part does not prevent the recovery of the others', async () => {
  const { capture, device, stores, id } = await startRecording();
  await recordAudio(device, 8_000);
  await capture.pauseCapture();
  await capture.startCapture();
  await device.fileSystem.deleteFile((await stores.recordings.listPartPaths(id))[1]);

  const services = await launchAfterKill(device);

  expect(await waitForProcessing(services, id)).toMatchObject({ status: 'ready', durationSec: 8 });
});

test('a part that cannot be parsed is kept, and its conversation fails', async () => {
  const { device, stores, id } = await startRecording();
  const [path] = await stores.recordings.listPartPaths(id);
  await device.fileSystem.deleteFile(path);
  await device.fileSystem.appendBytes(path, Buffer.alloc(100_000, 1));

  const services = await launchAfterKill(device);

  expect((await waitForProcessing(services, id)).status).toBe('failed');
  expect(await listPlaintextParts(services.device)).toHaveLength(1);
});

test('a recording that was killed before its first frame is discarded', async () => {
  const { device, id } = await startRecording();

  const { stores } = await launchAfterKill(device);

  expect(await stores.conversations.getConversation(id)).toBeNull();
});

test('a capture without a conversation is deleted at the next launch', async () => {
  const { device } = await startTestServices();
  await new AudioCapture(device, { allowsBackground: false }).startCapture();
  await recordAudio(device, 3_000);

  const services = await launchAfterKill(device);

  expect(await listPlaintextParts(services.device)).toEqual([]);
});
