import { expect, test } from 'vitest';

import { addTask, editTask, loadFollowUpInsight } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import { deleteConversation } from '../conversations/delete-conversation';
import { changeTaskStatus, restoreTaskStatus } from './change-task-status';
import { saveTask } from './save-task';
import { createTaskDraft, getTaskInput } from './task-draft';

const NO_SOURCE = { conversationId: null, insightId: null, segmentId: null };

test.each([
  ['a blank title', { title: ' \n ' }],
  ['a title of 201 characters', { title: 'a'.repeat(201) }],
  ['a date that does not exist', { deadline: '2030-02-30' }],
])('rejects %s', async (_description, input) => {
  const services = await startTestServices();

  await expect(addTask(services, input)).rejects.toMatchObject({ name: 'ZodError' });
});

test('accepts a title of 200 characters', async () => {
  const task = await addTask(await startTestServices(), { title: 'a'.repeat(200) });

  expect(task.title).toHaveLength(200);
});

test('stores a blank owner as null', async () => {
  const task = await addTask(await startTestServices(), { owner: '  ' });

  expect(task.owner).toBeNull();
});

test('saving one draft twice stores one task', async () => {
  const services = await startTestServices();
  const draft = await createTaskDraft(services, {});
  const input = { ...getTaskInput(draft), title: 'Book the room' };

  await Promise.all([saveTask(services, draft.task, input), saveTask(services, draft.task, input)]);

  expect(await services.stores.tasks.listTasks({}, 10)).toHaveLength(1);
});

test('editing a done task keeps its completedAt', async () => {
  const services = await startTestServices();
  const expectedTime = services.device.clock.getCurrentTime();
  const { id } = await addTask(services, { status: 'done' });
  services.device.clock.advanceTime(60_000);

  const task = await editTask(services, id, { title: 'Renamed' });

  expect(task.completedAt).toEqual(expectedTime);
});

test('check 7: moving a task to done sets completedAt', async () => {
  const services = await startTestServices();
  const task = await addTask(services);

  await changeTaskStatus(services, task, 'done');

  expect(await services.stores.tasks.getTask(task.id)).toMatchObject({
    status: 'done',
    completedAt: services.device.clock.getCurrentTime(),
  });
});

test('undoing a status change restores the original completedAt', async () => {
  const services = await startTestServices();
  const task = await addTask(services, { status: 'done' });
  services.device.clock.advanceTime(60_000);
  await changeTaskStatus(services, task, 'todo');

  await restoreTaskStatus(services, task);

  expect(await services.stores.tasks.getTask(task.id)).toEqual(task);
});

test('a task outlives its conversation, with no source', async () => {
  const services = await startTestServices();
  const insight = await loadFollowUpInsight(services);
  const task = await addTask(services, {}, { insightId: insight.id });

  await deleteConversation(services, insight.conversationId);

  expect(await services.stores.tasks.getTask(task.id)).toEqual({ ...task, ...NO_SOURCE });
});

test('a draft whose conversation was deleted is saved with no source', async () => {
  const services = await startTestServices();
  const insight = await loadFollowUpInsight(services);
  const draft = await createTaskDraft(services, { insightId: insight.id });
  await deleteConversation(services, insight.conversationId);

  await saveTask(services, draft.task, getTaskInput(draft));

  expect(await services.stores.tasks.getTask(draft.task.id)).toMatchObject(NO_SOURCE);
});
