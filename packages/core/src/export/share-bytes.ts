import { writeTemporaryFile } from '../files/temporary-file';
import type { Device } from '../ports/device';

/** On Android, the receiving app may read the file after the share sheet has closed. */
export const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

export async function shareBytes(
  device: Device,
  { name, mimeType, bytes }: { name: string; mimeType: string; bytes: Uint8Array },
): Promise<void> {
  const file = await writeTemporaryFile(device, name, [bytes]);
  try {
    await device.shareSheet.shareFile({ uri: file.uri, name: file.name, mimeType });
  } finally {
    device.clock.scheduleCallback(SHARED_FILE_LIFETIME_MS, () => void file.deleteFile());
  }
}
