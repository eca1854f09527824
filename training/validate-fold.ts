import { join } from 'node:path';

import type { AnalysedInsight } from '@saidso/contracts/analyse';
import { analyseConversation } from '@saidso/relay/analysis/analyse-conversation';
import { createExtractiveDrafter } from '@saidso/relay/analysis/extractive/extractive-drafter';
import { type ExtractiveModels, loadModels } from '@saidso/relay/engines/classifier/load-models';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import { isLabelled, type TrainingConversation } from './corpora';
import { createSegments } from './create-segments';
import { getFold } from './folds';
import { computeMetrics, type Metrics } from './metrics';
import { trainClassifier } from './train-classifier';

const SCORED_KINDS = [
  { corpus: 'ami', kind: 'decision', label: 'minuted_decision' },
  { corpus: 'ami', kind: 'followup', label: 'minuted_action' },
  { corpus: 'calls', kind: 'decision', label: 'decision' },
  { corpus: 'calls', kind: 'followup', label: 'action' },
  { corpus: 'written', kind: 'decision', label: 'decision' },
  { corpus: 'written', kind: 'followup', label: 'action' },
  { corpus: 'written', kind: 'question', label: 'open_question' },
] as const;

interface FoldScore extends Metrics {
  corpus: string;
  kind: string;
  includesSuggested: boolean;
}

/** The `segmentId` of each insight is the index of its utterance. */
async function findInsights(
  { utterances }: TrainingConversation,
  models: ExtractiveModels,
): Promise<AnalysedInsight[]> {
  const segments = createSegments(utterances).map((segment, index) => ({
    ...segment,
    id: String(index),
  }));
  const { insights } = await analyseConversation(
    { segments, noteStyle: 'general', recordingDate: '2027-01-04' },
    await createExtractiveDrafter(segments, models),
  );
  return insights;
}

/** Trains the classifier without one cross-validation fold, and scores the relay's analysis of that fold. */
export async function validateFold(
  conversations: readonly TrainingConversation[],
  fold: number,
  wordVectors: WordVectors,
): Promise<FoldScore[]> {
  const directory = join('.cache', `fold-${fold}`);
  const trainingSet = conversations.filter((conversation) => getFold(conversation) !== fold);
  const validationSet = conversations.filter((conversation) => getFold(conversation) === fold);
  trainClassifier(trainingSet, wordVectors, directory);
  const models = await loadModels(directory);
  const results: { conversation: TrainingConversation; insights: AnalysedInsight[] }[] = [];
  for (const conversation of validationSet.filter(isLabelled))
    results.push({ conversation, insights: await findInsights(conversation, models) });

  return SCORED_KINDS.flatMap(({ corpus, kind, label }) =>
    [false, true].map((includesSuggested) => {
      const predictions = results
        .filter(({ conversation }) => conversation.corpus === corpus)
        .map(({ conversation, insights }) => ({
          conversation,
          utteranceIndices: insights
            .filter((insight) => insight.kind === kind && (includesSuggested || !insight.suggested))
            .map((insight) => Number(insight.segmentId)),
        }));
      return { corpus, kind, includesSuggested, ...computeMetrics(predictions, label) };
    }),
  );
}
