import { expect, test } from 'vitest';

import { listStatements } from './list-statements';

function listTexts(sentence: string) {
  return listStatements(sentence).map(({ text }) => text);
}

test.each([
  'The boiler failed because its valve was stuck.',
  'This quarter the supplier raised its prices twice.',
  'We know that shorter surveys get more replies.',
])('"%s" is readable alone', (text) => {
  expect(listTexts(text)).toContain(text);
});

test.each([
  ['a pronoun without an antecedent', 'They also kept beeping during the night shift.'],
  ['a demonstrative in the subject', 'The scope of this is wider than the contract.'],
  ['a fragment', 'Usually the evening dose, because I fall asleep.'],
  ['a question without its mark', 'Does the scheduler work with our badge readers.'],
  ['a false start', 'We should put the we should keep the logo on the case.'],
  ['a word fragment', 'Any extra features should be m hidden under the cover.'],
  ['a courtesy', 'Thank you so much for calling Northside Dental.'],
])('%s is not readable alone', (_name, text) => {
  expect(listTexts(text)).toEqual([]);
});

test('a readable clause of an unreadable sentence is a statement', () => {
  expect(listTexts('They tried that one, and the supplier doubled its prices.')).toEqual([
    'The supplier doubled its prices.',
  ]);
});
