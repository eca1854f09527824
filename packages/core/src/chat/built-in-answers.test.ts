import { askRequestSchema, NOT_FOUND_ANSWER } from '@saidso/contracts/ask';
import { answerQuestion } from '@saidso/relay/answers/answerer';
import { createExtractiveAnswerer } from '@saidso/relay/answers/extractive/extractive-answerer';
import { expect, test } from 'vitest';

import {
  loadSampleConversation,
  loadSampleLibrary,
} from '../../../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../../../dev/samples/sample-conversations';
import { addDecisions, addTranscript, askQuestion } from '../../../../test/support/ask-library';
import { addTask } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import { listUntrackedFollowUps } from '../tasks/track-follow-ups';
import { suggestQuestions } from './suggest-questions';

const JOB = { signal: new AbortController().signal, emitEvent() {} };
const extractiveAnswerer = createExtractiveAnswerer();

/** The test clock's date is Wednesday 2030-03-06. */
const TASKS = [
  { title: 'Book the venue', owner: 'Dana', deadline: '2030-03-05', status: 'todo' },
  { title: 'Renew the domain', owner: '', deadline: '2030-03-12', status: 'in_progress' },
  { title: 'Print badges', owner: 'Dana', deadline: '2030-03-01', status: 'done' },
];

async function startWithSampleLibrary() {
  const services = await startTestServices({
    agent: {
      answerQuestion: (request) =>
        answerQuestion(extractiveAnswerer, askRequestSchema.parse(request), JOB),
    },
  });
  await loadSampleLibrary(services);
  for (const task of TASKS) await addTask(services, task);
  return services;
}

function listQuotesAndTasks({ answer }) {
  return answer.text.match(/(?<=^[>-] ).*/gm);
}

