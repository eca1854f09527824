import { expect, test } from 'vitest';

import { countSubjectMentions } from './subject-mentions';
import { tagSentence } from './tagged-sentence';

function getLastSubjects(texts: string[]) {
  const sentences = texts.map((text) => tagSentence({ speaker: null, text }));
  return countSubjectMentions(sentences).at(-1)?.subjects;
}

test('a noun repeated within a sentence is one subject', () => {
  expect(getLastSubjects(['A budget is a budget.'])).toEqual([{ earlierCount: 0, recentCount: 0 }]);
});

test('a plural counts as a mention of its singular', () => {
  expect(getLastSubjects(['We have the budgets.', 'We cut the budget.'])).toEqual([
    { earlierCount: 1, recentCount: 1 },
  ]);
});

test('a mention 31 sentences earlier is not recent', () => {
  const replies = Array.from({ length: 30 }, () => 'Yeah.');
  expect(getLastSubjects(['We have a budget.', ...replies, 'We cut the budget.'])).toEqual([
    { earlierCount: 1, recentCount: 0 },
  ]);
});
