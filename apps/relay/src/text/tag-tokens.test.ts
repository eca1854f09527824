import { expect, test } from 'vitest';

import { isContentToken, tagTokens } from './tag-tokens';

test('expands contractions in the normal form', () => {
  expect(tagTokens("I'll go").map((token) => token.normal)).toEqual(['i', 'will', 'go']);
});

test('content tokens carry lemmas', () => {
  const tokens = tagTokens('We moved the invoices.').filter(isContentToken);
  expect(tokens.map((token) => token.lemma)).toEqual(['move', 'invoice']);
});

test('accepts words that name Object properties', () => {
  const tokens = tagTokens('the constructor and constructors');
  expect(tokens.map((token) => token.lemma)).toEqual(['the', 'constructor', 'and', 'constructor']);
});
