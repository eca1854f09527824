import { expect, test } from 'vitest';

import { analyseScripted } from '../../../../dev/scripted/scripted-analysis';
import {
  importSilentWav,
  startTestServices,
  waitForProcessing,
} from '../../../../test/support/test-services';
import { addTask } from '../../../../test/support/task-fixtures';
import { getNotes } from '../notes/notes';
import { SpeakerRenaming } from './speaker-renaming';
import { computeSpeakingTimes, renameSpeaker } from './speakers';

async function analyseWithLabels(request) {
  const analysis = await analyseScripted(request);
  const text = 'Speaker 1 sends the deck.';
  const insights = [{ ...analysis.insights[0], text, owner: 'Speaker 1' }];
  return { ...analysis, summary: text, keyPoints: [text], styledNotes: `**${text}**`, insights };
}

async function createConversation() {
  const services = await startTestServices({ agent: { analyseTranscript: analyseWithLabels } });
  const { id } = await waitForProcessing(services, await importSilentWav(services, 6));
  return { services, id, listSegments: () => services.stores.segments.listSegments(id) };
}

test('a new name replaces the label in the transcript, notes, insights and tasks', async () => {
  const { services, id, listSegments } = await createConversation();
  await addTask(
    services,
    { title: 'Remind Speaker 1', owner: 'Speaker 1' },
    { conversationId: id },
  );
  async function readShownText() {
    const { summary, keyPoints, styledNotes } = await waitForProcessing(services, id);
    const insights = await services.stores.insights.listInsights(id);
    const tasks = await services.stores.tasks.listConversationTasks(id);
    return JSON.stringify([summary, keyPoints, styledNotes, insights, tasks, await listSegments()]);
  }
  const expectedText = (await readShownText()).replaceAll('Speaker 1', 'Inès');

  await renameSpeaker(services, id, 'Speaker 1', 'Inès');

  expect(await readShownText()).toBe(expectedText);
});

test('the owner filter finds a task by the new name', async () => {
  const { services, id } = await createConversation();
  const task = await addTask(services, { owner: 'Speaker 1' }, { conversationId: id });

  await renameSpeaker(services, id, 'Speaker 1', 'Inès');

  expect(await services.stores.tasks.listTasks({ owner: 'Inès' }, 9)).toMatchObject([
    { id: task.id },
  ]);
});

test('renaming does not make the notes stale', async () => {
  const { services, id } = await createConversation();

  await renameSpeaker(services, id, 'Speaker 1', 'Ines');

  const insights = await services.stores.insights.listInsights(id);
  expect(getNotes(await waitForProcessing(services, id), insights).isStale).toBe(false);
});

test('a later chunk gets the latest name', async () => {
  const { services, id, listSegments } = await createConversation();
  const [segment] = await listSegments();
  await renameSpeaker(services, id, 'Speaker 1', 'Inse');
  await renameSpeaker(services, id, 'Inse', 'Ines');

  await services.stores.segments.appendSegments(id, [{ ...segment, id: 'later' }], {
    transcribedMs: 7000,
  });

  expect((await services.stores.segments.getSegment('later')).speaker).toBe('Ines');
});

test('speaking times are summed for each speaker', async () => {
  const { listSegments } = await createConversation();

  expect(computeSpeakingTimes(await listSegments())).toEqual([
    { speaker: 'Speaker 1', durationMs: 4000, fraction: 4 / 6 },
    { speaker: 'Speaker 2', durationMs: 2000, fraction: 2 / 6 },
  ]);
});

test.each([
  ['a longer label', 'Speaker 1', 'Speaker 10 asked Speaker 1.', 'Speaker 10 asked Bo.'],
  ["another speaker's longer name", 'Ann', 'Ann asked Ann Lee.', 'Bo asked Ann Lee.'],
  ['quoted speech', 'Will', 'Will: Will we ship on time?', 'Bo: Will we ship on time?'],
])('renaming leaves %s alone', (_case, oldName, text, expectedText) => {
  const renaming = new SpeakerRenaming(oldName, 'Bo', [
    { speaker: 'Ann Lee', text: 'Will we ship on time?' },
  ]);

  expect(renaming.replaceInText(text)).toBe(expectedText);
});

test('adding a surname does not repeat it where the text already has it', () => {
  const renaming = new SpeakerRenaming('Ann', 'Ann Lee', []);

  expect(renaming.replaceInText('Ann signs as Ann Lee.')).toBe('Ann Lee signs as Ann Lee.');
});
