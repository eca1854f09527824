import { z } from 'zod';

import { engineInfoSchema } from './engine-info';

export const MAX_BRIEF_DOCUMENT_COUNT = 10;
export const MAX_MEETING_TITLE_LENGTH = 200;
export const MAX_GOAL_LENGTH = 1000;
export const MAX_ATTENDEES_NOTE_LENGTH = 2000;
export const MAX_INSTRUCTION_LENGTH = 500;
export const MAX_INSTRUCTION_COUNT = 20;

const conversationItemSchema = z.object({
  kind: z.enum(['decision', 'question', 'task', 'insight']),
  text: z.string().min(1),
  segmentId: z.uuid().nullable().default(null),
  owner: z.string().nullable().default(null),
  deadline: z.iso.date().nullable().default(null),
});

const briefConversationSchema = z.object({
  id: z.uuid(),
  recordingDate: z.iso.date(),
  /** Orders the conversations of one day. */
  recordedAt: z.iso.datetime().optional(),
  items: z.array(conversationItemSchema),
});

const briefSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('goal') }),
  z.object({ kind: z.literal('attendees') }),
  z.object({
    kind: z.literal('document'),
    name: z.string(),
    pageNumber: z.int().positive().nullable(),
  }),
  z.object({
    kind: z.literal('conversation'),
    conversationId: z.uuid(),
    segmentId: z.uuid().nullable(),
  }),
]);

const briefPointSchema = z.object({ text: z.string().min(1), source: briefSourceSchema });

const briefSectionSchema = z.object({ heading: z.string(), points: z.array(briefPointSchema) });

/** A question and its points cite at most one conversation, and are deleted with it. */
const briefQuestionSchema = briefPointSchema.extend({
  /** What a good answer covers, the most important first. */
  expectedPoints: z.array(briefPointSchema),
});

const briefContentSchema = z.object({
  sections: z.array(briefSectionSchema),
  questions: z.array(briefQuestionSchema),
});

const instructionSchema = z.string().trim().min(1).max(MAX_INSTRUCTION_LENGTH);

const refinementSchema = z.object({
  instruction: instructionSchema,
  /** The instructions that led to `previousVersion`, oldest first. They still apply. */
  earlierInstructions: z.array(instructionSchema).max(MAX_INSTRUCTION_COUNT).default([]),
  previousVersion: briefContentSchema,
});

export const briefRequestSchema = z.object({
  meetingTitle: z.string().trim().min(1).max(MAX_MEETING_TITLE_LENGTH),
  goal: z.string().trim().min(1).max(MAX_GOAL_LENGTH),
  attendeesNote: z.string().max(MAX_ATTENDEES_NOTE_LENGTH).nullable().default(null),
  currentDate: z.iso.date(),
  documents: z
    .array(z.object({ name: z.string().min(1), text: z.string() }))
    .max(MAX_BRIEF_DOCUMENT_COUNT)
    .default([]),
  conversations: z.array(briefConversationSchema).default([]),
  /** Not linked. A decision of theirs is used only if it replaces one in `conversations`. */
  laterConversations: z.array(briefConversationSchema).optional(),
  refinement: refinementSchema.optional(),
});

export const briefResponseSchema = briefContentSchema.extend({ engine: engineInfoSchema });

export type ConversationItem = z.infer<typeof conversationItemSchema>;
export type BriefConversation = z.infer<typeof briefConversationSchema>;
export type BriefSource = z.infer<typeof briefSourceSchema>;
export type BriefPoint = z.infer<typeof briefPointSchema>;
export type BriefSection = z.infer<typeof briefSectionSchema>;
export type BriefQuestion = z.infer<typeof briefQuestionSchema>;
export type BriefContent = z.infer<typeof briefContentSchema>;
export type Refinement = z.infer<typeof refinementSchema>;
export type BriefRequest = z.infer<typeof briefRequestSchema>;
export type BriefResponse = z.infer<typeof briefResponseSchema>;

/** Returns the first conversation that any of `points` cites. */
export function getCitedConversationId(points: BriefPoint[]): string | null {
  const sources = points.map(({ source }) => source);
  return sources.find((source) => source.kind === 'conversation')?.conversationId ?? null;
}
