import { CLEANUP_DELAY_MS } from '@saidso/adapters/schedule-storage-cleanup';
import { expect, test } from 'vitest';

import { scheduleZoomBot } from '../../../../test/support/full-library';
import { startTestServices } from '../../../../test/support/test-services';
import { prepareRestore } from './prepare-restore';

test('a restore is refused during a recording', async () => {
  const services = await startTestServices();
  await services.recorder.startRecording('New recording');

  await expect(prepareRestore(services)).rejects.toMatchObject({ code: 'unsaved_recording' });
});

test('a restore is refused while a bot is scheduled', async () => {
  const services = await startTestServices();
  await scheduleZoomBot(services);

  await expect(prepareRestore(services)).rejects.toMatchObject({
    code: 'restore_blocked_by_bot',
  });
});

test('the launch cleanup does not delete a file that a restore has staged', async () => {
  const services = await startTestServices();
  const { clock, fileSystem } = services.device;
  await prepareRestore(services);
  await fileSystem.appendBytes('encrypted/staged', Uint8Array.of(1));

  clock.advanceTime(CLEANUP_DELAY_MS);
  await services.close();

  expect(await fileSystem.listFiles('encrypted')).toMatchObject([{ path: 'encrypted/staged' }]);
});
