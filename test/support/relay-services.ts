import { basename } from 'node:path';

import { createServices } from '@saidso/adapters/create-services';
import { createRelayAgentService } from '@saidso/adapters/relay/relay-agent-service';
import { importAudioFile } from '@saidso/core/import/import-audio-file';
import type { Services } from '@saidso/core/services';
import type { RelayConnection } from '@saidso/core/settings/relay-connection';

import { createFakePickedFile } from './device/fake-file-picker';
import { createNodeFileSource } from './device/node-storage';
import { createTestDevice } from './device/test-device';

/** Starts the app's services with the real relay client. `close` also deletes their storage. */
export async function startRelayServices(defaultRelay: RelayConnection) {
  const device = createTestDevice();
  const services = await createServices({
    device,
    createAgentService: createRelayAgentService,
    defaultRelay,
  });
  return { ...services, device, close: () => services.close().finally(device.deleteStorage) };
}

export function importPath(services: Services, path: string) {
  return importAudioFile(
    services,
    createFakePickedFile(basename(path), createNodeFileSource(path)),
  );
}
