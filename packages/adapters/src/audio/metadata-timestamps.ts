import type { ByteSource } from '@saidso/core/files/byte-source';

import { createInput } from './demux-audio';

/** mediabunny returns a tag without a time as midnight UTC, which is the day before in the west. */
function formatTimestamp(date: Date): string {
  return date.toISOString().replace('T00:00:00.000Z', '');
}

export async function readMetadataTimestamps(source: ByteSource): Promise<string[]> {
  const input = createInput(source);
  try {
    const { date, creationTime } = await input.getMetadataTags();
    return [date, creationTime].flatMap((value) => (value ? formatTimestamp(value) : []));
  } catch {
    // A malformed tag, or a codec that only the relay reads, must not fail the import.
    return [];
  } finally {
    input.dispose();
  }
}
