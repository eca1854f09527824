import type { CoachResponse } from '@saidso/contracts/coach';

interface RehearsalAnswer extends Pick<
  CoachResponse,
  'score' | 'strengths' | 'suggestion' | 'fillerCount'
> {
  runId: string;
  questionId: string;
  transcript: string;
  createdAt: Date;
}

export interface RehearsalAnswerListItem extends RehearsalAnswer {
  question: string;
}

export interface RehearsalRun {
  id: string;
  startedAt: Date;
  answerCount: number;
  averageScore: number;
}

export interface RehearsalStore {
  /** The runs that have an answer, newest first. */
  listRuns(briefId: string): Promise<RehearsalRun[]>;
  /** In the order of the questions. */
  listAnswers(runId: string): Promise<RehearsalAnswerListItem[]>;
  /** Replaces the run's earlier answer to the question. Does nothing if the question was deleted. */
  saveAnswer(briefId: string, answer: RehearsalAnswer): Promise<void>;
}
