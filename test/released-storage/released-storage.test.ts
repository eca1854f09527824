import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { commitBackup } from '@saidso/adapters/backup/commit-backup';
import { stageBackup } from '@saidso/adapters/backup/stage-backup';
import { AppError } from '@saidso/core/errors/app-error';
import { describe, expect, test } from 'vitest';

import { createNodeFileSource } from '../support/device/node-storage';
import type { TestDevice } from '../support/device/test-device';
import {
  createScopedTestDevice,
  startTestServices,
  waitForProcessing,
} from '../support/test-services';
import { readLibraryContent } from './read-library-content';

const FIXTURES_DIRECTORY = join(import.meta.dirname, 'fixtures');

/** Offline, so that no background work changes what was stored. */
async function startOfflineServices(device: TestDevice) {
  device.network.setOnline(false);
  const services = await startTestServices({
    device,
    agent: { getBotStatus: () => Promise.reject(new AppError('offline', 'No network')) },
  });
  await services.recorder.waitUntilIdle();
  return services;
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('storage written by version %s', (version) => {
  const directory = join(FIXTURES_DIRECTORY, version);
  const fixture = JSON.parse(readFileSync(join(directory, 'fixture.json'), 'utf8'));

  function createUpdatedDevice() {
    const device = createScopedTestDevice();
    cpSync(join(directory, 'sandbox'), device.rootDirectory, { recursive: true });
    for (const storeName of ['secureStore', 'preferences']) {
      for (const [key, value] of Object.entries(fixture[storeName])) {
        device[storeName].items.set(key, value);
      }
    }
    return device;
  }

  test('its library opens whole', async () => {
    const services = await startOfflineServices(createUpdatedDevice());

    expect(await readLibraryContent(services)).toMatchObject(fixture.content);
  });

  test('its interrupted recording is recovered', async () => {
    const services = await startOfflineServices(createUpdatedDevice());

    services.device.network.setOnline(true);

    expect(await waitForProcessing(services, fixture.interruptedRecordingId)).toMatchObject({
      status: 'ready',
      durationSec: 1,
    });
  });

  test('its backup restores everything but the credentials', async () => {
    const device = createScopedTestDevice();
    const source = createNodeFileSource(join(directory, 'backup.tar'));

    await commitBackup(
      device,
      await stageBackup(device, source, { passphrase: fixture.passphrase }),
    );

    expect(await readLibraryContent(await startOfflineServices(device))).toMatchObject({
      ...fixture.content,
      relay: { connection: null },
      platforms: { zoom: 'disconnected' },
    });
  });
});
