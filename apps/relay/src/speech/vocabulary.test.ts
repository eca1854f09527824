import { expect, test } from 'vitest';

import { applyVocabularySpelling } from './vocabulary';

test.each([
  ['case', 'Harper Valley', 'This is harper valley, right?', 'This is Harper Valley, right?'],
  ['diacritics', 'Zoë', "Zoe's notes are for Zoe.", "Zoë's notes are for Zoë."],
  ['punctuation', 'Jean-Luc', 'Ask Jean Luc.', 'Ask Jean-Luc.'],
])('applies the %s of a term', (_property, term, text, expected) => {
  expect(applyVocabularySpelling(text, [term])).toBe(expected);
});

test.each([
  ['part of a longer word', 'Harper', 'The image is sharper.'],
  ['a short ordinary word', 'Will', 'We will see.'],
  ['words of two sentences', 'Harper Valley', 'I met Harper. Valley roads were closed.'],
  ['a term without its symbols', 'C++', 'Plan c is fine.'],
])('leaves %s unchanged', (_description, term, text) => {
  expect(applyVocabularySpelling(text, [term])).toBe(text);
});