test('check 8: a changed decision is given with the one that it replaced', async () => {
  const services = await startWithSampleLibrary();

  const { answer } = await askQuestion(services, 'what did we decide about the launch?');

  expect(answer.text).toMatch(/^### Current decision.*March 14.*What it replaced.*February 28/s);
  expect(answer.citations.map(({ title }) => title)).toEqual(['Launch planning', 'Roadmap review']);
});

test.each([
  ['What did we decide yesterday?', ['120 seats']],
  ['What did we decide last week?', ['February 28']],
  ['What did Dana say about the beta?', ['goes smoothly']],
  ['What did Dana say?', ['goes smoothly']],
  ['What did Marcus ask?', ['Frankfurt']],
  ['What will Dana send?', ['pricing sheet']],
  ['What did Priya promise?', ['security questionnaire']],
  ['What did I promise?', ['Renew the domain', 'security questionnaire', 'two hundred customers']],
  ['What was left open in “Launch planning”?', ['covering support']],
  ['How many seats did Northwind take?', ['120 seats']],
  ['What is the launch date?', ['March 14', 'February 28']],
  ['What did we agree with Northwind?', ['120 seats']],
  ['What did we decide in the last meeting?', ['March 14']],
  ['Who is covering support?', ['covering support', 'not sure yet']],
  ['What is overdue?', ['Book the venue (Dana, due yesterday, **overdue**)']],
  ['What does Dana need to do?', ['Book the venue', 'pricing sheet']],
  ['What is due next week?', ['Renew the domain']],
  ["What are Dana's tasks?", ['Book the venue']],
  ['Which tasks are done?', ['Print badges']],
  ['Who is booking the venue?', ['Book the venue (Dana']],
])('"%s" is answered with %j', async (question, expectedTexts) => {
  const turn = await askQuestion(await startWithSampleLibrary(), question);

  expect(listQuotesAndTasks(turn)).toEqual(
    expectedTexts.map((text) => expect.stringContaining(text)),
  );
});

test.each([
  ['What did we decide about the launch?', 'Why?', 'time to test the fix'],
  ['What did Priya promise?', 'What about Tomas?', 'two hundred customers'],
  ['What did we decide today?', 'And yesterday?', '120 seats'],
  ['Is there a pricing sheet?', 'Who will send it?', 'Dana will send'],
])('after "%s", "%s" is answered with "%s"', async (firstQuestion, question, expectedText) => {
  const services = await startWithSampleLibrary();
  await askQuestion(services, firstQuestion);

  expect((await askQuestion(services, question)).answer.text).toContain(expectedText);
});

test.each([
  'Who won the chess final?',
  'What is the catering budget for the launch?',
  'What did we decide in January?',
  'Why?',
  '🚀',
])('"%s" gets the not-found answer', async (question) => {
  const { answer } = await askQuestion(await startWithSampleLibrary(), question);

  expect(answer).toMatchObject({ text: NOT_FOUND_ANSWER, citations: [] });
});

test('suggestions come from the tasks and the latest conversations', async () => {
  const { stores } = await startWithSampleLibrary();

  expect(await suggestQuestions(stores, null, '2030-03-06')).toEqual([
    { kind: 'overdueTasks' },
    { kind: 'decisions', subject: 'Launch planning' },
    { kind: 'openQuestions', subject: 'Northwind renewal call' },
    { kind: 'keyPoints', subject: 'Memory and learning, lecture 4' },
  ]);
});

test("a day with several decisions suggests asking for today's", async () => {
  const services = await startWithSampleLibrary();
  await loadSampleConversation(services, LAUNCH_PLANNING);

  const [suggestion] = await suggestQuestions(services.stores, null, '2030-03-06');

  expect(suggestion).toEqual({ kind: 'decisionsToday' });
});

test('a decision is quoted instead of a longer sentence in its segment', async () => {
  const services = await startWithSampleLibrary();
  const [{ id }] = await services.stores.conversations.listConversations(1);
  const [segment] = await services.stores.segments.listSegments(id);
  const longerSentence = 'I will write the long incident report for the payment team by Monday.';
  await services.stores.segments.updateSegmentText(segment.id, `${segment.text} ${longerSentence}`);

  const turn = await askQuestion(services, 'What did we decide today?');

  expect(listQuotesAndTasks(turn)).toEqual([segment.text]);
});

test('a follow-up whose task is done is no longer owed', async () => {
  const services = await startWithSampleLibrary();
  const [followUp] = await listUntrackedFollowUps(services, null);
  await addTask(services, { status: 'done' }, { insightId: followUp.id });

  const { answer } = await askQuestion(services, 'What does Dana need to do?');

  expect(answer.text).not.toContain('pricing sheet');
});

test('"my day" means today', async () => {
  const { answer } = await askQuestion(await startWithSampleLibrary(), 'Summarize my day');

  expect(new Set(answer.citations.map(({ title }) => title))).toEqual(new Set(['Launch planning']));
});

test('a speaker named Me is addressed as You', async () => {
  const services = await startWithSampleLibrary();
  const [{ id }] = await services.stores.conversations.listConversations(1);
  await services.stores.segments.renameSpeaker(id, 'Speaker 1', 'Me');

  const { answer } = await askQuestion(services, 'What did we decide today?');

  expect(answer.text).toMatch(/^\*\*You\*\* said today/);
});

test.each([
  ['Ines', true],
  ['Me', false],
])(
  "beside a speaker named %s, an unnamed speaker's task may be the user's: %s",
  async (name, isListed) => {
    const services = await startWithSampleLibrary();
    const [{ id }] = await services.stores.conversations.listConversations(1);
    await addTask(services, { title: 'Order lunch', owner: 'Speaker 2' }, { conversationId: id });
    await services.stores.segments.renameSpeaker(id, 'Speaker 1', name);

    const { answer } = await askQuestion(services, 'What do I need to do?');

    expect(answer.text.includes('Order lunch')).toBe(isListed);
  },
);

test.each([
  [20, false],
  [21, true],
])('of %i decisions, 20 are listed, with a notice of more: %s', async (count, hasNotice) => {
  const services = await startWithSampleLibrary();
  const texts = Array.from({ length: count }, (_, index) => `We decided to open store ${index}.`);
  const { id } = await addDecisions(services, texts);

  const turn = await askQuestion(services, 'What did we decide?', id);

  expect(listQuotesAndTasks(turn)).toHaveLength(20);
  expect(turn.answer.text.includes('There are more')).toBe(hasNotice);
});

test('20 decisions in the latest conversation do not hide that earlier ones have more', async () => {
  const services = await startWithSampleLibrary();
  const texts = Array.from({ length: 20 }, (_, index) => `We decided to open store ${index}.`);
  await addDecisions(services, texts);

  const { answer } = await askQuestion(services, 'What did we decide?');

  expect(answer.text).toContain('There are more');
});

test('a decision behind 100 later conversations is listed', async () => {
  const services = await startWithSampleLibrary();
  for (let index = 0; index < 100; index++) await addTranscript(services, ['Good morning.']);

  const { answer } = await askQuestion(services, 'What did we decide?');

  expect(answer.text).toContain('February 28');
});

test('two decisions in one segment are both listed', async () => {
  const services = await startWithSampleLibrary();
  const texts = ['We decided to open the Leeds store.', 'We agreed to hire a designer.'];
  const { id } = await addDecisions(services, [texts.join(' ')]);

  const turn = await askQuestion(services, 'What did we decide?', id);

  expect(listQuotesAndTasks(turn)).toEqual(texts);
});
