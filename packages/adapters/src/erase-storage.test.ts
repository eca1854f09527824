import { updatePreferences } from '@saidso/core/settings/preferences';
import { expect, test } from 'vitest';

import { LAUNCH_PLANNING } from '../../../dev/samples/sample-conversations';
import { loadConversationWithDerivedData } from '../../../test/support/full-library';
import { addTask } from '../../../test/support/task-fixtures';
import {
  importSilentWav,
  startTestServices,
  waitForProcessing,
} from '../../../test/support/test-services';
import { eraseStorage } from './erase-storage';

async function createPopulatedDevice() {
  const services = await startTestServices();
  await loadConversationWithDerivedData(services, LAUNCH_PLANNING);
  await services.device.notifications.requestPermission();
  await addTask(services, { deadline: '2030-04-01' });
  await services.reminders.updateReminders();
  await services.relay.saveConnection({ url: 'http://127.0.0.1', key: 'key' });
  await updatePreferences(services.device.preferences, { appearance: 'dark' });
  await services.close();
  return services.device;
}

test('no file remains', async () => {
  const device = await createPopulatedDevice();

  await eraseStorage(device);

  expect(device.readRawStorage().length).toBe(0);
});

test('no key or preference remains', async () => {
  const device = await createPopulatedDevice();

  await eraseStorage(device);

  expect([...device.secureStore.items, ...device.preferences.items]).toEqual([]);
});

test('no reminder remains', async () => {
  const device = await createPopulatedDevice();
  expect(await device.notifications.listPendingNotifications()).toHaveLength(1);

  await eraseStorage(device);

  expect(await device.notifications.listPendingNotifications()).toEqual([]);
});

test('the app starts empty and works', async () => {
  const device = await createPopulatedDevice();
  await eraseStorage(device);

  const services = await startTestServices({ device });
  const id = await importSilentWav(services);
  await waitForProcessing(services, id);

  expect(await services.stores.conversations.listConversations(10)).toMatchObject([
    { id, status: 'ready' },
  ]);
});
