import { setTimeout as delay } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { recordAudio } from '../../../../test/support/recording';
import { copyKilledDevice, startTestServices } from '../../../../test/support/test-services';
import { runBackgroundWork } from './run-background-work';

test('a background launch processes a killed recording before it reports completion', async () => {
  const killedServices = await startTestServices();
  const { conversationId } = await killedServices.recorder.startRecording('New recording');
  await recordAudio(killedServices.device, 30_000);
  const device = copyKilledDevice(killedServices.device);
  // As on a phone, encrypting the recording outlasts the task's other work.
  const { cryptography } = device;
  device.cryptography = {
    ...cryptography,
    createCipher: (key) => delay(20).then(() => cryptography.createCipher(key)),
  };
  const services = await startTestServices({ device });

  await runBackgroundWork(services);

  expect(await services.stores.conversations.getConversation(conversationId)).toMatchObject({
    status: 'ready',
  });
});
