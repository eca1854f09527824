import { commitBackup } from '@saidso/adapters/backup/commit-backup';
import { stageBackup } from '@saidso/adapters/backup/stage-backup';
import { eraseStorage } from '@saidso/adapters/erase-storage';
import { prepareRestore } from '@saidso/core/backup/prepare-restore';
import type { BackupOptions } from '@saidso/core/backup/backup';
import type { ByteSource } from '@saidso/core/files/byte-source';
import { router } from 'expo-router';

import { showToast } from '../components/toast-store';
import { i18n } from '../locales/i18n';
import { describeError } from './describe-error';
import type { ServiceHost } from './service-host';

/** A restart unmounts the calling screen, so a toast reports the outcome of `operation`. */
async function runWithRestart(
  host: ServiceHost,
  operation: () => Promise<void>,
  successMessage: string,
): Promise<void> {
  try {
    await host.restartServices(async () => {
      showToast({ message: await operation().then(() => successMessage, describeError) });
    });
  } catch {
    // A failed start is rendered from `host.state`.
    return;
  }
  router.dismissTo('/');
}

export function eraseLibrary(host: ServiceHost): Promise<void> {
  const { device } = host.options;
  return runWithRestart(host, () => eraseStorage(device), i18n.t('settings:erasure.done'));
}

/** Rejects, with the screens still mounted and nothing changed, if the backup cannot be used. */
export async function restoreLibrary(
  host: ServiceHost,
  source: ByteSource,
  options: BackupOptions,
): Promise<void> {
  const { device } = host.options;
  const state = host.state.getState();
  if (state.status === 'ready') await prepareRestore(state.services);
  const backup = await stageBackup(device, source, options);
  await runWithRestart(host, () => commitBackup(device, backup), i18n.t('settings:restore.done'));
}
