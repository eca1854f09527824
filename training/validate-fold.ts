import { crc32 } from 'node:zlib';

import type { AnalysedInsight } from '@saidso/contracts/analyse';
import { analyseConversation } from '@saidso/relay/analysis/analyse-conversation';
import { ExtractiveDrafter } from '@saidso/relay/analysis/extractive/extractive-drafter';
import { SentenceClassifier } from '@saidso/relay/engines/classifier/sentence-classifier';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import type { TrainingConversation } from './corpora';
import { createSegments } from './create-segments';
import { computeMetrics, type Metrics } from './metrics';
import { trainClassifier } from './train-classifier';

export const FOLD_COUNT = 4;

const SCORED_KINDS = [
  { corpus: 'ami', kind: 'decision', label: 'decision' },
  { corpus: 'ami', kind: 'followup', label: 'action' },
  { corpus: 'model-labelled', kind: 'decision', label: 'decision' },
  { corpus: 'model-labelled', kind: 'followup', label: 'action' },
  { corpus: 'model-labelled', kind: 'question', label: 'open_question' },
] as const;

interface FoldScore extends Metrics {
  corpus: string;
  kind: string;
  includesSuggested: boolean;
}

/** AMI meetings whose ids differ only in the last letter have the same speakers, so they share a fold. */
function getFold({ corpus, id }: TrainingConversation): number {
  return crc32(corpus === 'ami' ? id.slice(0, -1) : id) % FOLD_COUNT;
}

/** The `segmentId` of each insight is the index of its utterance. */
async function findInsights(
  { utterances }: TrainingConversation,
  classifier: SentenceClassifier,
): Promise<AnalysedInsight[]> {
  const segments = createSegments(utterances).map((segment, index) => ({
    ...segment,
    id: String(index),
  }));
  const { insights } = await analyseConversation(
    { segments, noteStyle: 'general', recordingDate: '2027-01-04' },
    new ExtractiveDrafter(segments, classifier),
  );
  return insights;
}

/** Trains without one cross-validation fold, and scores the relay's analysis of that fold. */
export async function validateFold(
  conversations: readonly TrainingConversation[],
  fold: number,
  wordVectors: WordVectors,
): Promise<FoldScore[]> {
  const weights = trainClassifier(
    conversations.filter((conversation) => getFold(conversation) !== fold),
    wordVectors,
    console.log,
  );
  const classifier = new SentenceClassifier(wordVectors, weights);
  const results = await Promise.all(
    conversations
      .filter((conversation) => getFold(conversation) === fold)
      .map(async (conversation) => ({
        conversation,
        insights: await findInsights(conversation, classifier),
      })),
  );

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
