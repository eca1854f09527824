import { createServices } from '@saidso/adapters/create-services';
import { createRelayAgentService } from '@saidso/adapters/relay/relay-agent-service';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startLoopbackServer } from '../../../../test/support/loopback-server';
import { startTestRelay, TEST_RELAY_KEY } from '../../../../test/support/start-relay';
import {
  createScopedTestDevice,
  importSilentWav,
  waitForProcessing,
} from '../../../../test/support/test-services';
import { transcribeScripted } from '../../../../dev/scripted/scripted-transcription';

const testRelay = await startTestRelay();
const connection = { url: testRelay.url, key: TEST_RELAY_KEY };

afterAll(() => testRelay.close());

async function startUnpairedServices(device = createScopedTestDevice()) {
  const services = await createServices({
    device,
    createAgentService: (client) => ({
      ...createRelayAgentService(client),
      transcribeAudio: transcribeScripted,
    }),
  });
  onTestFinished(() => services.close());
  return services;
}

test('a connection test returns the models and limits', async () => {
  const { relay } = await startUnpairedServices();

  expect(await relay.testConnection(connection)).toEqual(testRelay.health);
});

test('a wrong key is reported as such', async () => {
  const { relay } = await startUnpairedServices();

  await expect(relay.testConnection({ ...connection, key: 'wrong' })).rejects.toMatchObject({
    code: 'invalid_relay_key',
  });
});

test.each([200, 404])('a server that answers %i with HTML is not a relay', async (status) => {
  const { relay } = await startUnpairedServices();
  const server = await startLoopbackServer(() => new Response('<html></html>', { status }));
  onTestFinished(() => server.close());

  await expect(relay.testConnection({ ...connection, url: server.url })).rejects.toMatchObject({
    code: 'not_a_relay',
  });
});

test('a URL that refuses connections is reported as unreachable', async () => {
  const device = createScopedTestDevice();
  device.fetch = () => Promise.reject(new TypeError('ECONNREFUSED'));
  const { relay } = await startUnpairedServices(device);

  await expect(relay.testConnection(connection)).rejects.toMatchObject({
    code: 'relay_url_unreachable',
  });
});

test('a saved connection is loaded at the next launch', async () => {
  const device = createScopedTestDevice();
  const services = await startUnpairedServices(device);
  await services.relay.saveConnection(connection);
  await services.close();

  const { relay } = await startUnpairedServices(device);

  expect(relay.state.getState()).toEqual({ connection });
});

test('saving a connection resumes a pending conversation', async () => {
  const services = await startUnpairedServices();
  const id = await importSilentWav(services);
  expect(await waitForProcessing(services, id)).toMatchObject({ status: 'pending' });

  await services.relay.saveConnection(connection);

  expect(await waitForProcessing(services, id)).toMatchObject({ status: 'ready' });
});
