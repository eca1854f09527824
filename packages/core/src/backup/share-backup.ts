import { AppError } from '../errors/app-error';
import { shareExportFile, writeExportFile } from '../export/share-bytes';
import type { Services } from '../services';
import { getToday } from '../time/local-time';
import type { BackupOptions } from './backup';

export async function shareBackup(
  { backupWriter, device, recorder, stores }: Services,
  options: BackupOptions,
): Promise<void> {
  await recorder.waitUntilIdle();
  const partPaths = await stores.recordings.listPartPaths();
  if (partPaths.length > 0) {
    throw new AppError('unsaved_recording', `${partPaths.length} recording parts are not saved`);
  }
  const fileName = `Saidso ${getToday(device.clock)}.tar`;
  const file = await backupWriter.writeBackup(
    (content) => writeExportFile(device, fileName, content),
    options,
  );
  await shareExportFile(device, file, 'application/x-tar');
}
