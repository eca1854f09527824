import { expect, test, vi } from 'vitest';

import { answerScripted } from '../../../../dev/scripted/scripted-answers';
import { addTranscript, askQuestion } from '../../../../test/support/ask-library';
import { createInsight } from '../../../../test/support/create-insight';
import { startTestServices } from '../../../../test/support/test-services';
import { deleteConversation } from '../conversations/delete-conversation';
import { answerQuestion, saveQuestion } from './answer-question';

const QUESTION = 'When is the launch?';

async function startWithLaunchTranscript(agent = {}) {
  const services = await startTestServices({ agent });
  const transcript = await addTranscript(services, ['Hello.', 'The launch is in May.'], {
    title: 'Planning',
  });
  return { services, ...transcript, listTurns: () => services.stores.chat.listTurns(null, 10) };
}

test('a citation leads to the segment', async () => {
  const { services, id, segments } = await startWithLaunchTranscript();

  const { answer } = await askQuestion(services, QUESTION);

  expect(answer.citations).toEqual([
    { conversationId: id, title: 'Planning', segment: { id: segments[1].id, startMs: 5_000 } },
  ]);
});

test('the chat is kept across a relaunch', async () => {
  const { services } = await startWithLaunchTranscript();
  const turn = await askQuestion(services, QUESTION);
  await services.close();

  const { stores } = await startTestServices({ device: services.device });

  expect(await stores.chat.listTurns(null, 10)).toEqual([turn]);
});

test('a segment that was not sent cannot be cited', async () => {
  const { services } = await startWithLaunchTranscript({
    answerQuestion: async () => ({
      answer: 'May.',
      citedConversationIds: [unsent.id],
      citedSegmentIds: [unsent.segments[0].id],
    }),
  });
  const unsent = await addTranscript(services, ['Walnuts.']);

  expect((await askQuestion(services, QUESTION)).answer.citations).toEqual([]);
});

test('a question that is limited to a conversation cites no other', async () => {
  const { services, id } = await startWithLaunchTranscript();
  await addTranscript(services, ['The launch is in June.']);

  expect((await askQuestion(services, QUESTION, id)).answer.citations).toMatchObject([
    { conversationId: id },
  ]);
});

test('a question asked offline is kept', async () => {
  const { services } = await startWithLaunchTranscript();
  services.device.network.setOnline(false);

  expect(await askQuestion(services, QUESTION)).toMatchObject({
    question: { text: QUESTION },
    answer: null,
    errorCode: 'offline',
  });
});

test('answering again replaces the answer', async () => {
  const { services, listTurns } = await startWithLaunchTranscript();
  const { question } = await askQuestion(services, QUESTION);
  await addTranscript(services, ['The launch is in June.']);

  await answerQuestion(services, question);

  expect(await listTurns()).toMatchObject([{ answer: { text: expect.stringContaining('June') } }]);
});

test('an aborted answer is not saved', async () => {
  const { services, listTurns } = await startWithLaunchTranscript();
  const controller = new AbortController();
  const question = await saveQuestion(services, QUESTION, null);

  await answerQuestion(services, question, {
    signal: controller.signal,
    onText: () => controller.abort(),
  });

  expect(await listTurns()).toMatchObject([{ answer: null, errorCode: 'aborted' }]);
});

test('deleting a conversation deletes only the turns that cite it', async () => {
  const { services, id, listTurns } = await startWithLaunchTranscript();
  await addTranscript(services, ['Buy walnuts.']);
  await askQuestion(services, QUESTION);
  const otherTurn = await askQuestion(services, 'Who wants walnuts?');

  await deleteConversation(services, id);

  expect(await listTurns()).toEqual([otherTurn]);
});

test('an answer is dropped if its conversation was deleted meanwhile', async () => {
  const { services, id } = await startWithLaunchTranscript({
    async answerQuestion(request) {
      await deleteConversation(services, id);
      return answerScripted(request);
    },
  });

  expect((await askQuestion(services, QUESTION)).answer).toBeNull();
});

test('both decisions of one segment are sent', async () => {
  const sentences = ['We launch in May.', 'We drop the free plan.'];
  const services = await startTestServices();
  const answerSpy = vi.spyOn(services.agent, 'answerQuestion');
  const { id: conversationId, segments } = await addTranscript(services, [sentences.join(' ')]);
  for (const evidence of sentences) {
    const source = { conversationId, segmentId: segments[0].id, evidence };
    await services.stores.insights.insertInsight(
      createInsight({ ...source, id: crypto.randomUUID(), kind: 'decision' }),
    );
  }

  await askQuestion(services, 'What did we decide today?');

  expect(answerSpy.mock.lastCall[0].segments).toMatchObject([{ text: sentences.join(' ') }]);
});
