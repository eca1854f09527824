import { Hono, type MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

import type { RelayConfig } from './config';
import type { Engines } from './engines/create-engines';
import { createErrorResponse } from './http/error-response';
import { createJobQueues } from './http/job-queue';
import { logRequests } from './http/log-requests';
import type { RelayEnv } from './http/relay-env';
import { requireRelayKey } from './http/require-relay-key';
import type { MeetingServices } from './meetings/meeting-services';
import type { TextWorkerClient } from './prep/text-worker-client';
import { RelayError } from './relay-error';
import { createAnalyseHandler } from './routes/analyse';
import { createAskHandler } from './routes/ask';
import { createBotRoutes } from './routes/bots';
import { createBriefHandler } from './routes/brief';
import { createCoachHandler } from './routes/coach';
import { createConvertHandlers } from './routes/convert';
import { createEmbedHandler } from './routes/embed';
import { handleExtract } from './routes/extract';
import { createHealthHandler } from './routes/health';
import { createNotesHandler } from './routes/notes';
import { createPlatformCallbackRoutes } from './routes/platform-callbacks';
import { createSignInRoutes } from './routes/sign-in';
import { createTranscribeHandler } from './routes/transcribe';

export interface AppDependencies {
  config: RelayConfig;
  logger: Logger;
  engines: Engines;
  meetings: MeetingServices;
  textWorker: TextWorkerClient;
  /** Runs before every route, and before the key is checked. */
  middleware?: MiddlewareHandler;
}

export function createApp({
  config,
  logger,
  engines,
  meetings,
  textWorker,
  middleware,
}: AppDependencies): Hono<RelayEnv> {
  const app = new Hono<RelayEnv>();
  const queues = createJobQueues(config);
  app.onError(createErrorResponse);
  app.use(logRequests(logger));
  // A phone's HTTP cache would write responses, tokens included, to unencrypted storage.
  app.use((context, next) => {
    context.header('Cache-Control', 'no-store');
    return next();
  });
  if (middleware) app.use(middleware);

  app.get('/health', createHealthHandler(engines));
  app.route('/', createPlatformCallbackRoutes(meetings));

  // Every route below requires the key.
  app.use(requireRelayKey(config.RELAY_KEY));
  app.post('/transcribe', queues.transcription, createTranscribeHandler(engines));
  const { handleConvert, handleUploadPart } = createConvertHandlers();
  app.post('/convert', queues.conversion, handleConvert);
  app.post('/convert/parts', queues.conversion, handleUploadPart);
  app.post('/embed', queues.interactive, createEmbedHandler(engines.embedding));
  app.post('/ask', queues.interactive, createAskHandler(engines.language));
  app.post('/analyse', queues.batch, createAnalyseHandler(engines.analysis));
  app.post('/notes', queues.batch, createNotesHandler(engines.analysis));
  app.post('/extract', queues.interactive, handleExtract);
  app.post('/brief', queues.interactive, createBriefHandler({ ...engines, textWorker }));
  app.post('/coach', queues.interactive, createCoachHandler({ ...engines, textWorker }));
  app.route('/', createSignInRoutes(meetings, config.PUBLIC_URL));
  app.route('/', createBotRoutes(meetings));

  app.all('*', (context) => {
    throw new RelayError('not_found', `No ${context.req.method} route matches the request path`);
  });
  return app;
}
