import type { ByteStream } from '../files/byte-source';
import { type TemporaryFile, writeTemporaryFile } from '../files/temporary-file';
import type { Device } from '../ports/device';
import { TEMPORARY_DIRECTORY } from '../ports/file-system';

/** Emptied whenever a conversation is deleted. */
export const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;

/** On Android, the receiving app may read the file after the share sheet has closed. */
export const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

export function writeExportFile(
  device: Device,
  name: string,
  content: ByteStream,
): Promise<TemporaryFile> {
  return writeTemporaryFile(device, name, content, EXPORT_DIRECTORY);
}

export async function shareExportFile(
  device: Device,
  file: TemporaryFile,
  mimeType: string,
): Promise<void> {
  try {
    await device.shareSheet.shareFile({ uri: file.uri, name: file.name, mimeType });
  } finally {
    device.clock.scheduleCallback(SHARED_FILE_LIFETIME_MS, () => void file.deleteFile());
  }
}

export async function shareBytes(
  device: Device,
  { name, mimeType, bytes }: { name: string; mimeType: string; bytes: Uint8Array },
): Promise<void> {
  await shareExportFile(device, await writeExportFile(device, name, [bytes]), mimeType);
}
