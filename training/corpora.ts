import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { addDecisionLabels } from './decision-labels';
import { type LabelledConversation, readConversations } from './labelled-conversation';

const MODEL_LABELLED_DIRECTORY = join(import.meta.dirname, 'data');
const PUBLIC_CORPORA = ['ami', 'icsi', 'talks'] as const;

export type Corpus = 'model-labelled' | (typeof PUBLIC_CORPORA)[number];

export interface TrainingConversation extends LabelledConversation {
  corpus: Corpus;
}

function readCorpus(corpus: Corpus, path: string): TrainingConversation[] {
  return readConversations(path).map((conversation) => ({ ...conversation, corpus }));
}

export function readCorpora(dataDirectory: string): TrainingConversation[] {
  const fileNames = readdirSync(MODEL_LABELLED_DIRECTORY).filter((name) => name.endsWith('.jsonl'));
  return [
    ...fileNames
      .sort()
      .flatMap((name) => readCorpus('model-labelled', join(MODEL_LABELLED_DIRECTORY, name))),
    ...PUBLIC_CORPORA.flatMap((corpus) =>
      readCorpus(corpus, join(dataDirectory, 'training', `${corpus}.jsonl.gz`)),
    ).map(addDecisionLabels),
  ];
}
