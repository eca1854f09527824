import { parseArgs } from 'node:util';

import { loadCentredWordVectors } from '@saidso/relay/engines/classifier/centred-word-vectors';
import { saveWeights } from '@saidso/relay/engines/classifier/classifier-weights';
import { z } from 'zod';

import { readCorpora } from './corpora';
import { trainClassifier } from './train-classifier';
import { FOLD_COUNT, validateFold } from './validate-fold';

const { values } = parseArgs({
  options: { data: { type: 'string', default: 'data' }, fold: { type: 'string' } },
});
const conversations = readCorpora(values.data);
const wordVectors = await loadCentredWordVectors();

if (values.fold === undefined) {
  await saveWeights(trainClassifier(conversations, wordVectors, console.log));
} else {
  const fold = z.coerce.number().int().min(0).lt(FOLD_COUNT).parse(values.fold);
  console.table(await validateFold(conversations, fold, wordVectors));
}
