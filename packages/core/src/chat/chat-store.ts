import type { AskResponse } from '@saidso/contracts/ask';
import type { EngineInfo } from '@saidso/contracts/engine-info';

export interface ChatQuestion {
  id: string;
  text: string;
  /** The conversation that the question is limited to. */
  conversationId: string | null;
  createdAt: Date;
}

export interface Citation {
  conversationId: string;
  title: string;
  /** Null if the answer cites no existing segment of the conversation. */
  segment: { id: string; startMs: number } | null;
}

export interface ChatAnswer {
  /** Markdown. */
  text: string;
  citations: Citation[];
  engine: EngineInfo | null;
}

export interface ChatTurn {
  question: ChatQuestion;
  answer: ChatAnswer | null;
  /** Why the last attempt to answer failed. */
  errorCode: string | null;
}

export interface NewAnswer extends AskResponse {
  id: string;
  createdAt: Date;
}

/** Deleting a conversation deletes the turns that cite it or are limited to it. */
export interface ChatStore {
  /** Returns the last `limit` turns that have this `conversationId`, the oldest first. */
  listTurns(conversationId: string | null, limit: number): Promise<ChatTurn[]>;
  insertQuestion(question: ChatQuestion): Promise<void>;
  /** Replaces any earlier answer. Does nothing if the question or a cited conversation is deleted. */
  saveAnswer(question: ChatQuestion, answer: NewAnswer): Promise<void>;
  saveError(questionId: string, errorCode: string): Promise<void>;
  deleteTurns(conversationId: string | null): Promise<void>;
}
