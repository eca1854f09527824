import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { saveWeights } from '@saidso/relay/engines/classifier/classifier-weights';
import { LABELS, VOCABULARY_SIZE } from '@saidso/relay/engines/classifier/sentence-classifier';
import { extractFeatures } from '@saidso/relay/engines/classifier/sentence-features';
import { tagSentence } from '@saidso/relay/engines/classifier/tagged-sentence';
import { loadWordVectors } from '@saidso/relay/engines/glove/load-word-vectors';

import { type LabelledConversation, readConversations } from './labelled-conversation';
import { type Example, trainLogisticRegression } from './logistic-regression';

const { values } = parseArgs({ options: { data: { type: 'string', default: 'data' } } });
const wordVectors = await loadWordVectors(VOCABULARY_SIZE);

function createExamples(
  conversations: LabelledConversation[],
  cost: number,
): (Omit<Example, 'isPositive'> & { labels: string[] })[] {
  return conversations.flatMap(({ utterances }) =>
    extractFeatures(utterances.map(tagSentence), wordVectors).map((features, index) => ({
      features,
      cost,
      labels: utterances[index]?.labels ?? [],
    })),
  );
}

const writtenDirectory = join(import.meta.dirname, 'data');
const written = readdirSync(writtenDirectory)
  .filter((name) => name.endsWith('.jsonl'))
  .sort()
  .flatMap((name) => readConversations(join(writtenDirectory, name)));
const isolated = written.flatMap((conversation) =>
  conversation.utterances.map((utterance) => ({ ...conversation, utterances: [utterance] })),
);
const directExamples = [
  ...createExamples(written, 3),
  ...createExamples(isolated, 1),
  ...createExamples(readConversations(join(values.data, 'training/talks.jsonl.gz')), 0.5),
];
const meetingExamples = createExamples(
  readConversations(join(values.data, 'training/ami.jsonl.gz')),
  0.3,
);

await saveWeights(
  LABELS.map((label) =>
    trainLogisticRegression(
      (label === 'extract' ? meetingExamples : directExamples).map((example) => ({
        ...example,
        isPositive: example.labels.includes(label),
      })),
    ),
  ),
);
