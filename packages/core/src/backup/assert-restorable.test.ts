import { expect, test } from 'vitest';

import { scheduleZoomBot } from '../../../../test/support/full-library';
import { startTestServices } from '../../../../test/support/test-services';
import { assertRestorable } from './assert-restorable';

test('a restore is refused during a recording', async () => {
  const services = await startTestServices();
  await services.recorder.startRecording('New recording');

  await expect(assertRestorable(services)).rejects.toMatchObject({ code: 'unsaved_recording' });
});

test('a restore is refused while a bot is scheduled', async () => {
  const services = await startTestServices();
  await scheduleZoomBot(services);

  await expect(assertRestorable(services)).rejects.toMatchObject({
    code: 'restore_blocked_by_bot',
  });
});
