import { uploadPartResponseSchema } from '@saidso/contracts/convert';
import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';
import type { CallOptions, ConvertRequest } from '@saidso/core/agent/agent-service';
import type { EncryptedFile } from '@saidso/core/files/file-store';

import type { RelayClient, RequestBody } from './relay-client';

const PART_BYTES = 4 * BYTES_PER_MEGABYTE;

/** The relay sends nothing while it converts, which is allowed the time it takes at 100 KB/s. */
const MIN_CONVERTED_BYTES_PER_MS = 100;

export async function convertAudio(
  client: RelayClient,
  { audio, saveAudio }: ConvertRequest,
  { signal, onProgress }: CallOptions = {},
): Promise<EncryptedFile> {
  async function readPart(start: number): Promise<RequestBody> {
    const bytes = await audio.readRange(start, Math.min(start + PART_BYTES, audio.sizeBytes));
    return { bytes, mimeType: 'application/octet-stream' };
  }

  let query: { uploadId?: string } = {};
  let offset = 0;
  for (; audio.sizeBytes - offset > PART_BYTES; offset += PART_BYTES) {
    const body = await readPart(offset);
    query = await client.sendRequest(
      {
        method: 'POST',
        path: '/convert/parts',
        query,
        body,
        responseSchema: uploadPartResponseSchema,
      },
      { signal },
    );
    onProgress?.((offset + PART_BYTES) / audio.sizeBytes);
  }
  return client.downloadFile(
    {
      method: 'POST',
      path: '/convert',
      query,
      body: await readPart(offset),
      processingTimeoutMs: audio.sizeBytes / MIN_CONVERTED_BYTES_PER_MS,
    },
    saveAudio,
    { signal },
  );
}
