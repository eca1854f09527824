import { readFileSync } from 'node:fs';

import { CLEANUP_DELAY_MS } from '@saidso/adapters/schedule-storage-cleanup';
import { expect, test } from 'vitest';

import { createFakePickedFile } from '../../../../test/support/device/fake-file-picker';
import { addTask, editTask, importTextAttachment } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import type { Services } from '../services';
import { deleteTask } from '../tasks/delete-task';
import { decryptAttachment } from './attachment-files';
import { importAttachments } from './import-attachments';

const LIMITS = { maxCount: 2, maxMegabytes: 1 };
const MAX_BYTES = 1024 * 1024;

async function listStoredPaths({ device }: Services) {
  return (await device.fileSystem.listFiles('encrypted')).map(({ path }) => path);
}

test.each([
  ['empty_file', 0, 0],
  ['file_too_large', MAX_BYTES + 1, 0],
  ['too_many_attachments', 1, LIMITS.maxCount],
])('rejects a file with %s', async (code, sizeBytes, existingCount) => {
  const pickedFile = createFakePickedFile('plan.pdf', new Uint8Array(sizeBytes));

  const result = await importAttachments(
    await startTestServices(),
    [pickedFile],
    existingCount,
    LIMITS,
  );

  expect(result).toMatchObject({
    attachments: [],
    rejections: [{ fileName: 'plan.pdf', error: { code } }],
  });
});

test('imports the valid files of a selection that has an invalid one', async () => {
  const pickedFiles = [
    createFakePickedFile('over.bin', new Uint8Array(MAX_BYTES + 1)),
    createFakePickedFile('exact.bin', new Uint8Array(MAX_BYTES)),
  ];

  const { attachments } = await importAttachments(
    await startTestServices(),
    pickedFiles,
    0,
    LIMITS,
  );

  expect(attachments.map(({ name }) => name)).toEqual(['exact.bin']);
});

test("deletes the picker's copy of accepted and rejected files", async () => {
  const pickedFiles = [0, 1].map((sizeBytes) =>
    createFakePickedFile('plan.pdf', new Uint8Array(sizeBytes)),
  );

  await importAttachments(await startTestServices(), pickedFiles, 0, LIMITS);

  expect(pickedFiles.map(({ isCopyDeleted }) => isCopyDeleted)).toEqual([true, true]);
});

test('stores neither the name nor the content as plaintext', async () => {
  const services = await startTestServices();

  await addTask(services, {
    attachments: [await importTextAttachment(services, 'salaries.txt', 'The salaries')],
  });

  expect(services.device.readRawStorage().includes('salaries')).toBe(false);
});

test('a saved attachment decrypts after a relaunch', async () => {
  const previousServices = await startTestServices();
  const attachments = [await importTextAttachment(previousServices, 'notes.txt', 'Agenda')];
  const task = await addTask(previousServices, { attachments });
  await previousServices.close();
  const services = await startTestServices({ device: previousServices.device });

  const [attachment] = await services.stores.attachments.listAttachments(task.id);
  const { uri } = await decryptAttachment(services, attachment);

  expect(readFileSync(uri, 'utf8')).toBe('Agenda');
});

test('an attachment that was never saved is deleted at the next launch', async () => {
  const previousServices = await startTestServices();
  await importTextAttachment(previousServices);
  await previousServices.close();

  const services = await startTestServices({ device: previousServices.device });
  services.device.clock.advanceTime(CLEANUP_DELAY_MS);
  await services.close();

  expect(await listStoredPaths(services)).toEqual([]);
});

test('removing an attachment deletes only its file', async () => {
  const services = await startTestServices();
  const retained = await importTextAttachment(services);
  const task = await addTask(services, {
    attachments: [retained, await importTextAttachment(services)],
  });

  await editTask(services, task.id, { attachments: [retained] });

  expect(await listStoredPaths(services)).toEqual([retained.file.path]);
});

test('deleting a task deletes its files', async () => {
  const services = await startTestServices();
  const task = await addTask(services, { attachments: [await importTextAttachment(services)] });

  await deleteTask(services, task.id);

  expect(await listStoredPaths(services)).toEqual([]);
});
