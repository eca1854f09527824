import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';
import type { EngineStatus } from '@saidso/contracts/health';

import type { Analyser } from '../../analysis/analyser';
import type { JobContext } from '../../job-context';
import { WorkerPool } from '../workers/worker-pool';
import { assertEnglish } from './assert-english';
import { CLASSIFIER_NAME } from './classifier-name';
import type { ClassifierTasks } from './classifier-worker';

/** Analyses in a child process, so that a long transcript never blocks the relay's event loop. */
export class ClassifierEngine implements Analyser {
  private status: EngineStatus = { model: CLASSIFIER_NAME, languages: ['en'], state: 'loading' };
  private readonly pool = new WorkerPool<ClassifierTasks>(1, {
    moduleUrl: new URL('classifier-worker.ts', import.meta.url),
    moduleArguments: [],
    environment: {},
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
