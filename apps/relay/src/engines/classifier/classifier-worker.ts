import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';

import { analyseConversation, writeNotes } from '../../analysis/analyse-conversation';
import { ExtractiveDrafter } from '../../analysis/extractive/extractive-drafter';
import { warmUpAnalysis } from '../../analysis/extractive/warm-up';
import { serveTasks } from '../workers/serve-tasks';
import { loadSentenceClassifier } from './sentence-classifier';

export type ClassifierTasks = {
  analyseConversation: (request: AnalyseRequest) => Promise<AnalyseResponse>;
  writeNotes: (request: NotesRequest) => Promise<NotesResponse>;
};

await serveTasks(async (): Promise<ClassifierTasks> => {
  const classifier = await loadSentenceClassifier();
  await warmUpAnalysis(classifier);
  return {
    analyseConversation: (request) =>
      analyseConversation(request, new ExtractiveDrafter(request.segments, classifier)),
    writeNotes: (request) =>
      writeNotes(request, new ExtractiveDrafter(request.segments, classifier)),
  };
});
