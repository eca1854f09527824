import { z } from 'zod';

// Every string and array is bounded, because these schemas also constrain a language model.
export const headingSchema = z.string().min(1).max(80);
const sentenceSchema = z.string().min(1).max(300);
export const segmentIndexSchema = z.int().min(0).max(999_999);

export const noteHeadingsSchema = z.object({
  summary: headingSchema,
  keyPoints: headingSchema,
  decisions: headingSchema,
  nextSteps: headingSchema,
  openQuestions: headingSchema,
  definitions: headingSchema,
  reviewQuestions: headingSchema,
  answers: headingSchema,
  chapters: headingSchema,
  quotes: headingSchema,
  draftMessage: headingSchema,
});

export const definitionSchema = z.object({
  segmentIndex: segmentIndexSchema,
  term: headingSchema,
  definition: sentenceSchema,
});

export const reviewQuestionSchema = z.object({ question: sentenceSchema, answer: sentenceSchema });

export const chapterSchema = z.object({
  segmentIndex: segmentIndexSchema,
  title: headingSchema,
  summary: sentenceSchema,
});

export const followUpMessageSchema = z.object({
  greeting: headingSchema,
  paragraphs: z
    .array(z.object({ text: z.string().min(1).max(600), items: z.array(sentenceSchema).max(8) }))
    .min(1)
    .max(4),
  closing: headingSchema,
});

export type NoteHeadings = z.infer<typeof noteHeadingsSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type FollowUpMessage = z.infer<typeof followUpMessageSchema>;

export interface StudyNotes {
  sections: { heading: string; points: { segmentIndex: number; text: string }[] }[];
  definitions: z.infer<typeof definitionSchema>[];
  reviewQuestions: z.infer<typeof reviewQuestionSchema>[];
}

export const ENGLISH_HEADINGS: NoteHeadings = {
  summary: 'Summary',
  keyPoints: 'Key points',
  decisions: 'Decisions',
  nextSteps: 'Next steps',
  openQuestions: 'Open questions',
  definitions: 'Definitions',
  reviewQuestions: 'Review questions',
  answers: 'Answers',
  chapters: 'Chapters',
  quotes: 'Quotes',
  draftMessage: 'Draft message',
};
