import { expect, test } from 'vitest';

import { askQuestion } from '../../../../test/support/ask-library';
import { decryptDatabaseFiles } from '../../../../test/support/decrypt-database';
import { createGeneratedBrief } from '../../../../test/support/prep/brief-fixtures';
import { addTask } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import { deleteBrief } from '../briefs/delete-brief';
import { deleteTask } from '../tasks/delete-task';

test('a deleted brief is not in the decrypted database or its write-ahead log', async () => {
  const services = await startTestServices();
  const { brief } = await createGeneratedBrief(services, { goal: 'Buy marzipan' });

  await deleteBrief(services, brief.id);

  expect(decryptDatabaseFiles(services.device).match(/marzipan/g)).toBeNull();
});

test('a deleted task is not in the decrypted database or its write-ahead log', async () => {
  const services = await startTestServices();
  const task = await addTask(services, { title: 'Buy marzipan' });

  await deleteTask(services, task.id);

  expect(decryptDatabaseFiles(services.device).match(/marzipan/g)).toBeNull();
});

test('a cleared chat is not in the decrypted database or its write-ahead log', async () => {
  const services = await startTestServices();
  await askQuestion(services, 'Who buys marzipan?');

  await services.stores.chat.deleteTurns(null);

  expect(decryptDatabaseFiles(services.device).match(/marzipan/g)).toBeNull();
});
