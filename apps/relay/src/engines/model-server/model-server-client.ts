import type { GrammarSchema } from './grammar-schema';

export interface ChatRequest {
  messages: { role: 'system' | 'user'; content: string }[];
  grammarSchema: GrammarSchema | undefined;
  contextTokens: number;
  maxOutputTokens: number;
  temperature: number;
  signal: AbortSignal;
}

export interface ChatChunk {
  delta: string;
  /** Present in the last chunk of a complete stream. `stop` means that the model ended its reply. */
  finishReason: string | undefined;
}

export interface ModelDescription {
  /** `undefined` if the server does not report it. */
  maxContextTokens: number | undefined;
}

/** One model on a self-hosted server. Every method rejects with a `RelayError`. */
export interface ModelServerClient {
  readonly model: string;
  describeModel(signal: AbortSignal): Promise<ModelDescription>;
  streamChat(request: ChatRequest): AsyncIterable<ChatChunk>;
  embedTexts(texts: string[], signal: AbortSignal): Promise<number[][]>;
}
