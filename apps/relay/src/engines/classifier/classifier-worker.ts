import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';

import { analyseConversation, writeNotes } from '../../analysis/analyse-conversation';
import { createExtractiveDrafter } from '../../analysis/extractive/extractive-drafter';
import { warmUpAnalysis } from '../../analysis/extractive/warm-up';
import { serveTasks } from '../workers/serve-tasks';
import { loadModels } from './load-models';

export type ClassifierTasks = {
  analyseConversation: (request: AnalyseRequest) => Promise<AnalyseResponse>;
  writeNotes: (request: NotesRequest) => Promise<NotesResponse>;
};

await serveTasks(async (): Promise<ClassifierTasks> => {
  const models = await loadModels();
  await warmUpAnalysis(models);
  return {
    analyseConversation: async (request) =>
      analyseConversation(request, await createExtractiveDrafter(request.segments, models)),
    writeNotes: async (request) =>
      writeNotes(request, await createExtractiveDrafter(request.segments, models)),
  };
});
