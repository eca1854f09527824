import { z } from 'zod';

import { BYTES_PER_MEGABYTE } from './limits';

export const DOCUMENT_FORMATS = ['pdf', 'txt', 'docx'] as const;

export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

export const MIME_TYPE_BY_DOCUMENT_FORMAT: Record<DocumentFormat, string> = {
  pdf: 'application/pdf',
  txt: 'text/plain',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

export const MAX_DOCUMENT_MEGABYTES = 20;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * BYTES_PER_MEGABYTE;

/** Ends each page of a PDF's text. */
export const PAGE_TERMINATOR = '\f';

export const extractResponseSchema = z.object({ text: z.string() });

export type ExtractResponse = z.infer<typeof extractResponseSchema>;
