import { extractContextFeatures } from '@saidso/relay/engines/classifier/context-features';
import { LABELS } from '@saidso/relay/engines/classifier/labels';
import { tagSentence } from '@saidso/relay/engines/classifier/tagged-sentence';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import { augmentConversations } from './augment-conversations';
import { isLabelled, type TrainingConversation } from './corpora';
import { ExampleDirectory } from './example-directory';
import { SeededRandom } from './seeded-random';
import { getTarget } from './targets';

const EPOCH_COUNT = 4;

export function trainClassifier(
  allConversations: readonly TrainingConversation[],
  wordVectors: WordVectors,
  outputDirectory: string,
): void {
  const conversations = allConversations.filter(isLabelled);
  const examples = new ExampleDirectory(conversations, wordVectors);
  const random = new SeededRandom(1);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const conversation of augmentConversations(conversations, random)) {
      const sentences = conversation.utterances.map(tagSentence);
      examples.appendRow(`epoch-${epoch}`, {
        sentences: sentences.map(({ tokens }) => examples.tokenEncoder.encodeTokens(tokens)),
        features: extractContextFeatures(sentences, wordVectors),
        targets: sentences.map(({ labels }) =>
          LABELS.map((label) => getTarget(conversation, labels, label)),
        ),
      });
    }
  }
  examples.runTraining('train_classifier.py', outputDirectory);
}
