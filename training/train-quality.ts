import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { editSentence } from '@saidso/relay/analysis/extractive/edit-sentence';
import {
  extractQualityFeatures,
  QUALITY_WEIGHTS_URL,
} from '@saidso/relay/analysis/extractive/quality-features';
import { loadCentredWordVectors } from '@saidso/relay/engines/classifier/centred-word-vectors';
import { saveWeights } from '@saidso/relay/engines/classifier/classifier-weights';
import {
  type FeatureVector,
  FeatureVectorBuilder,
} from '@saidso/relay/engines/classifier/feature-vector';
import { embedTokens } from '@saidso/relay/engines/classifier/sentence-features';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';
import { tagTokens } from '@saidso/relay/text/tag-tokens';
import { z } from 'zod';

import { type Corpus, readCorpora } from './corpora';
import { trainLogisticRegression } from './logistic-regression';

const GRADES_URL = new URL('data/quality-grades.json', import.meta.url);
const GRADES = ['unusable', 'weak', 'good', 'highlight'] as const;

/** The probability that a reader keeps a sentence of each grade. */
const TARGET_BY_GRADE = { unusable: 0, weak: 0.35, good: 0.85, highlight: 1 };

const DEFAULT_COST = 0.6;

/** Talks count double, because they are the closest corpus to lectures and podcasts. */
const TALK_COST = 1.2;

/** Maps a conversation's id to the indices of its utterances of each grade. */
const gradesSchema = z.record(z.string(), z.partialRecord(z.enum(GRADES), z.array(z.int())));

interface GradedText {
  corpus: Corpus;
  text: string;
  target: number;
}

function readGradedTexts(dataDirectory: string): GradedText[] {
  const gradesById = gradesSchema.parse(JSON.parse(readFileSync(GRADES_URL, 'utf8')));
  const conversationById = new Map(
    readCorpora(dataDirectory).map((conversation) => [conversation.id, conversation]),
  );
  return Object.entries(gradesById).flatMap(([id, indicesByGrade]) =>
    GRADES.flatMap((grade) =>
      (indicesByGrade[grade] ?? []).map((index) => {
        const conversation = conversationById.get(id);
        const utterance = conversation?.utterances[index];
        if (!conversation || !utterance)
          throw new Error(`conversation ${id} has no utterance at index ${index}`);
        return {
          corpus: conversation.corpus,
          text: utterance.text,
          target: TARGET_BY_GRADE[grade],
        };
      }),
    ),
  );
}

/**
 * Adds features that only the sentence's corpus has (Daumé, 2007). They absorb its base rate and
 * its subjects, so that the shared weights do not learn that every sentence about money is good.
 */
function extractTrainingFeatures(
  { corpus, text }: GradedText,
  wordVectors: WordVectors,
): FeatureVector {
  const cleanText = editSentence(text);
  const cleanTokens = tagTokens(cleanText);
  const builder = new FeatureVectorBuilder();
  builder.addFeature(`bias ${corpus}`, 1);
  builder.addDenseFeatures(`meaning ${corpus}`, embedTokens(cleanTokens, wordVectors), 1.5);
  return extractQualityFeatures({ text, cleanText, cleanTokens }, wordVectors, builder);
}

const { values } = parseArgs({ options: { data: { type: 'string', default: 'data' } } });
const wordVectors = await loadCentredWordVectors();
const examples = readGradedTexts(values.data).flatMap((gradedText) => {
  const features = extractTrainingFeatures(gradedText, wordVectors);
  const totalCost = gradedText.corpus === 'talks' ? TALK_COST : DEFAULT_COST;
  // A fractional target is a positive and a negative example that share the cost.
  return [
    { features, isPositive: true, cost: totalCost * gradedText.target },
    { features, isPositive: false, cost: totalCost * (1 - gradedText.target) },
  ].filter(({ cost }) => cost > 0);
});
const parameters = new Map([['quality', trainLogisticRegression(examples)]]);
await saveWeights({ trainedWords: [], parameters }, QUALITY_WEIGHTS_URL);
