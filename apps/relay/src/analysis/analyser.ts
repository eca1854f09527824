import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';

import type { JobContext } from '../job-context';

/** The work behind `/analyse` and `/notes`. */
export interface Analyser {
  analyseConversation(request: AnalyseRequest, job: JobContext): Promise<AnalyseResponse>;
  writeNotes(request: NotesRequest, job: JobContext): Promise<NotesResponse>;
}
