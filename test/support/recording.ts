import type { TestDevice } from './device/test-device';

/** Captures `durationMs` of audio, then runs the timers that became due and their promises. */
export async function recordAudio(device: TestDevice, durationMs: number) {
  device.microphone.captureAudio(durationMs);
  device.clock.advanceTime(durationMs);
  await new Promise((resolve) => setTimeout(resolve));
}

export function listPlaintextParts(device: TestDevice) {
  return device.fileSystem.listFiles(device.microphone.directory);
}
