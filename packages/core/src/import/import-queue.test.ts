import { expect, test, vi } from 'vitest';

import { createSilentWav } from '../../../../dev/samples/silent-wav';
import { createFakePickedFile } from '../../../../test/support/device/fake-file-picker';
import { createScopedTestDevice, startTestServices } from '../../../../test/support/test-services';

const AUDIO = await createSilentWav(200);

async function listTitles({ stores }) {
  return (await stores.conversations.listConversations(9)).map(({ title }) => title).sort();
}

test('a rejected file does not stop the others', async () => {
  const services = await startTestServices();

  await services.imports.importFiles(
    ['First.wav', 'Notes.txt', 'Second.wav'].map((name) => createFakePickedFile(name, AUDIO)),
  );

  expect(await listTitles(services)).toEqual(['First', 'Second']);
  expect(services.imports.state.getState().failures).toMatchObject([{ fileName: 'Notes.txt' }]);
});

test('progress rises in steps while a file is imported', async () => {
  const { imports } = await startTestServices();
  const percents = [];
  imports.state.subscribe(({ pendingFiles, percent }) => {
    if (pendingFiles.length > 0) percents.push(percent);
  });

  await imports.importFiles([createFakePickedFile('Call.wav', AUDIO)]);

  expect(new Set(percents).size).toBeGreaterThan(3);
  expect(percents).toEqual(percents.toSorted((first, second) => first - second));
});

async function cancelDuringFirstImport() {
  const { imports, device } = await startTestServices();
  const files = ['First.wav', 'Second.wav'].map((name) => createFakePickedFile(name, AUDIO));
  imports.state.subscribe(({ percent }) => {
    if (percent > 0) void imports.cancelImports();
  });
  await imports.importFiles(files);
  return { imports, device, files };
}

test('cancelling saves no file', async () => {
  const { device } = await cancelDuringFirstImport();

  expect(await device.fileSystem.listFiles('encrypted')).toEqual([]);
});

test("cancelling deletes the picker's copy of every file", async () => {
  const { files } = await cancelDuringFirstImport();

  expect(files.map((file) => file.isCopyDeleted)).toEqual([true, true]);
});

test('cancelling empties the queue without a failure', async () => {
  const { imports } = await cancelDuringFirstImport();

  expect(imports.state.getState()).toMatchObject({ pendingFiles: [], failures: [] });
});

test('a file shared before launch is imported', async () => {
  const device = createScopedTestDevice();
  device.filePicker.sharedFiles = [createFakePickedFile('Site visit.wav', AUDIO)];

  const services = await startTestServices({ device });

  await vi.waitFor(async () => expect(await listTitles(services)).toEqual(['Site visit']), 20_000);
});

test('a file shared with the running app is imported', async () => {
  const services = await startTestServices();
  services.device.filePicker.sharedFiles = [createFakePickedFile('Site visit.wav', AUDIO)];

  services.device.lifecycle.enterForeground();

  await vi.waitFor(async () => expect(await listTitles(services)).toEqual(['Site visit']), 20_000);
});

test('only a file from an earlier day is listed as backdated', async () => {
  const { imports, stores } = await startTestServices();

  await imports.importFiles(
    ['2030-02-11.wav', 'Call.wav'].map((name) => createFakePickedFile(name, AUDIO)),
  );

  const [, olderConversation] = await stores.conversations.listConversations(2);
  expect(imports.state.getState().backdatedIds).toEqual([olderConversation.id]);
});
