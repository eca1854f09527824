import PQueue from 'p-queue';
import type { z } from 'zod';

import { RelayError } from '../../relay-error';
import {
  estimateTokenCount,
  type GenerationRequest,
  type InputBudgetRequest,
  type LanguageModel,
  type ObjectRequest,
  type TextRequest,
} from '../language-model';
import { createGrammarSchema } from './grammar-schema';
import type { ModelServerClient } from './model-server-client';
import { ModelServerEngine } from './model-server-engine';
import { parseModelOutput, readModelOutput } from './model-output';

/** Covers the role markers and preamble that a model's chat template adds. */
const TEMPLATE_TOKENS = 256;

/** Low, to copy evidence exactly; above zero, so that a retry can leave a repetition loop. */
const TEMPERATURE = 0.3;

interface ServerLanguageModelOptions {
  contextTokens: number;
  maxConcurrentRequests: number;
}

/** A grammar constrains sampling only, so the model must also read the schema. */
function buildSystemMessage({ instructions, schema }: InputBudgetRequest): string {
  if (!schema) return instructions;
  const schemaText = JSON.stringify(createGrammarSchema(schema));
  return `${instructions}\n\nReply with JSON that matches this schema:\n${schemaText}`;
}

export class ServerLanguageModel extends ModelServerEngine implements LanguageModel {
  private readonly requestQueue: PQueue;

  constructor(
    private readonly client: ModelServerClient,
    private readonly options: ServerLanguageModelOptions,
  ) {
    super(client.model, (signal) => client.describeModel(signal));
    this.requestQueue = new PQueue({ concurrency: options.maxConcurrentRequests });
  }

  async getInputTokenBudget(request: InputBudgetRequest): Promise<number> {
    const contextTokens = await this.getContextTokens(request.signal);
    const reservedTokens =
      TEMPLATE_TOKENS + estimateTokenCount(buildSystemMessage(request)) + request.maxOutputTokens;
    if (reservedTokens >= contextTokens) {
      throw new RelayError(
        'engine_failed',
        `Model "${this.name}" has a context of ${contextTokens} tokens; the request needs over ${reservedTokens}`,
      );
    }
    return contextTokens - reservedTokens;
  }

  async generateObject<Schema extends z.ZodType>(
    request: ObjectRequest<Schema>,
  ): Promise<z.output<Schema>> {
    const { schema, signal } = request;
    const output = await this.requestQueue.add(() => this.generateOutput(request), { signal });
    return parseModelOutput(output, schema);
  }

  streamText(request: TextRequest): Promise<string> {
    const { signal } = request;
    return this.requestQueue.add(() => this.generateOutput(request), { signal, priority: 1 });
  }

  private async getContextTokens(signal: AbortSignal): Promise<number> {
    const { maxContextTokens = Infinity } = await this.client.describeModel(signal);
    return Math.min(this.options.contextTokens, maxContextTokens);
  }

  private async generateOutput(
    request: GenerationRequest & Partial<TextRequest & ObjectRequest<z.ZodType>>,
  ): Promise<string> {
    const chunks = this.client.streamChat({
      messages: [
        { role: 'system', content: buildSystemMessage(request) },
        { role: 'user', content: request.input },
      ],
      grammarSchema: request.schema && createGrammarSchema(request.schema),
      contextTokens: await this.getContextTokens(request.signal),
      maxOutputTokens: request.maxOutputTokens,
      temperature: TEMPERATURE,
      signal: request.signal,
    });
    return readModelOutput(chunks, request.onDelta);
  }
}
