import { expect, test } from 'vitest';

import { createAnalyseRequest } from '../../../../../test/support/analyse-request';
import { getSharedWordVectors } from '../../engines/glove/shared-word-vectors';
import { editSentences } from './edited-sentence';
import { listSentences } from './transcript-sentences';

const wordVectors = await getSharedWordVectors();

function editLines(lines: string[]) {
  return editSentences(listSentences(createAnalyseRequest(lines).segments), wordVectors);
}

function listReadableTexts(lines: string[]) {
  return editLines(lines)
    .filter(({ quality }) => quality > 0)
    .map(({ cleanText }) => cleanText);
}

test.each([
  'The boiler failed because its valve was stuck.',
  'This quarter the supplier raised its prices twice.',
  'We know that shorter surveys get more replies.',
])('"%s" is readable alone', (text) => {
  expect(listReadableTexts([text])).toEqual([text]);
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
  expect(listReadableTexts([text])).toEqual([]);
});

test.each([
  ['a reference to a slide', 'You can see the suppliers on the next slide.'],
  ['an announcement', "Today I'm going to talk about our suppliers."],
  ['a vague remark', 'I guess the supplier stuff is maybe a problem or something.'],
  ['small talk', "I'm going to get a sandwich after the call."],
])('a finding has at least twice the quality of %s', (_name, text) => {
  const [finding, other] = editLines(['Late deliveries doubled after we changed suppliers.', text]);
  expect(finding?.quality).toBeGreaterThan(2 * (other?.quality ?? 1));
});

test('a figure is joined to the question that it answers', () => {
  expect(listReadableTexts(['Ana: What is the deposit?', 'Ben: Ninety dollars.'])).toEqual([
    'What is the deposit? $90.',
  ]);
});
