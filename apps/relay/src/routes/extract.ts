import {
  DOCUMENT_FORMATS,
  MAX_DOCUMENT_BYTES,
  MIME_TYPE_BY_DOCUMENT_FORMAT,
} from '@saidso/contracts/extract';
import type { Context } from 'hono';

import { extractDocument, EXTRACTION_LIMITS } from '../documents/extract-document';
import { readBody } from '../http/read-request';
import type { RelayEnv } from '../http/relay-env';
import { respondWithJob } from '../http/respond-with-job';
import { RelayError } from '../relay-error';

export async function handleExtract(context: Context<RelayEnv>): Promise<Response> {
  const mediaType = context.req.header('Content-Type')?.split(';')[0]?.trim().toLowerCase();
  const format = DOCUMENT_FORMATS.find((name) => MIME_TYPE_BY_DOCUMENT_FORMAT[name] === mediaType);
  if (!format) {
    const mimeTypes = Object.values(MIME_TYPE_BY_DOCUMENT_FORMAT).join(', ');
    throw new RelayError('unsupported_document', `Content-Type must be one of ${mimeTypes}`);
  }
  const file = await readBody(context, MAX_DOCUMENT_BYTES);
  return respondWithJob(context, ({ signal }) =>
    extractDocument(format, file, EXTRACTION_LIMITS, signal),
  );
}
