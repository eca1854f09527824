import { expect, test } from 'vitest';

import { cleanSentence, removeFillers } from './remove-fillers';

test.each([
  ['hesitations', 'Um, we need, uh, two more.', 'we need two more.'],
  ['repetitions', 'We should we should ask the the client.', 'We should ask the client.'],
  ['false starts', 'It needs a lot - a lot more w work.', 'It needs a lot more work.'],
  ['an unpunctuated "you know"', 'It was you know too late.', 'It was too late.'],
  ['parenthetical fillers', 'It was, you know, late, right?', 'It was late.'],
  ['a filler between clauses', 'It rained, right, we left.', 'It rained, we left.'],
])('removeFillers removes %s', (_name, text, expected) => {
  expect(removeFillers(text)).toBe(expected);
});

test.each([
  'The ER needs a 5 mm tube.',
  'It opened in twenty twenty.',
  'Do you know what I like?',
  "I'll let you know tomorrow.",
  'Take vitamin d daily.',
  'It ships on Monday, I mean, Tuesday.',
  'The theme is an umbrella.',
  'If you buy paint, paint the door.',
])('removeFillers keeps "%s"', (text) => {
  expect(removeFillers(text)).toBe(text);
});

test('cleanSentence removes opening discourse markers and adds a full stop', () => {
  expect(cleanSentence("okay, so um we're gonna ship it")).toBe("We're going to ship it.");
});

test.each(['So far it works.', 'Right now it works.', 'No changes are needed.', 'iPhones sell.'])(
  'cleanSentence keeps "%s"',
  (text) => {
    expect(cleanSentence(text)).toBe(text);
  },
);
