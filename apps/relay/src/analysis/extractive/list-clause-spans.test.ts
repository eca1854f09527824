import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { listClauseSpans } from './list-clause-spans';

test('lists each run of clauses', () => {
  expect(listClauseSpans('Sales fell, so we cut prices.')).toEqual([
    'Sales fell',
    'Sales fell, so we cut prices.',
    'we cut prices.',
  ]);
});

test('lists the statement that a frame asserts', () => {
  expect(listClauseSpans('Research has shown that sleep helps.')).toContain('sleep helps.');
});

test.each([
  ['a condition', 'If the loan fails, we close the shop.'],
  ['a phrase', 'Without the grant, we close the shop.'],
  ['a time', 'Once the lease ends, we sell up and we close the shop.'],
  ['a doubt', 'I doubt sales fall and we close the shop.'],
  ['an accusation', 'Their accusation is that we close the shop.'],
  ['an aim', 'We need to show that we close the shop.'],
  ['a report', 'The rumour says rents will double, and we close the shop.'],
  ["someone else's belief", 'People think rents will double, so we close the shop.'],
  ['a myth', 'The myth is that we close the shop.'],
  ['a denial', "That doesn't show that we close the shop."],
  ['an option', 'One option is that we close the shop.'],
])('does not separate a clause from %s that precedes it', (_name, sentence) => {
  expect(listClauseSpans(sentence)).not.toContain('we close the shop.');
});

test.each([
  ['a restriction', 'We will renew, but only at the old price.', 'We will renew'],
  ['a condition', 'We will renew... if the price drops.', 'We will renew'],
  ['a correction', 'The fee is 50; sorry, 15.', 'The fee is 50'],
  ['a denied reason', 'We did not leave because it rained.', 'We did not leave'],
])('does not separate a clause from %s that follows it', (_name, sentence, clause) => {
  expect(listClauseSpans(sentence)).not.toContain(clause);
});

test.each([
  ['a list of nouns', 'The gap between the plan and the budget is large.'],
  ['an estimate', 'I think the budget is $40,000.'],
])('does not split %s', (_name, sentence) => {
  expect(listClauseSpans(sentence)).toEqual([sentence]);
});

test('every span is a substring of the sentence', () => {
  const word = fc.constantFrom('we', 'sold', 'it,', 'and', 'but', '-', 'is', 'that', 'if', 'only');
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 40 }), (words) => {
      const sentence = words.join(' ');
      for (const span of listClauseSpans(sentence)) expect(sentence).toContain(span);
    }),
    { seed: 1 },
  );
});
