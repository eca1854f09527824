import { cpSync } from 'node:fs';

import { createServices } from '@saidso/adapters/create-services';
import type { AgentService } from '@saidso/core/agent/agent-service';
import { importAudioFile } from '@saidso/core/import/import-audio-file';
import type { Services } from '@saidso/core/services';
import { onTestFinished } from 'vitest';

import { createSilentWav } from '../../dev/samples/silent-wav';
import { createScriptedAgentService } from '../../dev/scripted/scripted-agent-service';
import { createFakePickedFile } from './device/fake-file-picker';
import { createTestDevice, type TestDevice } from './device/test-device';

interface TestServiceOptions {
  /** Pass the device of closed services to simulate a relaunch. */
  device?: TestDevice;
  /** Replaces calls of the scripted service. */
  agent?: Partial<AgentService>;
}

/** Its storage is deleted when the current test ends. */
export function createScopedTestDevice() {
  const device = createTestDevice();
  onTestFinished(device.deleteStorage);
  return device;
}

/** Copies the storage as it is now, which is what a killed process leaves. */
export function copyKilledDevice(killedDevice: TestDevice) {
  const device = { ...createScopedTestDevice(), secureStore: killedDevice.secureStore };
  device.microphone.signal = killedDevice.microphone.signal;
  cpSync(killedDevice.rootDirectory, device.rootDirectory, { recursive: true });
  return device;
}

/** Starts the app's real services, and closes them when the current test ends. */
export async function startTestServices({
  device = createScopedTestDevice(),
  agent,
}: TestServiceOptions = {}) {
  const services = await createServices({
    device,
    createAgentService: () => ({ ...createScriptedAgentService(), ...agent }),
  });
  onTestFinished(() => services.close());
  return { ...services, device };
}

export async function importSilentWav(services: Services, durationSeconds = 6) {
  return importAudioFile(
    services,
    createFakePickedFile('Meeting.wav', await createSilentWav(durationSeconds)),
  );
}

/** Resolves with the conversation once the queue has nothing left to run. */
export async function waitForProcessing(services: Services, id: string) {
  await services.queue.waitUntilIdle();
  return (await services.stores.conversations.getConversation(id))!;
}
