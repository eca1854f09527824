import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';

import { fetch, type Response } from 'undici';

import { RelayError } from '../../relay-error';
import { MODEL_SERVER_FETCH_OPTIONS } from '../model-server/fetch-options';
import type {
  ChatChunk,
  ChatRequest,
  ModelDescription,
  ModelServerClient,
} from '../model-server/model-server-client';
import {
  createResponseError,
  createTransportError,
  type ModelServerTarget,
} from '../model-server/model-server-error';
import { chatLineSchema, embedResponseSchema, showResponseSchema } from './ollama-responses';

/**
 * Uses Ollama's native API, because its `/v1` truncates long prompts silently. The `ollama` package
 * is unsuitable: it prints an unparsable response line, which is user content, to the console.
 */
export class OllamaClient implements ModelServerClient {
  readonly model: string;
  /** With this suffix, Ollama fails a request instead of forwarding it to a remote host. */
  private readonly localModel: string;

  constructor(
    private readonly target: ModelServerTarget,
    private readonly capability: 'completion' | 'embedding',
  ) {
    this.model = target.model;
    this.localModel = `${target.model}:local`;
  }

  async describeModel(signal: AbortSignal): Promise<ModelDescription> {
    const details = await this.postJson('api/show', { model: this.model }, signal)
      .then(async (response) => showResponseSchema.parse(await response.json()))
      .catch(this.throwRelayError);
    if (details.remote_host) {
      throw new RelayError('engine_failed', `Model "${this.model}" runs on a remote host`);
    }
    if (!details.capabilities.includes(this.capability)) {
      const message = `Model "${this.model}" lacks the "${this.capability}" capability`;
      throw new RelayError('engine_failed', message);
    }
    const architecture = String(details.model_info?.['general.architecture']);
    const contextLength = details.model_info?.[`${architecture}.context_length`];
    return { maxContextTokens: typeof contextLength === 'number' ? contextLength : undefined };
  }

  async *streamChat(request: ChatRequest): AsyncGenerator<ChatChunk> {
    const body = {
      model: this.localModel,
      messages: request.messages,
      format: request.grammarSchema,
      stream: true,
      think: false,
      // By default, Ollama silently drops the start of a prompt that exceeds the context.
      truncate: false,
      shift: false,
      options: {
        num_ctx: request.contextTokens,
        num_predict: request.maxOutputTokens,
        temperature: request.temperature,
      },
    };
    try {
      const response = await this.postJson('api/chat', body, request.signal);
      for await (const text of createInterface(Readable.from(response.body ?? []))) {
        const line = chatLineSchema.parse(JSON.parse(text));
        if (line.error) throw createResponseError(this.target, undefined, line.error);
        yield { delta: line.message?.content ?? '', finishReason: line.done_reason };
      }
    } catch (error) {
      this.throwRelayError(error);
    }
  }

  embedTexts(texts: string[], signal: AbortSignal): Promise<number[][]> {
    const body = { model: this.localModel, input: texts, truncate: false };
    return this.postJson('api/embed', body, signal)
      .then(async (response) => embedResponseSchema.parse(await response.json()).embeddings)
      .catch(this.throwRelayError);
  }

  private async postJson(path: string, body: object, signal: AbortSignal): Promise<Response> {
    const response = await fetch(`${this.target.url}/${path}`, {
      ...MODEL_SERVER_FETCH_OPTIONS,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal,
    });
    if (response.ok) return response;
    throw createResponseError(this.target, response.status, await response.text());
  }

  private readonly throwRelayError = (error: unknown): never => {
    throw createTransportError(this.target, error);
  };
}
