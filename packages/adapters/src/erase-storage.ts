import type { Device } from '@saidso/core/ports/device';
import { PREFERENCES_KEY } from '@saidso/core/settings/preferences';
import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';

import { ENCRYPTED_DIRECTORY } from './files/encrypted-file-store';

/** Deletes all that the app stores on the device. Requires that the services are closed. */
export async function eraseStorage(device: Device): Promise<void> {
  const { fileSystem, secureStore } = device;
  await device.notifications.cancelAllNotifications();
  // An interruption must not leave a database without its key, which could not be opened.
  await device.sqlDriver.deleteDatabase();
  for (const key of Object.values(SECURE_STORE_KEYS)) await secureStore.removeItem(key);
  await device.preferences.removeItem(PREFERENCES_KEY);
  await fileSystem.deleteDirectory(device.microphone.directory);
  await fileSystem.deleteDirectory(ENCRYPTED_DIRECTORY);
  await fileSystem.deleteTemporaryFiles();
}
