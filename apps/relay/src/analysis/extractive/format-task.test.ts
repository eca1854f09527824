import { expect, test } from 'vitest';

import { parseCommitments } from '../insights/parse-commitments';
import { formatTask } from './format-task';

function listTasks(sentence: string) {
  return parseCommitments(sentence).map(formatTask);
}

test.each([
  ['the request around it', 'Dana, could you send the deck, please?', 'Send the deck.'],
  ['an acknowledgement', "Wonderful, I'll send you the contract.", 'Send the contract.'],
  [
    'a sentence that a comma joined to it',
    "I'll order the new badges, does the reader still work?",
    'Order the new badges.',
  ],
  [
    'a long reason',
    "I'll put up the new rota so that everybody has plenty of notice and we don't get the same complaints again.",
    'Put up the new rota.',
  ],
])('a task omits %s', (_name, sentence, expected) => {
  expect(listTasks(sentence)).toEqual([expected]);
});

test.each([
  ['its condition', "If the parts are late, I'll call the supplier about a refund."],
  ['a negation before it', "I don't think I can finish the budget for the board."],
])('a task keeps %s', (_name, sentence) => {
  expect(listTasks(sentence)).toEqual([sentence]);
});

test("one speaker's two commitments are two tasks", () => {
  expect(listTasks("I'll send the invite, and then I'll draft the estimate.")).toEqual([
    'Send the invite.',
    'Draft the estimate.',
  ]);
});
