import { expect, test } from 'vitest';

import { addTask, loadFollowUpInsight } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import { listOwnerCandidates, suggestOwners } from './owner-suggestions';

test('candidates are the speakers and then earlier owners, without duplicates', async () => {
  const services = await startTestServices();
  const { conversationId } = await loadFollowUpInsight(services);
  await addTask(services, { owner: 'Dana' });
  await addTask(services, { owner: 'Speaker 2' });

  expect(await listOwnerCandidates(services, conversationId)).toEqual([
    'Speaker 1',
    'Speaker 2',
    'Dana',
  ]);
});

test('suggestions contain the typed text, ignoring case and spaces', () => {
  expect(suggestOwners(['Dana Lee', 'Omar', 'Aleena'], ' LEE')).toEqual(['Dana Lee', 'Aleena']);
});

test('the name that is already typed is not suggested', () => {
  expect(suggestOwners(['Dana'], 'Dana')).toEqual([]);
});
