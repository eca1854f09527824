import { z } from 'zod';

import { MAX_GOAL_LENGTH } from './brief';
import { engineInfoSchema } from './engine-info';

export const MIN_ANSWER_DURATION_MS = 3000;
export const MAX_EXPECTED_POINT_COUNT = 3;
export const MIN_SCORE = 1;
export const MAX_SCORE = 5;

const MAX_POINT_LENGTH = 2500;
const MAX_TRANSCRIPT_LENGTH = 20_000;

export const RUBRIC_CRITERIA = ['coverage', 'specifics', 'length', 'pace', 'fillers'] as const;

type RubricCriterion = (typeof RUBRIC_CRITERIA)[number];

/** Each criterion's share of the range between `MIN_SCORE` and `MAX_SCORE`. */
export const RUBRIC_WEIGHTS: Record<RubricCriterion, number> = {
  coverage: 0.5,
  specifics: 0.2,
  length: 0.1,
  pace: 0.1,
  fillers: 0.1,
};

export const coachRequestSchema = z.object({
  goal: z.string().max(MAX_GOAL_LENGTH),
  question: z.string().min(1).max(MAX_POINT_LENGTH),
  expectedPoints: z.array(z.string().min(1).max(MAX_POINT_LENGTH)).max(MAX_EXPECTED_POINT_COUNT),
  transcript: z.string().max(MAX_TRANSCRIPT_LENGTH),
  /** As `/transcribe` reported it. */
  language: z.string().max(35).default('en'),
  /** Of the recording. */
  durationMs: z.int().nonnegative(),
  /** From the first word to the last. Pace uses `durationMs` without it. */
  speechDurationMs: z.int().positive().optional(),
});

export const coachResponseSchema = z.object({
  score: z.int().min(MIN_SCORE).max(MAX_SCORE),
  /** From 0 to 1 for each criterion. */
  ratings: z.record(z.enum(RUBRIC_CRITERIA), z.number().min(0).max(1)),
  /** Indexes into the request's `expectedPoints`. */
  coveredPointIndexes: z.array(z.int().nonnegative()),
  strengths: z.string(),
  suggestion: z.string(),
  /** A lower bound, because recognisers omit some fillers. Null for a language without a list. */
  fillerCount: z.int().nonnegative().nullable(),
  /** The distinct fillers, the most frequent first. */
  fillerWords: z.array(z.string()),
  wordsPerMinute: z.int().nonnegative(),
  engine: engineInfoSchema,
});

export type CoachRequest = z.infer<typeof coachRequestSchema>;
export type CoachResponse = z.infer<typeof coachResponseSchema>;
