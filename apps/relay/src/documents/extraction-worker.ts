import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { RelayErrorCode } from '@saidso/contracts/errors';
import { type ExtractResponse, MAX_DOCUMENT_BYTES } from '@saidso/contracts/extract';

import { serveTasks } from '../engines/workers/serve-tasks';
import { RelayError } from '../relay-error';

export type ExtractionResult = ExtractResponse | { code: RelayErrorCode; message: string };

type Parser = (file: Uint8Array) => Promise<string> | string;

const [format, maxResidentBytes] = process.argv.slice(2);

/** Importing a parser is most of the time that a small document takes. */
async function importParser(): Promise<Parser> {
  if (format === 'pdf') return (await import('./parse-pdf')).parsePdf;
  if (format === 'docx') return (await import('./parse-docx')).parseDocx;
  return (await import('./decode-plain-text')).decodePlainText;
}

async function extractText(parseFile: Parser, file: Uint8Array): Promise<ExtractionResult> {
  try {
    const text = (await parseFile(file)).normalize();
    if (!/\S/.test(text)) return { code: 'empty_document', message: 'The document has no text' };
    if (text.length > MAX_DOCUMENT_BYTES) {
      const message = `text has ${text.length} characters; the limit is ${MAX_DOCUMENT_BYTES}`;
      return { code: 'document_too_complex', message };
    }
    return { text };
  } catch (error) {
    if (error instanceof RelayError) return { code: error.code, message: error.message };
    // A parser's own message can quote the document.
    return { code: 'damaged_document', message: `body is not a valid ${format} file` };
  }
}

await serveTasks(async () => {
  const watchdog = new Worker(new URL('memory-watchdog.mjs', import.meta.url), {
    execArgv: [],
    workerData: { maxResidentBytes: Number(maxResidentBytes) },
  });
  const [parseFile] = await Promise.all([importParser(), once(watchdog, 'online')]);
  return { extractText: (file: Uint8Array) => extractText(parseFile, file) };
});
