import type { DocumentFormat, ExtractResponse } from '@saidso/contracts/extract';
import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';

import { WorkerProcess } from '../engines/workers/worker-process';
import { RelayError } from '../relay-error';
import type { ExtractionResult } from './extraction-worker';

interface ExtractionLimits {
  timeoutMs: number;
  maxResidentMegabytes: number;
}

export const EXTRACTION_LIMITS: ExtractionLimits = {
  timeoutMs: 90_000,
  maxResidentMegabytes: 1024,
};

/** Each document gets its own process, which is the only way to stop a parser that never yields. */
export async function extractDocument(
  format: DocumentFormat,
  file: Uint8Array,
  { timeoutMs, maxResidentMegabytes }: ExtractionLimits,
  signal: AbortSignal,
): Promise<ExtractResponse> {
  if (file.length === 0) throw new RelayError('empty_document', 'body has 0 bytes');
  const worker = new WorkerProcess({
    moduleUrl: new URL('extraction-worker.ts', import.meta.url),
    moduleArguments: [format, String(maxResidentMegabytes * BYTES_PER_MEGABYTE)],
    environment: {},
  });
  const killWorker = (): void => void worker.close();
  const timeout = setTimeout(killWorker, timeoutMs);
  signal.addEventListener('abort', killWorker);

  try {
    const result = await worker
      .runTask<ExtractionResult>('extractText', file, { priority: 'file', signal })
      .catch((cause: unknown) => {
        if (!worker.hasExited || signal.aborted) throw cause;
        const message = `Extraction exceeded ${timeoutMs} ms or ${maxResidentMegabytes} MB`;
        throw new RelayError('document_too_complex', message, { cause });
      });
    if ('code' in result) throw new RelayError(result.code, result.message);
    return result;
  } finally {
    clearTimeout(timeout);
    signal.removeEventListener('abort', killWorker);
    await worker.close();
  }
}
