import { expect, test, vi } from 'vitest';

import { transcribeScripted } from '../../../../dev/scripted/scripted-transcription';
import {
  importSilentWav,
  startTestServices,
  waitForProcessing,
} from '../../../../test/support/test-services';
import { askQuestion } from '../../../../test/support/ask-library';
import { createGeneratedBrief } from '../../../../test/support/prep/brief-fixtures';
import { addTask } from '../../../../test/support/task-fixtures';
import { AppError } from '../errors/app-error';
import { quoteSegment } from '../insights/quote-segment';
import { cancelRetranscription, retranscribeConversation } from './retranscribe-conversation';
import { renameSpeaker } from './speakers';

/** The first transcript has six segments of one second. These have other boundaries and labels. */
const NEW_SEGMENTS = [
  { startMs: 0, endMs: 4000, speaker: 'Speaker 2', text: 'First part.' },
  { startMs: 4000, endMs: 5000, speaker: 'Speaker 1', text: 'Second part.' },
  { startMs: 5000, endMs: 5300, speaker: 'Speaker 2', text: 'Third part.' },
  { startMs: 5300, endMs: 6000, speaker: 'Speaker 2', text: 'Fourth part.' },
];

async function createTranscribedConversation() {
  const transcribeAudio = vi.fn(transcribeScripted);
  const services = await startTestServices({ agent: { transcribeAudio } });
  const { id } = await waitForProcessing(services, await importSilentWav(services, 6));
  transcribeAudio.mockResolvedValue({ language: 'en', durationMs: 6000, segments: NEW_SEGMENTS });
  const listSegments = () => services.stores.segments.listSegments(id);
  async function rerunTranscription() {
    await retranscribeConversation(services, id, null);
    return waitForProcessing(services, id);
  }
  return { services, id, transcribeAudio, listSegments, rerunTranscription };
}

test('the new transcript replaces the old one', async () => {
  const { listSegments, rerunTranscription } = await createTranscribedConversation();

  expect((await rerunTranscription()).status).toBe('ready');
  expect(await listSegments()).toMatchObject(NEW_SEGMENTS);
});

test('every task keeps its moment', async () => {
  const { services, listSegments, rerunTranscription } = await createTranscribedConversation();
  const savedTasks = await Promise.all(
    (await listSegments()).map(({ id }) => addTask(services, {}, { segmentId: id })),
  );

  await rerunTranscription();

  const segmentIds = (await listSegments()).map((segment) => segment.id);
  const tasks = await Promise.all(savedTasks.map(({ id }) => services.stores.tasks.getTask(id)));
  expect(tasks.map((task) => segmentIds.indexOf(task.segmentId))).toEqual([0, 0, 0, 0, 1, 3]);
});

test('a quote keeps its moment', async () => {
  const { services, id, listSegments, rerunTranscription } = await createTranscribedConversation();
  await quoteSegment(services, (await listSegments())[2].id);

  await rerunTranscription();

  expect(await services.stores.insights.listInsights(id)).toMatchObject([
    { kind: 'quote', startMs: 0 },
  ]);
});

test("an answer's citation keeps its moment", async () => {
  const { services, rerunTranscription } = await createTranscribedConversation();
  await askQuestion(services, 'Who sends the pricing sheet?');

  await rerunTranscription();

  const [{ answer }] = await services.stores.chat.listTurns(null, 1);
  expect(answer.citations).toMatchObject([{ segment: { startMs: 0 } }]);
});

test('a brief cites only segments of the new transcript', async () => {
  const { services, id, listSegments, rerunTranscription } = await createTranscribedConversation();
  const { brief } = await createGeneratedBrief(services, { linkedConversationIds: [id] });

  await rerunTranscription();

  const versions = await services.stores.briefVersions.listVersions(brief.id);
  const citedIds = JSON.stringify(versions).match(/(?<="segmentId":")[\w-]+/g);
  const [firstSegment, secondSegment] = await listSegments();
  expect(new Set(citedIds)).toEqual(new Set([firstSegment.id, secondSegment.id]));
});

test('a name follows its voice to another label', async () => {
  const { services, id, listSegments, rerunTranscription } = await createTranscribedConversation();
  await renameSpeaker(services, id, 'Speaker 2', 'Ines');

  await rerunTranscription();

  expect((await listSegments()).map((segment) => segment.speaker)).toEqual([
    'Speaker 2',
    'Ines',
    'Speaker 2',
    'Speaker 2',
  ]);
});

test.each([
  ['internal_error', () => Promise.reject(new AppError('internal_error', 'test error'))],
  ['empty_transcript', async () => ({ language: 'und', durationMs: 6000, segments: [] })],
])('after %s, the old transcript is unchanged', async (errorCode, transcribe) => {
  const { transcribeAudio, listSegments, rerunTranscription } =
    await createTranscribedConversation();
  const oldSegments = await listSegments();
  transcribeAudio.mockImplementation(transcribe);

  expect(await rerunTranscription()).toMatchObject({ status: 'failed', errorCode });
  expect(await listSegments()).toEqual(oldSegments);
});

test('cancelling makes the conversation ready again', async () => {
  const { services, id, rerunTranscription } = await createTranscribedConversation();
  services.device.network.setOnline(false);
  await rerunTranscription();

  await cancelRetranscription(services, id);

  expect(await waitForProcessing(services, id)).toMatchObject({
    status: 'ready',
    isTranscribed: true,
  });
});

test('cancelling after a chunk restores the language and model of the old transcript', async () => {
  const { services, id, transcribeAudio, rerunTranscription } =
    await createTranscribedConversation();
  const health = await services.agent.getHealth();
  services.agent.getHealth = async () => ({
    ...health,
    limits: { ...health.limits, maxChunkSeconds: 4 },
  });
  transcribeAudio
    .mockResolvedValueOnce({ language: 'de', model: 'other', durationMs: 3500, segments: [] })
    .mockRejectedValueOnce(new AppError('timeout', 'test error'));
  await rerunTranscription();

  await cancelRetranscription(services, id);

  expect(await waitForProcessing(services, id)).toMatchObject({
    language: 'en',
    speechModel: 'scripted',
  });
});

test('cancelling just after the last response keeps the old transcript', async () => {
  const { services, id, listSegments, rerunTranscription } = await createTranscribedConversation();
  const oldSegments = await listSegments();
  services.stores.meetings.listSpeakerTurns = async () => {
    await cancelRetranscription(services, id);
    return [];
  };

  await rerunTranscription();

  expect(await listSegments()).toEqual(oldSegments);
});
