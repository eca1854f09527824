import { expect, test, vi } from 'vitest';

import { printPairingLink } from './print-pairing-link';

const CONFIG = { PUBLIC_URL: 'https://relay.example.com', PORT: 8787, RELAY_KEY: 'secret' };

function createStreams(isInputTerminal, isOutputTerminal) {
  return { stdin: { isTTY: isInputTerminal }, stdout: { isTTY: isOutputTerminal, write: vi.fn() } };
}

test('prints the link to an interactive terminal', async () => {
  const streams = createStreams(true, true);

  await printPairingLink(CONFIG, streams);

  expect(streams.stdout.write).toHaveBeenCalledWith(
    expect.stringContaining('saidso://pair?url=https%3A%2F%2Frelay.example.com&key=secret'),
  );
});

test.each([
  ['redirected output', createStreams(true, false)],
  ['non-interactive input', createStreams(false, true)],
])('prints nothing with %s', async (_name, streams) => {
  await printPairingLink(CONFIG, streams);

  expect(streams.stdout.write).not.toHaveBeenCalled();
});
