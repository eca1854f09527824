import { MAX_AUDIO_FILE_BYTES } from '@saidso/contracts/limits';
import { screen } from '@testing-library/react-native';

import { createByteSource } from '../../../../../dev/samples/create-byte-source';
import { encodeNoise, truncateToHalf } from '../../../../../test/support/audio-fixtures';
import { createDeferred } from '../../../../../test/support/deferred';
import { createFakePickedFile } from '../../../../../test/support/device/fake-file-picker';
import { pressButton, startTestApp } from '../../../../../test/support/screens/render-app';

const FLAC_FILE = encodeNoise('noise.flac', 10);

async function importFile(...[name, content]: Parameters<typeof createFakePickedFile>) {
  const app = await startTestApp();
  app.device.filePicker.selectedFiles = [createFakePickedFile(name, content)];
  await app.renderRoute('/');
  await pressButton('Import');
  return app;
}

test('check 4: a FLAC file is transcribed and shows its format', async () => {
  await importFile('Planning.flac', FLAC_FILE);

  await screen.findByText('Ready');
  await pressButton(/Planning/);

  expect(await screen.findByText(/Imported · flac/)).toBeOnTheScreen();
});

test.each([
  [
    "This file isn't audio that Saidso can read.",
    new TextEncoder().encode('These are notes, not audio.'),
  ],
  [
    'This file is larger than 500 MB.',
    { ...createByteSource(FLAC_FILE), sizeBytes: MAX_AUDIO_FILE_BYTES + 1 },
  ],
])('check 5: a rejected file shows "%s" and is not saved', async (message, content) => {
  const { services } = await importFile('Notes.mp3', content);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await services.stores.conversations.listConversations(1)).toEqual([]);
});

test('an import shows its progress until it is saved', async () => {
  const read = createDeferred();
  const readRange = (start: number, end: number) =>
    read.promise.then(() => FLAC_FILE.slice(start, end));
  await importFile('Planning.flac', { sizeBytes: FLAC_FILE.length, readRange });
  const progressBar = await screen.findByRole('progressbar', { name: 'Importing Planning.flac' });

  read.resolve();

  await screen.findByText('Ready');
  expect(progressBar).not.toBeOnTheScreen();
});

test('a damaged file says how much was read', async () => {
  await importFile('Planning.wav', truncateToHalf(encodeNoise('noise.wav', 10)));

  await screen.findByText('Ready');
  await pressButton(/Planning/);

  expect(await screen.findByText(/could read 0:05 of about 0:10/)).toBeOnTheScreen();
});

test('a file recorded on an earlier day opens from its notice', async () => {
  await importFile('Planning 2030-02-11.flac', FLAC_FILE);
  await screen.findByText("Recorded Mon, Feb 11, so it's listed under that day.");
  await screen.findByText('Ready');

  await pressButton('Open');

  expect(await screen.findByText(/Imported · flac/)).toBeOnTheScreen();
});
