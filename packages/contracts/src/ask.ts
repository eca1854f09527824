import { z } from 'zod';

import { INSIGHT_KINDS } from './analyse';
import { engineInfoSchema } from './engine-info';

export const NOT_FOUND_ANSWER = "I couldn't find that in your conversations.";

export const MAX_QUESTION_LENGTH = 2_000;
export const MAX_ASK_SEGMENT_COUNT = 20;
export const MAX_ASK_TASK_COUNT = 20;
export const MAX_ASK_HISTORY_COUNT = 6;
export const MAX_ASK_TEXT_LENGTH = 10_000;

const titleSchema = z.string().max(1_000);
const textSchema = z.string().max(MAX_ASK_TEXT_LENGTH);

const askSegmentSchema = z.object({
  id: z.uuid(),
  conversationId: z.uuid(),
  title: titleSchema,
  recordingDate: z.iso.date(),
  speaker: textSchema.nullable(),
  text: textSchema,
  /** Orders the segments of one day, and identifies adjacent ones. */
  spokenAt: z.iso.datetime().optional(),
  /** The kinds of the insights that cite this segment. */
  insightKinds: z.array(z.enum(INSIGHT_KINDS)).optional(),
});

const askTaskSchema = z.object({
  title: titleSchema,
  owner: textSchema.nullish(),
  deadline: z.iso.date().nullish(),
  status: z.enum(['todo', 'in_progress', 'done', 'cancelled']),
  /** Cited with the task, if that segment is in the request. */
  segmentId: z.uuid().nullish(),
});

export const askRequestSchema = z.object({
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  currentDate: z.iso.date(),
  /** The most relevant first. */
  segments: z.array(askSegmentSchema).max(MAX_ASK_SEGMENT_COUNT),
  /** The question asks for a list, and `segments` holds only its start. */
  hasOmittedSegments: z.boolean().optional(),
  /** Already filtered by the status, owner and period that the question names. */
  tasks: z.array(askTaskSchema).max(MAX_ASK_TASK_COUNT).optional(),
  /** The number of matching tasks beyond those in `tasks`. */
  omittedTaskCount: z.int().nonnegative().optional(),
  /** The oldest first. */
  history: z
    .array(z.object({ role: z.enum(['user', 'agent']), text: textSchema }))
    .max(MAX_ASK_HISTORY_COUNT)
    .optional(),
  /**
   * The question without the period or title that selected `segments`, followed by the earlier
   * question that it refers to. Defaults to `question`.
   */
  resolvedQuestion: textSchema.optional(),
});

export const askResponseSchema = z.object({
  /** Markdown. */
  answer: z.string().min(1),
  citedConversationIds: z.array(z.string()),
  citedSegmentIds: z.array(z.string()),
  engine: engineInfoSchema.optional(),
});

export type AskSegment = z.infer<typeof askSegmentSchema>;
export type AskTask = z.infer<typeof askTaskSchema>;
export type AskRequest = z.infer<typeof askRequestSchema>;
export type AskResponse = z.infer<typeof askResponseSchema>;
