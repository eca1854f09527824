import { createRelayClient } from '@saidso/adapters/relay/relay-client';
import * as reactNativeFetch from 'whatwg-fetch';
import { z } from 'zod';

import { FakeClock } from '../../../../test/support/device/fake-clock';
import { FakeNetworkMonitor } from '../../../../test/support/device/fake-ports';
import { fakeFetchModule } from '../../../../test/support/native-modules/fake-fetch-module';

let client;

beforeAll(() => {
  // React Native's globals, whose Response has no `body`.
  const { Headers, Request, Response } = reactNativeFetch;
  Object.assign(globalThis, { Headers, Request, Response });
  jest.resetModules();
  jest.doMock('expo/src/winter/fetch/ExpoFetchModule', () => ({
    ExpoFetchModule: fakeFetchModule,
  }));
  const device = {
    clock: new FakeClock(),
    network: new FakeNetworkMonitor(),
    fetch: require('./streaming-fetch').fetchWithStreaming,
  };
  client = createRelayClient(device, async () => ({ url: 'http://127.0.0.1', key: 'key' }));
});

/** The result is sent only after the client has reported the progress line before it. */
function sendRequest() {
  let nativeResponse;
  const emitText = (text) =>
    nativeResponse.emit('didReceiveResponseData', new TextEncoder().encode(text));
  fakeFetchModule.onStreamingStart = (response) => {
    nativeResponse = response;
    emitText('{"event":"progress","fraction":0.5}\n');
  };
  function onProgress() {
    emitText('{"text":"done"}');
    nativeResponse.emit('didComplete');
  }
  const body = { bytes: Uint8Array.of(1, 2, 255), mimeType: 'audio/wav' };
  return client.sendRequest(
    { method: 'POST', path: '/transcribe', body, responseSchema: z.object({ text: z.string() }) },
    { onProgress },
  );
}

test('delivers the response while it streams', async () => {
  expect(await sendRequest()).toEqual({ text: 'done' });
});

test('uploads binary bodies unchanged', async () => {
  await sendRequest();

  expect([...fakeFetchModule.lastRequest.body]).toEqual([1, 2, 255]);
});

test('tells the native client not to follow redirects', async () => {
  await sendRequest();

  expect(fakeFetchModule.lastRequest.redirect).toBe('manual');
});
