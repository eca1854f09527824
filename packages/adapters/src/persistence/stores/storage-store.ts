import type { StorageStore } from '@saidso/core/privacy/storage-store';
import { sql } from 'drizzle-orm';

import type { Database } from '../database';

export function createStorageStore({ reader }: Database): StorageStore {
  return {
    async getUsage() {
      const [row] = await reader.values<[number, number, number]>(sql`SELECT
        (SELECT total(audio_file ->> 'sizeBytes') FROM conversations),
        (SELECT total(file ->> 'sizeBytes') FROM attachments),
        (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size)`);
      const [audioBytes, attachmentBytes, databaseBytes] = row ?? [0, 0, 0];
      const totalBytes = audioBytes + attachmentBytes + databaseBytes;
      return { audioBytes, attachmentBytes, databaseBytes, totalBytes };
    },
  };
}
