import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { listPlaintextParts, recordAudio } from '../../../../../test/support/recording';
import { createScopedTestDevice } from '../../../../../test/support/test-services';
import { AudioCapture, RESTART_INTERVAL_MS, SILENT_INPUT_TIMEOUT_MS } from './audio-capture';

async function startCapture() {
  const device = createScopedTestDevice();
  const onInterruption = vi.fn();
  const capture = new AudioCapture(device, { allowsBackground: true, onInterruption });
  await capture.startCapture();
  return { capture, device, onInterruption, getState: capture.state.getState };
}

test('the elapsed time excludes a pause', async () => {
  const { capture, device, getState } = await startCapture();
  await recordAudio(device, 3_000);

  await capture.pauseCapture();
  await recordAudio(device, 60_000);
  await capture.startCapture();
  await recordAudio(device, 2_000);

  expect(getState().elapsedMs).toBe(5_000);
});

test('the level follows the input', async () => {
  const { device, getState } = await startCapture();

  device.microphone.decibels = -15;
  await recordAudio(device, 100);

  expect(getState().level).toBe(0.75);
});

test('a call is reported once, at its offset', async () => {
  const { device, getState, onInterruption } = await startCapture();
  await recordAudio(device, 3_000);

  device.microphone.startCall();
  for (let count = 0; count < 3; count += 1) await recordAudio(device, RESTART_INTERVAL_MS);

  expect(getState().phase).toBe('interrupted');
  expect(onInterruption.mock.calls).toEqual([[3_000]]);
});

test('capture resumes after a call, and keeps both parts and the elapsed time', async () => {
  const { capture, device, getState } = await startCapture();
  await recordAudio(device, 3_000);
  device.microphone.startCall();
  await recordAudio(device, 30_000);
  await recordAudio(device, 30_000);

  device.microphone.endCall();
  await recordAudio(device, RESTART_INTERVAL_MS);
  await recordAudio(device, 4_000);

  expect(getState()).toMatchObject({ phase: 'recording', elapsedMs: 7_000 });
  expect((await capture.audio.scanParts()).durationMs).toBe(7_000);
});

test('a capture that the user paused during a call stays paused after it', async () => {
  const { capture, device } = await startCapture();
  device.microphone.startCall();
  await recordAudio(device, 100);

  await capture.pauseCapture();
  device.microphone.endCall();
  await recordAudio(device, RESTART_INTERVAL_MS);

  expect(device.microphone.isRecording).toBe(false);
});

test('a system pause while timers were suspended is reported as an interruption', async () => {
  const { device, onInterruption } = await startCapture();
  await recordAudio(device, 3_000);

  device.clock.advanceTime(60_000);

  expect(onInterruption.mock.calls).toEqual([[3_000]]);
});

test('suspended timers alone are not an interruption', async () => {
  const { device, getState, onInterruption } = await startCapture();

  await recordAudio(device, 60_000);

  expect(getState().elapsedMs).toBe(60_000);
  expect(onInterruption).not.toHaveBeenCalled();
});

test('an input of zeros is reported as silent', async () => {
  const { device, getState } = await startCapture();

  device.microphone.decibels = -160;
  await recordAudio(device, SILENT_INPUT_TIMEOUT_MS);

  expect(getState()).toMatchObject({ phase: 'recording', isInputSilent: true });
});

test('deleteParts leaves no audio on the device', async () => {
  const { capture, device } = await startCapture();
  await recordAudio(device, 3_000);

  await capture.stopCapture();
  await capture.audio.deleteParts();

  expect(await listPlaintextParts(device)).toEqual([]);
});

test('after any concurrent actions, a stop releases the microphone and keeps all audio', async () => {
  const actionName = fc.constantFrom('start', 'pause', 'stop', 'startCall', 'endCall', 'record');
  await fc.assert(
    fc.asyncProperty(fc.array(actionName, { minLength: 5, maxLength: 25 }), async (actionNames) => {
      const { capture, device } = await startCapture();
      const actions = {
        start: () => void capture.startCapture().catch(() => {}),
        pause: () => void capture.pauseCapture(),
        stop: () => void capture.stopCapture(),
        startCall: () => device.microphone.startCall(),
        endCall: () => device.microphone.endCall(),
        record: () => recordAudio(device, RESTART_INTERVAL_MS),
      };

      for (const name of [...actionNames, 'stop', 'record', 'record'] as const) {
        await actions[name]();
      }

      expect(device.microphone.isRecording).toBe(false);
      expect((await capture.audio.scanParts()).durationMs).toBe(device.microphone.capturedMs);
    }),
    { seed: 1, numRuns: 60 },
  );
});
