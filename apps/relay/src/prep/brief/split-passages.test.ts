import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_EVIDENCE_LENGTH } from './evidence';
import { splitPassages } from './split-passages';

const listPassages = (text: string) => [...splitPassages({ name: 'notes.txt', text })];

test('joins a sentence that is wrapped across lines', () => {
  expect(listPassages('The renewal price\n  is fixed for a year.')).toMatchObject([
    { text: 'The renewal price is fixed for a year.' },
  ]);
});

test('keeps a sentence with the one that its pronoun refers to', () => {
  expect(listPassages('The audit is in April. It takes two weeks.')).toHaveLength(1);
});

test('gives a passage the heading above it', () => {
  expect(listPassages('2. Pricing\nSeats cost $380 each.')).toMatchObject([{ heading: 'Pricing' }]);
});

test('keeps a file of short lines as list items', () => {
  expect(listPassages('Agree the budget\nPick a date')).toHaveLength(2);
});

test('keeps the short items of a numbered list that follows a sentence', () => {
  expect(listPassages('We meet on Monday.\n1. Agree the budget\n2. Pick a date')).toMatchObject([
    { text: 'We meet on Monday.' },
    { text: 'Agree the budget' },
    { text: 'Pick a date' },
  ]);
});

test('reads a numbered line as a heading if the list below it starts again at 1', () => {
  expect(listPassages('2. Pricing\n1. Seats cost $380 each.')).toMatchObject([
    { heading: 'Pricing' },
  ]);
});

test('numbers the pages of a PDF', () => {
  expect(listPassages('\fSeats cost $380 each.\f')).toMatchObject([{ source: { pageNumber: 2 } }]);
});

test('splits unpunctuated text within the length limit, and loses no word', () => {
  const words = fc.array(fc.stringMatching(/^[a-z]{1,12}$/), {
    minLength: 6,
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(words, (wordList) => {
      const texts = listPassages(wordList.join(' ')).map(({ text }) => text);
      expect(texts.filter((text) => text.length <= MAX_EVIDENCE_LENGTH).join(' ')).toBe(
        wordList.join(' '),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});
