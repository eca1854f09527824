import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { loadCentredWordVectors } from '@saidso/relay/engines/classifier/centred-word-vectors';
import {
  CLASSIFIER_DIRECTORY,
  GRADER_DIRECTORY,
} from '@saidso/relay/engines/classifier/model-directories';
import { z } from 'zod';

import { readCorpora } from './corpora';
import { FOLD_COUNT } from './folds';
import { trainClassifier } from './train-classifier';
import { trainGrader } from './train-grader';
import { trainPhrases } from './train-phrases';

const PHRASE_WEIGHTS_URL = new URL(
  '../apps/relay/src/analysis/extractive/phrases/phrase.weights.json',
  import.meta.url,
);

// onnxruntime reads this when it loads, so the module that imports it is loaded afterwards.
process.env.ORT_DISABLE_TELEMETRY = '1';
const { validateFold } = await import('./validate-fold');

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    data: { type: 'string', default: 'data' },
    repositories: { type: 'string', default: 'data' },
    fold: { type: 'string', default: '0' },
  },
});
const command = z.enum(['classifier', 'grader', 'phrases', 'validate']).parse(positionals[0]);
const fold = z.coerce.number().int().min(0).lt(FOLD_COUNT).parse(values.fold);
const conversations = readCorpora(values.data, values.repositories);
const wordVectors = await loadCentredWordVectors();

switch (command) {
  case 'classifier':
    trainClassifier(conversations, wordVectors, CLASSIFIER_DIRECTORY);
    break;
  case 'grader':
    trainGrader(conversations, wordVectors, GRADER_DIRECTORY);
    break;
  case 'phrases':
    writeFileSync(PHRASE_WEIGHTS_URL, JSON.stringify(trainPhrases(conversations, wordVectors)));
    break;
  case 'validate':
    console.table(await validateFold(conversations, fold, wordVectors));
}
