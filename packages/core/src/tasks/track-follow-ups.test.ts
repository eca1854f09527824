import { expect, test } from 'vitest';

import { loadSampleConversation } from '../../../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../../../dev/samples/sample-conversations';
import { loadFollowUpInsight } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import { listUntrackedFollowUps, trackFollowUps } from './track-follow-ups';

test('a follow-up that is tracked twice has one task, with its owner and source', async () => {
  const services = await startTestServices();
  const { id, segmentId } = await loadFollowUpInsight(services);

  await trackFollowUps(services, [id, id]);

  expect(await services.stores.tasks.listTasks({}, 9)).toMatchObject([
    { owner: 'Dana', segmentId },
  ]);
});

test('a tracked follow-up is no longer listed', async () => {
  const services = await startTestServices();
  const { id } = await loadFollowUpInsight(services);
  expect(await listUntrackedFollowUps(services, null)).toMatchObject([{ id }]);

  await trackFollowUps(services, [id]);

  expect(await listUntrackedFollowUps(services, null)).toEqual([]);
});

test.each(['dismissed', 'suggested'])('a %s follow-up is not listed', async (flag) => {
  const services = await startTestServices();
  const { id } = await loadFollowUpInsight(services);

  await services.stores.insights.updateInsight(id, { [flag]: true });

  expect(await listUntrackedFollowUps(services, null)).toEqual([]);
});

test('an old follow-up is listed only in its own conversation', async () => {
  const services = await startTestServices();

  const id = await loadSampleConversation(services, { ...LAUNCH_PLANNING, ageDays: 8 });

  expect(await listUntrackedFollowUps(services, null)).toEqual([]);
  expect(await listUntrackedFollowUps(services, id)).toHaveLength(1);
});

test('an insight that no longer exists gives no task', async () => {
  const services = await startTestServices();

  await trackFollowUps(services, ['replaced']);

  expect(await services.stores.tasks.listTasks({}, 9)).toEqual([]);
});
