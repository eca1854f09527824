import { expect, test } from 'vitest';

import { editSentences } from './edited-sentence';
import { joinAnswer } from './join-answer';

function joinTexts(...texts: string[]) {
  const [question, answer] = editSentences(texts.map((text) => ({ speaker: null, text })));
  return joinAnswer(question, answer);
}

test('a value and the question that names it become a statement', () => {
  expect(joinTexts('What is the deposit?', 'Ninety dollars.')).toBe('The deposit is $90.');
});

test('any other figure follows its question', () => {
  expect(joinTexts('How many seats do you need?', 'About forty.')).toBe(
    'How many seats do you need? About 40.',
  );
});

test('a question about "your" value stays a question', () => {
  expect(joinTexts('What is your budget?', 'Ninety dollars.')).toBe('What is your budget? $90.');
});

test('a question without a subject matter explains no figure', () => {
  expect(joinTexts('How much was it?', 'Ninety dollars.')).toBeUndefined();
});

test('a complete answer needs no question', () => {
  expect(
    joinTexts('What is the deposit?', 'The landlord wants ninety dollars in cash.'),
  ).toBeUndefined();
});
