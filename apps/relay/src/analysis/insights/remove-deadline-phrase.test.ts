import { expect, test } from 'vitest';

import { removeDeadlinePhrase } from './remove-deadline-phrase';
import { resolveDeadline } from './resolve-deadline';

const CONTEXT = { recordingDate: '2027-03-03' };

function removeOwnDeadline(text: string) {
  return removeDeadlinePhrase({ text, deadline: resolveDeadline(text, CONTEXT) }, CONTEXT);
}

test.each([
  ['Send the budget by next Friday at the latest.', 'Send the budget.'],
  ['Call the agency tomorrow morning and ask for a quote.', 'Call the agency and ask for a quote.'],
  ['Update the handbook by the end of the month.', 'Update the handbook.'],
  ['Dana will send the budget on Monday.', 'Dana will send the budget.'],
  ['Send the budget by 3 pm tomorrow.', 'Send the budget by 3 pm.'],
])('"%s" becomes "%s"', (text, expected) => {
  expect(removeOwnDeadline(text)).toBe(expected);
});

test.each([
  'Book a room for Friday.',
  'Move the review to Monday.',
  "Print it before Monday's meeting.",
  'Cancel all Friday deliveries.',
  'Tell the staff that the office closes tomorrow.',
  'Check whether they can ship by Friday.',
  'The report is due on Friday.',
])('"%s" needs its date', (text) => {
  expect(removeOwnDeadline(text)).toBe(text);
});

test('keeps a date that differs from the deadline', () => {
  const insight = { text: 'Call the agency on Friday.', deadline: '2027-03-04' };
  expect(removeDeadlinePhrase(insight, CONTEXT)).toBe(insight.text);
});
