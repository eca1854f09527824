import type { z } from 'zod';

import type { Engine } from './engine';

export interface GenerationRequest {
  /** The system message. Never put user content here, where a model treats it as a command. */
  instructions: string;
  /** The user message: the transcript, question or other content. */
  input: string;
  maxOutputTokens: number;
  signal: AbortSignal;
}

export interface ObjectRequest<Schema extends z.ZodType> extends GenerationRequest {
  /**
   * Give every string and array a maximum below 2,000, which the server's grammar then enforces.
   * Patterns, formats and refinements are only checked afterwards. The model reads `.describe()`.
   */
  schema: Schema;
}

export interface TextRequest extends GenerationRequest {
  onDelta: (delta: string) => void;
}

export type InputBudgetRequest = Omit<GenerationRequest, 'input'> & { schema?: z.ZodType };

/** Calls reject with a `RelayError` that names the cause, and never truncate input or output. */
export interface LanguageModel extends Engine {
  readonly name: string;
  /** Returns the context size less the instructions, the schema and `maxOutputTokens`. */
  getInputTokenBudget(request: InputBudgetRequest): Promise<number>;
  generateObject<Schema extends z.ZodType>(
    request: ObjectRequest<Schema>,
  ): Promise<z.output<Schema>>;
  /** Resolves to the whole text. It runs ahead of queued `generateObject` calls. */
  streamText(request: TextRequest): Promise<string>;
}

/** An upper bound for any language and tokenizer, because a token covers at least one byte. */
export function estimateTokenCount(text: string): number {
  return Buffer.byteLength(text);
}
