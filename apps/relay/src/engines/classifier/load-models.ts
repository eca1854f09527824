import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { WordVectors } from '../glove/word-vectors';
import { createSession } from '../onnx-session';
import { loadCentredWordVectors } from './centred-word-vectors';
import { CLASSIFIER_DIRECTORY, GRADER_DIRECTORY } from './model-directories';
import { SentenceClassifier } from './sentence-classifier';
import { SentenceEncoder } from './sentence-encoder';
import { StatementGrader } from './statement-grader';
import { TokenEncoder } from './token-encoder';

export interface ExtractiveModels {
  wordVectors: WordVectors;
  classifier: SentenceClassifier;
  grader: StatementGrader;
}

async function loadEncoder(directory: string, wordVectors: WordVectors): Promise<SentenceEncoder> {
  const trainedWords = (await readFile(join(directory, 'words.txt'), 'utf8')).trim().split(/\r?\n/);
  const session = await createSession(await readFile(join(directory, 'encoder.onnx')));
  return new SentenceEncoder(session, new TokenEncoder(wordVectors, trainedWords), wordVectors);
}

export async function loadModels(
  classifierDirectory: string = CLASSIFIER_DIRECTORY,
): Promise<ExtractiveModels> {
  const wordVectors = await loadCentredWordVectors();
  const classifier = new SentenceClassifier(
    await loadEncoder(classifierDirectory, wordVectors),
    await createSession(await readFile(join(classifierDirectory, 'labeller.onnx'))),
    wordVectors,
  );
  const grader = new StatementGrader(await loadEncoder(GRADER_DIRECTORY, wordVectors));
  return { wordVectors, classifier, grader };
}
