import { APIConnectionError, APIError, OpenAI } from 'openai';

import { MODEL_SERVER_FETCH_OPTIONS, MODEL_SERVER_TIMEOUT_MS } from '../model-server/fetch-options';
import type {
  ChatChunk,
  ChatRequest,
  ModelDescription,
  ModelServerClient,
} from '../model-server/model-server-client';
import {
  createConnectionError,
  createModelNotFoundError,
  createResponseError,
  createTransportError,
  type ModelServerTarget,
} from '../model-server/model-server-error';
import {
  embeddingListSchema,
  modelListSchema,
  type Transcription,
  transcriptionSchema,
} from './openai-responses';

/** An extension of vLLM and llama.cpp. Reasoning would consume `max_tokens` before any output. */
const DISABLE_THINKING = { chat_template_kwargs: { enable_thinking: false } };

interface TranscriptionRequest {
  file: File;
  response_format: 'json' | 'verbose_json';
  language?: string | undefined;
  prompt?: string | undefined;
}

/** A self-hosted server with OpenAI's API, such as vLLM or llama.cpp. */
export class OpenAiCompatibleClient implements ModelServerClient {
  readonly model: string;
  private readonly sdk: OpenAI;

  constructor(private readonly target: ModelServerTarget) {
    this.model = target.model;
    this.sdk = new OpenAI({
      baseURL: target.url,
      // Explicit values keep the SDK from sending the operator's OPENAI_* credentials.
      apiKey: target.key ?? 'none',
      organization: null,
      project: null,
      // The SDK's log messages quote responses.
      logLevel: 'off',
      maxRetries: 0,
      timeout: MODEL_SERVER_TIMEOUT_MS,
      fetchOptions: MODEL_SERVER_FETCH_OPTIONS,
    });
  }

  /** Requires the model in the list, because llama.cpp answers to any name with its own model. */
  async describeModel(signal: AbortSignal): Promise<ModelDescription> {
    const models = await this.sdk.models
      .list({ signal })
      .then((page) => modelListSchema.parse(page.data))
      .catch(this.throwRelayError);
    const model = models.find(({ id }) => id === this.model);
    if (!model) throw createModelNotFoundError(this.target);
    return { maxContextTokens: model.max_model_len ?? model.meta?.n_ctx };
  }

  async *streamChat(request: ChatRequest): AsyncGenerator<ChatChunk> {
    const body: OpenAI.ChatCompletionCreateParamsStreaming = {
      ...DISABLE_THINKING,
      model: this.model,
      messages: request.messages,
      response_format: request.grammarSchema && {
        type: 'json_schema',
        json_schema: { name: 'output', schema: request.grammarSchema },
      },
      stream: true,
      max_tokens: request.maxOutputTokens,
      temperature: request.temperature,
    };
    try {
      const stream = await this.sdk.chat.completions.create(body, { signal: request.signal });
      for await (const { choices } of stream) {
        const [choice] = choices;
        yield {
          delta: choice?.delta.content ?? '',
          finishReason: choice?.finish_reason ?? undefined,
        };
      }
    } catch (error) {
      this.throwRelayError(error);
    }
  }

  async embedTexts(texts: string[], signal: AbortSignal): Promise<number[][]> {
    const items = await this.sdk.embeddings
      .create({ model: this.model, input: texts, encoding_format: 'float' }, { signal })
      .then((response) => embeddingListSchema.parse(response.data))
      .catch(this.throwRelayError);
    return items.sort((left, right) => left.index - right.index).map((item) => item.embedding);
  }

  transcribeAudio(request: TranscriptionRequest, signal: AbortSignal): Promise<Transcription> {
    return this.sdk.audio.transcriptions
      .create({ ...request, model: this.model, temperature: 0 }, { signal })
      .then((response) => transcriptionSchema.parse(response))
      .catch(this.throwRelayError);
  }

  private readonly throwRelayError = (error: unknown): never => {
    if (error instanceof APIConnectionError) throw createConnectionError(this.target, error);
    if (error instanceof APIError) {
      throw createResponseError(this.target, error.status, error.message);
    }
    throw createTransportError(this.target, error);
  };
}
