import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPairingLink, parsePairingLink, RELAY_KEY_PATTERN } from './pairing';

const RELAY_URL = 'https://relay.example.com:8443/saidso';

test('percent-encodes the URL and the key', () => {
  expect(createPairingLink({ url: 'https://relay.example.com', key: 'a+b&c' })).toBe(
    'saidso://pair?url=https%3A%2F%2Frelay.example.com&key=a%2Bb%26c',
  );
});

test('round-trips any valid key', () => {
  fc.assert(
    fc.property(fc.stringMatching(RELAY_KEY_PATTERN), (key) => {
      const pairing = { url: RELAY_URL, key };
      expect(parsePairingLink(createPairingLink(pairing))).toEqual(pairing);
    }),
    { seed: 1 },
  );
});

test.each([
  ['another path', 'saidso://settings?url=https%3A%2F%2Frelay.example.com&key=abc'],
  ['no key', 'saidso://pair?url=https%3A%2F%2Frelay.example.com'],
  ['a line break in the key', createPairingLink({ url: RELAY_URL, key: 'abc\r\nHost: other' })],
  ['a file URL', createPairingLink({ url: 'file:///data', key: 'abc' })],
  ['URL credentials', createPairingLink({ url: 'https://a.example@b.example', key: 'abc' })],
])('rejects a link with %s', (_name, link) => {
  expect(parsePairingLink(link)).toBeUndefined();
});
