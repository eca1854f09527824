import { expect, test } from 'vitest';

import { searchTokens } from './beam-search';
import { VocabularyBias } from './vocabulary-bias';

const TOKEN_TEXTS = ['<unk>', '', '</s>', ' harbor', ' harp', 'er', 'ist', ' valley'];

/** `probabilitiesByText` maps the text so far to its next tokens. Any other text ends. */
async function searchText(probabilitiesByText, { vocabulary = [], maxTokenCount = 10 } = {}) {
  let texts = [''];
  async function predictTokens(inputs) {
    texts = inputs.map(({ token, parentRow }) => texts[parentRow] + TOKEN_TEXTS[token]);
    return texts.map((text) =>
      Object.entries(probabilitiesByText[text] ?? { '</s>': 1 }).map(
        ([tokenText, probability]) => ({
          token: TOKEN_TEXTS.indexOf(tokenText),
          logProbability: Math.log(probability),
        }),
      ),
    );
  }
  const bias = new VocabularyBias(vocabulary);
  const result = await searchTokens({
    predictTokens,
    maxTokenCount,
    bias,
    foldedTokenTexts: TOKEN_TEXTS,
  });
  return { ...result, text: result.tokens.map((token) => TOKEN_TEXTS[token]).join('') };
}

test('prefers the most probable sequence to the most probable first token', async () => {
  const model = {
    '': { ' harp': 0.55, ' harbor': 0.45 },
    ' harp': { er: 0.5, ist: 0.5 },
  };

  expect((await searchText(model)).text).toBe(' harbor');
});

test('prefers a plausible vocabulary term', async () => {
  const model = {
    '': { ' harbor': 0.98, ' harp': 0.02 },
    ' harbor': { ' valley': 1 },
    ' harp': { er: 1 },
    ' harper': { ' valley': 1 },
  };

  expect((await searchText(model, { vocabulary: ['Harper Valley'] })).text).toBe(' harper valley');
});

test('gives no bonus to an incomplete vocabulary term', async () => {
  const model = { '': { ' harbor': 0.7, ' harp': 0.3 }, ' harp': { ist: 1 } };

  expect((await searchText(model, { vocabulary: ['Harper'] })).text).toBe(' harbor');
});

test('does not force an implausible vocabulary term', async () => {
  const model = { '': { ' harbor': 0.999, ' harp': 0.001 }, ' harp': { er: 1 } };

  expect((await searchText(model, { vocabulary: ['Harper'] })).text).toBe(' harbor');
});

test('reports a search that reaches the token limit', async () => {
  const model = { '': { ' harp': 1 }, ' harp': { ' harp': 1 } };

  expect((await searchText(model, { maxTokenCount: 2 })).isTruncated).toBe(true);
});
