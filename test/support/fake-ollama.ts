import { Hono } from 'hono';

import { startLoopbackServer } from './loopback-server';

const MODEL = 'fake-model';

interface FakeChatRequest {
  model: string;
  messages: { role: string; content: string }[];
  /** The JSON Schema of an object request. */
  format?: { properties: Record<string, unknown> };
  options: Record<string, number>;
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
}

/** A string or object is streamed as the model's complete output. A `Response` is sent as it is. */
export type FakeReply = string | object | Response;

interface FakeOllamaOptions {
  createReply?: (request: FakeChatRequest, requestIndex: number) => FakeReply | Promise<FakeReply>;
  contextTokens?: number;
  /** Extra fields of the `/api/show` response. */
  modelDetails?: object;
}

/** Streams `output` word by word. A `doneReason` of `null` omits the final line. */
export function createChatResponse(output: string, doneReason: 'stop' | 'length' | null = 'stop') {
  const lines: object[] = output
    .split(/(?<= )/)
    .map((content) => ({ message: { role: 'assistant', content }, done: false }));
  if (doneReason !== null) {
    lines.push({
      message: { role: 'assistant', content: '' },
      done: true,
      done_reason: doneReason,
    });
  }
  return new Response(lines.map((line) => `${JSON.stringify(line)}\n`).join(''), {
    headers: { 'Content-Type': 'application/x-ndjson' },
  });
}

/** Starts a loopback server with Ollama's chat protocol. Pass `environment` to `startTestRelay`. */
export async function startFakeOllama(options: FakeOllamaOptions = {}) {
  const { createReply = () => 'Fake reply', contextTokens = 32_768, modelDetails } = options;
  const chatRequests: FakeChatRequest[] = [];

  const app = new Hono()
    .post('/api/show', async (context) => {
      const { model } = await context.req.json();
      if (model !== MODEL) return context.json({ error: `model '${model}' not found` }, 404);
      return context.json({
        capabilities: ['completion'],
        model_info: { 'general.architecture': 'llama', 'llama.context_length': contextTokens },
        ...modelDetails,
      });
    })
    .post('/api/chat', async (context) => {
      const request = { ...(await context.req.json()), signal: context.req.raw.signal };
      chatRequests.push(request);
      const reply = await createReply(request, chatRequests.length - 1);
      if (reply instanceof Response) return reply;
      return createChatResponse(typeof reply === 'string' ? reply : JSON.stringify(reply));
    });

  const server = await startLoopbackServer(app.fetch);
  return {
    ...server,
    chatRequests,
    environment: { LANGUAGE_MODEL: MODEL, OLLAMA_URL: server.url },
  };
}
