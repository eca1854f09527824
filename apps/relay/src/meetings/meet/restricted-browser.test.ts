import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { expect, onTestFinished, test } from 'vitest';

import { createFakeEndpoints } from '../../../../../dev/server/platforms/start-fake-platforms';
import { startLoopbackServer } from '../../../../../test/support/loopback-server';
import { findChromium } from './find-chromium';
import { runInRestrictedPage } from './restricted-browser';

/** The message type and a length of 0. The request's cookie and transaction id follow. */
const BINDING_ERROR_HEADER = Buffer.from('01110000', 'hex');

/** Answers with a STUN error, which ends the page's candidate gathering at once. */
async function startStunServer() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  onTestFinished(() => void socket.close());
  await once(socket, 'listening');
  const server = { url: `stun:127.0.0.1:${socket.address().port}`, isReached: false };
  socket.on('message', (request, { port, address }) => {
    server.isReached = true;
    socket.send([BINDING_ERROR_HEADER, request.subarray(4, 20)], port, address);
  });
  return server;
}

/** Runs in the page. */
async function gatherCandidates(urls: string) {
  const peer = new RTCPeerConnection({ iceServers: [{ urls }] });
  peer.createDataChannel('test');
  await peer.setLocalDescription();
  while (peer.iceGatheringState !== 'complete') {
    await new Promise((resolve) => peer.addEventListener('icegatheringstatechange', resolve));
  }
}

test.each([
  ['public', false],
  ['loopback', true],
])('WebRTC on a %s page reaches a loopback server: %s', async (addressSpace, expected) => {
  const site = await startLoopbackServer(() => new Response('Meeting'));
  onTestFinished(() => site.close());
  const stunServer = await startStunServer();
  const endpoints = createFakeEndpoints(site.port).meet;
  endpoints.browserArguments.push(
    `--ip-address-space-overrides=127.0.0.1:${site.port}=${addressSpace}`,
  );

  await runInRestrictedPage({ executablePath: findChromium(), endpoints }, async (page) => {
    await page.goto(site.url);
    await page.evaluate(gatherCandidates, stunServer.url);
  });

  expect(stunServer.isReached).toBe(expected);
});
