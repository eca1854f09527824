import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';
import type { EngineStatus } from '@saidso/contracts/health';

import type { Analyser } from '../../analysis/analyser';
import { isEnglish } from '../../analysis/is-english';
import type { JobContext } from '../../job-context';
import { RelayError } from '../../relay-error';
import { WorkerPool } from '../workers/worker-pool';
import { CLASSIFIER_NAME } from './classifier-name';
import type { ClassifierTasks } from './classifier-worker';

/** The classifier would pick arbitrary sentences from any other language. */
function assertEnglish(request: AnalyseRequest): void {
  if (request.segments.length === 0 || isEnglish(request) !== false) return;
  throw new RelayError(
    'language_model_required',
    `language is ${request.language ?? 'not English'}, but the built-in classifier supports only en; set LANGUAGE_MODEL to analyse other languages`,
  );
}

/** Analyses in a child process, so that a long transcript never blocks the relay's event loop. */
export class ClassifierEngine implements Analyser {
  private status: EngineStatus = { model: CLASSIFIER_NAME, languages: ['en'], state: 'loading' };
  private readonly pool = new WorkerPool<ClassifierTasks>(1, {
    moduleUrl: new URL('classifier-worker.ts', import.meta.url),
    moduleArguments: [],
    environment: { ORT_DISABLE_TELEMETRY: '1' },
  });

  constructor() {
    this.pool.waitUntilReady().then(
      () => (this.status = { ...this.status, state: 'ready' }),
      (error: unknown) => (this.status = { ...this.status, state: 'failed', error: String(error) }),
    );
  }

  getStatus(): EngineStatus {
    return this.status;
  }

  async analyseConversation(
    request: AnalyseRequest,
    { signal }: JobContext,
  ): Promise<AnalyseResponse> {
    assertEnglish(request);
    return this.pool.runTask('analyseConversation', request, { priority: 'file', signal });
  }

  async writeNotes(request: NotesRequest, { signal }: JobContext): Promise<NotesResponse> {
    assertEnglish(request);
    return this.pool.runTask('writeNotes', request, { priority: 'file', signal });
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}
