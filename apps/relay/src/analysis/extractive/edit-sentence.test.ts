import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { editSentence } from './edit-sentence';

test.each([
  ['an introduction', 'Hi, my name is Ana Ruiz and I need a new card.', 'I need a new card.'],
  ['an acknowledgement', 'Understood, the fee is waived.', 'The fee is waived.'],
  ['a farewell', "The fee is waived, that's all, see you next week.", 'The fee is waived.'],
  ['a connective', 'For example, bees prefer clover.', 'Bees prefer clover.'],
  ['a framing clause', 'So the takeaway here is that sleep helps.', 'Sleep helps.'],
  [
    'weak adverbs',
    'The pump is kind of broken and actually leaks.',
    'The pump is broken and leaks.',
  ],
  ['a false start', "We we're closing the, all the shops.", "We're closing all the shops."],
])('removes %s', (_name, text, expected) => {
  expect(editSentence(text)).toBe(expected);
});

test.each([
  'Thanks to the grant, we can hire.',
  'Good sleep, not extra study, improves recall.',
  'Morning, afternoon and evening shifts get a bonus.',
  'The annual plan, agreed.',
  'After all the tests pass, we ship.',
  'Because of the rain we cancelled.',
  'The last thing we want is that customers leave.',
  'This kind of error is rare.',
  'Thank you for calling.',
])('keeps "%s"', (text) => {
  expect(editSentence(text)).toBe(text);
});

test('never removes a negation', () => {
  const words = fc.array(
    fc.constantFrom(...'so okay, thanks actually the point is that we will pay then'.split(' ')),
  );
  fc.assert(
    fc.property(words, words, (before, after) => {
      expect(editSentence([...before, 'not', ...after].join(' '))).toMatch(/\bnot\b/i);
    }),
    { seed: 1, numRuns: 500 },
  );
});
