import { z } from 'zod';

import { engineInfoSchema } from './engine-info';
import { languageCodeSchema, transcriptSegmentSchema } from './transcribe';

export const NOTE_STYLES = ['general', 'study', 'show', 'followup'] as const;
export const INSIGHT_KINDS = ['decision', 'followup', 'question', 'insight', 'quote'] as const;

export const noteStyleSchema = z.enum(NOTE_STYLES);

export const analyseRequestSchema = z.object({
  segments: z.array(transcriptSegmentSchema.extend({ id: z.uuid() })),
  noteStyle: noteStyleSchema,
  recordingDate: z.iso.date(),
  language: languageCodeSchema.optional(),
});

const analysedInsightSchema = z.object({
  kind: z.enum(INSIGHT_KINDS),
  text: z.string().min(1),
  segmentId: z.string().nullable(),
  /** A verbatim substring of the segment's text. */
  evidence: z.string().nullable(),
  owner: z.string().nullable(),
  deadline: z.iso.date().nullable(),
  /** The engine's confidence is below its threshold for a definite item. */
  suggested: z.boolean().default(false),
});

export const analyseResponseSchema = z.object({
  title: z.string(),
  summary: z.string(),
  keyPoints: z.array(z.string()),
  /** The source segment of each key point, by index. */
  keyPointSegmentIds: z.array(z.string().nullable()).optional(),
  insights: z.array(analysedInsightSchema),
  /** Markdown. */
  styledNotes: z.string(),
  engine: engineInfoSchema.optional(),
});

/** `POST /notes` renders another style from an existing analysis, with the user's edits. */
export const notesRequestSchema = analyseRequestSchema.extend(
  analyseResponseSchema.pick({ title: true, summary: true, keyPoints: true, insights: true }).shape,
);

export const notesResponseSchema = analyseResponseSchema.pick({ styledNotes: true, engine: true });

export type NoteStyle = (typeof NOTE_STYLES)[number];
export type InsightKind = (typeof INSIGHT_KINDS)[number];
export type AnalyseRequest = z.infer<typeof analyseRequestSchema>;
export type AnalysedInsight = z.infer<typeof analysedInsightSchema>;
export type AnalyseResponse = z.infer<typeof analyseResponseSchema>;
export type NotesRequest = z.infer<typeof notesRequestSchema>;
export type NotesResponse = z.infer<typeof notesResponseSchema>;
