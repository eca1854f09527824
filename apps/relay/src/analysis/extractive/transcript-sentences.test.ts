import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAnalyseRequest } from '../../../../../test/support/analyse-request';
import { listSentences } from './transcript-sentences';

function listTexts(lines: string[]) {
  return listSentences(createAnalyseRequest(lines).segments).map((sentence) => sentence.text);
}

test('rejoins a sentence that a segment boundary divided', () => {
  expect(listTexts(['Ana: Hello. We decided', 'Ana: to wait. Thanks.'])).toEqual([
    'Hello.',
    'We decided to wait.',
    'Thanks.',
  ]);
});

test('ignores a full stop after a word that cannot end a sentence', () => {
  expect(listTexts(['Ana: Send it by.', 'Ana: Friday.'])).toEqual(['Send it by Friday.']);
});

test("never joins two speakers' words", () => {
  expect(listTexts(['Ana: We decided', 'Ben: to wait.'])).toHaveLength(2);
});

test('divides unpunctuated speech where a clause starts', () => {
  const clause = 'so the supplier told us that the parts are late again';
  expect(listTexts([Array(7).fill(clause).join(' ')])).toEqual(Array(7).fill(clause));
});

test('keeps every word in order', () => {
  const lines = fc
    .array(fc.constantFrom('We', 'so', 'the', 'plan', 'to.', 'go,'), {
      maxLength: 150,
      size: 'max',
    })
    .map((words) => words.join(' '));
  fc.assert(
    fc.property(fc.array(lines), (texts) => {
      expect(listTexts(texts).join(' ').match(/\w+/g)).toEqual(texts.join(' ').match(/\w+/g));
    }),
    { seed: 1 },
  );
});
