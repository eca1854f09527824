import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';

import type { Engine } from '../engines/engine';
import type { JobContext } from '../job-context';

/** The work behind `/analyse` and `/notes`. */
export interface Analyser extends Engine {
  analyseConversation(request: AnalyseRequest, job: JobContext): Promise<AnalyseResponse>;
  writeNotes(request: NotesRequest, job: JobContext): Promise<NotesResponse>;
}
