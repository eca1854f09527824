import type { LanguageModel } from '../../engines/language-model';
import { analyseConversation, writeNotes } from '../analyse-conversation';
import type { Analyser } from '../analyser';
import { GenerativeDrafter } from './generative-drafter';

export function createGenerativeAnalyser(model: LanguageModel): Analyser {
  return {
    getStatus: () => model.getStatus(),
    analyseConversation: (request, job) =>
      analyseConversation(request, new GenerativeDrafter(request, model, job)),
    writeNotes: (request, job) => writeNotes(request, new GenerativeDrafter(request, model, job)),
    // The model is an engine of its own, which the relay closes.
    close: async () => {},
  };
}
