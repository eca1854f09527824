import { z } from 'zod';

export const languageCodeSchema = z.string().regex(/^[a-z]{2,3}$/, 'expected an ISO 639 code');

/** The ISO 639 code of a response without speech. As a request's language, it means "detect". */
export const UNDETERMINED_LANGUAGE = 'und';

export const transcribeQuerySchema = z.object({
  language: languageCodeSchema.optional(),
  live: z.stringbool().default(false),
  /** More audio follows this chunk: speech that touches its end is left out of `finalizedMs`. */
  continues: z.stringbool().default(false),
  /** The audio before this offset was in the previous chunk, and is treated as silence. */
  skipMs: z.coerce.number().int().nonnegative().optional(),
});

/** Opaque speaker state from the previous chunk's response. It keeps the relay stateless. */
export const SPEAKER_STATE_HEADER = 'X-Speaker-State';

/** The user's vocabulary: percent-encoded terms, separated by commas. */
export const VOCABULARY_HEADER = 'X-Vocabulary';

export const MAX_VOCABULARY_TERM_COUNT = 100;
export const MAX_VOCABULARY_TERM_LENGTH = 60;

export const vocabularySchema = z
  .array(z.string().trim().min(1).max(MAX_VOCABULARY_TERM_LENGTH))
  .max(MAX_VOCABULARY_TERM_COUNT);

export const transcriptSegmentSchema = z.object({
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
  speaker: z.string().nullable().default(null),
  text: z.string(),
});

export const transcribeResponseSchema = z.object({
  language: z.string(),
  durationMs: z.int().nonnegative(),
  segments: z.array(transcriptSegmentSchema),
  /** Provisional text of the audio after `finalizedMs`, present for `live`. */
  partial: z.string().optional(),
  /** The offset at which the next chunk must start, present for `live` and `continues`. */
  finalizedMs: z.int().nonnegative().optional(),
  speakerState: z.string().optional(),
  model: z.string().optional(),
});

export type TranscribeQuery = z.infer<typeof transcribeQuerySchema>;
export type TranscriptSegment = z.infer<typeof transcriptSegmentSchema>;
export type TranscribeResponse = z.infer<typeof transcribeResponseSchema>;
