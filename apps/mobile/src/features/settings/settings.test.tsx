import { createPairingLink } from '@saidso/contracts/pairing';
import { AppError } from '@saidso/core/errors/app-error';
import { readPreferences } from '@saidso/core/settings/preferences';
import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';
import { screen, waitFor } from '@testing-library/react-native';

import { createSilentWav } from '../../../../../dev/samples/silent-wav';
import { scheduleZoomBot } from '../../../../../test/support/full-library';
import {
  fillField,
  pressButton,
  pressControl,
  startTestApp,
} from '../../../../../test/support/screens/render-app';
import { getSheetPanel } from '../../../../../test/support/screens/sheet-queries';
import { showKeyboard } from '../../../../../test/support/screens/system-events';
import { redirectSystemPath } from '../import/redirect-system-path';

const CONNECTION = { url: 'https://relay.example', key: 'a+b&c%41=' };

function getPairingRoute(connection = CONNECTION) {
  return redirectSystemPath({ path: createPairingLink(connection) })!;
}

async function startWithUnreadableDatabase() {
  const app = await startTestApp();
  await app.services.stores.settings.updateSettings({ notesEmail: 'dana@example.com' });
  const { secureStore } = app.device;
  const databaseKey = (await secureStore.getItem(SECURE_STORE_KEYS.databaseKey))!;
  await app.host
    .restartServices(() => secureStore.removeItem(SECURE_STORE_KEYS.databaseKey))
    .catch(() => {});
  return { ...app, databaseKey };
}

test('saves the default note style', async () => {
  const { device, renderRoute } = await startTestApp();
  await renderRoute('/settings');

  await pressButton(/Default note style/);
  await pressControl('radio', 'Study notes');

  await screen.findByRole('button', { name: /Study notes/ });
  expect(await readPreferences(device.preferences)).toMatchObject({ defaultNoteStyle: 'study' });
});

test('saves the vocabulary without empty or repeated terms', async () => {
  const { services, renderRoute } = await startTestApp();
  await renderRoute('/settings');

  await pressButton(/Vocabulary/);
  await fillField('Names and terms, one on each line', ' Kathryn Meyer\n\nSaidso, Saidso');
  await pressButton('Save');

  await screen.findByText('2 terms');
  expect(await services.stores.settings.getSettings()).toMatchObject({
    vocabulary: ['Kathryn Meyer', 'Saidso'],
  });
});

test('with no relay, the Hub leads to connecting one', async () => {
  const { services, renderRoute } = await startTestApp();
  await renderRoute('/');

  await pressButton('Connect a relay');
  await fillField('Address', 'relay.example');
  await fillField('Key', CONNECTION.key);
  await pressButton('Save');

  expect(await screen.findByText(/Up to 10 minutes/)).toBeOnTheScreen();
  expect(services.relay.state.getState().connection).toEqual(CONNECTION);
});

test('with no relay, a pending conversation explains the next step', async () => {
  const getHealth = jest
    .fn()
    .mockRejectedValue(new AppError('relay_not_configured', 'No relay is stored'));
  const { services, renderRoute } = await startTestApp({ agent: { getHealth } });
  await services.stores.conversations.insertConversation({
    id: 'pending',
    title: 'Planning',
    createdAt: new Date(),
    source: 'live',
    audioFile: await services.files.writeFile([await createSilentWav(1)]),
    format: 'wav',
    status: 'pending',
    noteStyle: 'general',
  });
  services.queue.resumeProcessing();
  await services.queue.waitUntilIdle();

  await renderRoute('/conversations/pending');

  expect(await screen.findByText(/No relay is connected yet/)).toBeOnTheScreen();
});

test('a pairing link names the host and sends nothing', async () => {
  const getHealth = jest.fn();
  const { renderRoute } = await startTestApp({ agent: { getHealth } });

  await renderRoute(getPairingRoute());

  expect(await screen.findByText('relay.example')).toBeOnTheScreen();
  expect(getHealth).not.toHaveBeenCalled();
});

test('a confirmed pairing link is saved with its exact key', async () => {
  const { services, renderRoute } = await startTestApp();
  await renderRoute(getPairingRoute());

  await pressButton('Connect');

  await screen.findByText('Connected to relay.example');
  expect(services.relay.state.getState().connection).toEqual(CONNECTION);
});

test('a pairing link with a wrong key is not saved', async () => {
  const listPlatforms = jest
    .fn()
    .mockRejectedValue(new AppError('invalid_relay_key', 'HTTP status 403'));
  const { services, renderRoute } = await startTestApp({ agent: { listPlatforms } });
  await renderRoute(getPairingRoute());

  await pressButton('Connect');

  expect(await screen.findByText(/refused this key/)).toBeOnTheScreen();
  expect(services.relay.state.getState().connection).toBeNull();
});

test('a pairing link without HTTPS is refused', async () => {
  const { renderRoute } = await startTestApp();

  await renderRoute(getPairingRoute({ ...CONNECTION, url: 'http://relay.example' }));

  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
});

test('Delete all data cancels a scheduled bot and opens the empty Hub', async () => {
  const deleteBot = jest.fn(async () => {});
  const { services, renderRoute } = await startTestApp({ agent: { deleteBot } });
  await scheduleZoomBot(services);
  await renderRoute('/settings');

  await pressButton('Delete all data');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(deleteBot).toHaveBeenCalledTimes(1);
});

test('Delete all data asks again if a bot cannot be cancelled', async () => {
  const deleteBot = jest.fn().mockRejectedValue(new AppError('offline', 'The device is offline'));
  const { device, services, renderRoute } = await startTestApp({ agent: { deleteBot } });
  await scheduleZoomBot(services);
  const requestConfirmation = jest.spyOn(device.dialogs, 'requestConfirmation');
  requestConfirmation.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await renderRoute('/settings');

  await pressButton('Delete all data');

  await waitFor(() => expect(requestConfirmation).toHaveBeenCalledTimes(2));
  expect(await services.stores.meetings.listBots()).toHaveLength(1);
});

test('an unreadable database is kept, and Retry opens it once its key is back', async () => {
  const { device, databaseKey, renderRoute } = await startWithUnreadableDatabase();
  await renderRoute('/settings');
  await screen.findByText("Your library couldn't be opened");
  await device.secureStore.setItem(SECURE_STORE_KEYS.databaseKey, databaseKey);

  await pressButton('Retry');

  expect(await screen.findByText('dana@example.com')).toBeOnTheScreen();
});

test('an unreadable database is erased after a confirmation', async () => {
  const { device, renderRoute } = await startWithUnreadableDatabase();
  await renderRoute('/');

  await pressButton('Delete all data');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(device.dialogs.requests).toMatchObject([{ title: 'Delete all data?' }]);
});

test('with an unreadable database, the restore sheet clears the keyboard', async () => {
  const { renderRoute } = await startWithUnreadableDatabase();
  await renderRoute('/');
  await pressButton('Restore a backup');

  await showKeyboard(300);

  expect(getSheetPanel()).toHaveStyle({ paddingBottom: 300 });
});
