import { extractTopicWords } from '@saidso/contracts/question-terms';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseQuestion } from './parse-question';

/** The date is a Wednesday. */
const CONTEXT = {
  currentDate: '2030-03-06',
  titles: ['Launch', 'Roadmap review'],
  names: ['Will', 'Dana Ito', 'Speaker 1', 'Me'],
};

test.each([
  ['What did we decide yesterday?', '2030-03-05', '2030-03-05'],
  ['What did we discuss this morning?', '2030-03-06', '2030-03-06'],
  ['What did we discuss last week?', '2030-02-25', '2030-03-03'],
  ['Summarise my week', '2030-03-04', '2030-03-10'],
  ['What did we discuss last month?', '2030-02-01', '2030-02-28'],
  ['What was said in the past three days?', '2030-03-03', '2030-03-06'],
  ['What was said in the last nine days?', '2030-02-25', '2030-03-06'],
  ['What was said in last 3 days?', '2030-03-03', '2030-03-06'],
  ['What did we decide from February 4 to February 8?', '2030-02-04', '2030-02-08'],
  ['What did we decide from Friday to Monday?', '2030-03-01', '2030-03-04'],
  ['What did we decide since Monday?', '2030-03-04', '2030-03-06'],
  ['What did we decide since last week?', '2030-02-25', '2030-03-06'],
  ['What did we talk about on Friday?', '2030-03-01', '2030-03-01'],
  ['What did we agree two weeks ago?', '2030-02-18', '2030-02-24'],
  ['What did we agree in April?', '2029-04-01', '2029-04-30'],
  ['What is due on Monday?', '2030-03-11', '2030-03-11'],
  ['What is due next week?', '2030-03-11', '2030-03-17'],
])('"%s" covers %s to %s', (question, firstDate, lastDate) => {
  expect(parseQuestion(question, [], CONTEXT).period).toMatchObject({ firstDate, lastDate });
});

test.each([
  'What were sales last month?',
  'What did we decide about March 14?',
  'What did we agree for next week?',
  'Who said the launch is on March 14?',
  'What did we say about the 3 pm slot?',
])('the date in "%s" is its subject', (question) => {
  expect(parseQuestion(question, [], CONTEXT).period).toBeNull();
});

test.each([
  ['What was decided in “Roadmap review”?', 'roadmap review'],
  ['Summarise the roadmap review', 'roadmap review'],
  ['What did we decide about the launch?', null],
  ['What is the date of the launch?', null],
])('"%s" is limited to the title %s', (question, title) => {
  expect(parseQuestion(question, [], CONTEXT).title).toBe(title);
});

test.each([
  ['Will we ship?', []],
  ['Tell me about the launch', []],
  ['What did Will say?', ['Will']],
  ["What are Dana's tasks?", ['Dana Ito']],
  ['What did Speaker 2 say?', []],
])('"%s" names %j', (question, names) => {
  expect(parseQuestion(question, [], CONTEXT).names).toEqual(names);
});

test.each([
  ['Why?', ['launch']],
  ['Who tests it?', ['tests', 'launch']],
  ['And yesterday?', ['launch']],
  ['What about pricing?', ['pricing']],
  ['Who covers support?', ['covers', 'support']],
])('after a question about the launch, "%s" is about %j', (question, topicWords) => {
  const { text } = parseQuestion(question, ['What did we decide about the launch?'], CONTEXT);

  expect(extractTopicWords(text)).toEqual(topicWords);
});

test('a period never ends before it starts', () => {
  const word = fc.oneof(
    fc.string(),
    fc.nat().map(String),
    fc.constantFrom(
      'said',
      'due',
      'the',
      'last',
      'next',
      'week',
      'years',
      'days',
      'ago',
      'since',
      'to',
      'in',
      'March',
      'Friday',
    ),
  );

  fc.assert(
    fc.property(fc.array(word), (words) => {
      const { period } = parseQuestion(words.join(' '), [], CONTEXT);
      expect(period === null || period.firstDate <= period.lastDate).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
