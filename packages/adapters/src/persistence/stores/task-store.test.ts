import type { TaskInput } from '@saidso/core/tasks/task-input';
import type { TaskFilter } from '@saidso/core/tasks/task-store';
import { expect, test } from 'vitest';

import {
  addTask,
  importTextAttachment,
  loadFollowUpInsight,
} from '../../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../../test/support/test-services';

async function createStoreWithTasks(inputs: Partial<TaskInput>[]) {
  const services = await startTestServices();
  for (const input of inputs) {
    await addTask(services, input);
    services.device.clock.advanceTime(1);
  }
  const store = services.stores.tasks;
  const listTitles = async (filter: TaskFilter = {}, limit = 10) =>
    (await store.listTasks(filter, limit)).map(({ title }) => title);
  return { store, listTitles };
}

const DATED_TASKS = [
  { title: 'Undated' },
  { title: 'April', deadline: '2030-04-01' },
  { title: 'March', deadline: '2030-03-01' },
];

test('sorts by deadline, with undated tasks last', async () => {
  const { listTitles } = await createStoreWithTasks(DATED_TASKS);

  expect(await listTitles()).toEqual(['March', 'April', 'Undated']);
});

test('applies the limit after sorting', async () => {
  const { listTitles } = await createStoreWithTasks(DATED_TASKS);

  expect(await listTitles({}, 1)).toEqual(['March']);
});

test('lists closed tasks after open ones', async () => {
  const { listTitles } = await createStoreWithTasks([
    { title: 'Closed', deadline: '2030-01-01', status: 'done' },
    { title: 'Open' },
  ]);

  expect(await listTitles()).toEqual(['Open', 'Closed']);
});

test('a task must match every filter', async () => {
  const filter = { status: 'todo', priority: 'high', owner: 'Dana' } as const;
  const { listTitles } = await createStoreWithTasks([
    { ...filter, title: 'Match' },
    { ...filter, status: 'done' },
    { ...filter, priority: 'low' },
    { ...filter, owner: 'Omar' },
  ]);

  expect(await listTitles(filter)).toEqual(['Match']);
});

test.each(['élise roy', ' ÉLISE   ROY ', 'ÉliseRoy', 'E\u0301lise\u00a0Roy'])(
  'the owner filter %j matches Élise Roy',
  async (owner) => {
    const { listTitles } = await createStoreWithTasks([
      { title: 'Match', owner: 'Élise Roy' },
      { owner: 'Élise' },
    ]);

    expect(await listTitles({ owner })).toEqual(['Match']);
  },
);

test('lists each owner once, in the most recent spelling', async () => {
  const { store } = await createStoreWithTasks([
    { owner: 'dana' },
    { owner: 'Omar' },
    {},
    { owner: 'Dana' },
  ]);

  expect(await store.listOwners()).toEqual(['Dana', 'Omar']);
});

test("lists a conversation's own tasks with their source and attachment count", async () => {
  const services = await startTestServices();
  const insight = await loadFollowUpInsight(services);
  await addTask(
    services,
    { attachments: [await importTextAttachment(services)] },
    { insightId: insight.id },
  );
  await addTask(services, { attachments: [await importTextAttachment(services)] });
  const segment = await services.stores.segments.getSegment(insight.segmentId!);

  expect(await services.stores.tasks.listConversationTasks(insight.conversationId)).toMatchObject([
    { conversationTitle: 'Launch planning', segmentStartMs: segment!.startMs, attachmentCount: 1 },
  ]);
});
