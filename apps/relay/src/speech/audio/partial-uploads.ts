import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';

import { RelayError } from '../../relay-error';
import { openUnlinkedFile } from './unlinked-file';

const IDLE_TIMEOUT_MS = 2 * 60_000;
const MAX_UPLOAD_COUNT = 8;

export interface Upload {
  file: FileHandle;
  byteCount: number;
}

/** Holds the parts of a file between requests. A request that takes an upload owns its file. */
export class PartialUploads {
  private readonly entriesById = new Map<string, { upload: Upload; timer: NodeJS.Timeout }>();

  /** Starts a new upload if `uploadId` is undefined. */
  async takeUpload(uploadId: string | undefined): Promise<Upload> {
    if (uploadId === undefined) return this.createUpload();
    const entry = this.entriesById.get(uploadId);
    if (!entry)
      throw new RelayError('upload_expired', `uploadId ${uploadId} is unknown or expired`);
    clearTimeout(entry.timer);
    this.entriesById.delete(uploadId);
    return entry.upload;
  }

  /** Returns the id with which the next request takes the upload, once. */
  keepUpload(upload: Upload): string {
    const uploadId = randomUUID();
    const timer = setTimeout(() => {
      this.entriesById.delete(uploadId);
      void upload.file.close();
    }, IDLE_TIMEOUT_MS).unref();
    this.entriesById.set(uploadId, { upload, timer });
    return uploadId;
  }

  private async createUpload(): Promise<Upload> {
    if (this.entriesById.size >= MAX_UPLOAD_COUNT) {
      const message = `${MAX_UPLOAD_COUNT} uploads are waiting for their next part`;
      throw new RelayError('relay_busy', message, { retryAfterSeconds: IDLE_TIMEOUT_MS / 1000 });
    }
    return { file: await openUnlinkedFile(), byteCount: 0 };
  }
}
