import { expect, test } from 'vitest';

import indicesById from './data/recorded-decisions.json' with { type: 'json' };
import { addDecisionLabels } from './decision-labels';

function createMeeting(id: string) {
  const utterance = { speaker: 'A', text: 'Okay.', labels: ['extract'], links: [] };
  return { id, abstract: [], utterances: Array.from({ length: 400 }, () => utterance) };
}

test("adds a model label after the corpus's own labels", () => {
  const [index] = indicesById.ES2002a.stated_decision;
  const { utterances } = addDecisionLabels(createMeeting('ES2002a'));
  expect(utterances[index].labels).toEqual(['extract', 'stated_decision']);
});

test('leaves a meeting without model labels unchanged', () => {
  const meeting = createMeeting('unlisted');
  expect(addDecisionLabels(meeting)).toEqual(meeting);
});
