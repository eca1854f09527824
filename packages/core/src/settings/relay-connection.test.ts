import { expect, test } from 'vitest';

import { relayConnectionSchema } from './relay-connection';

test.each([
  [' relay.example.com/ ', 'https://relay.example.com'],
  ['https://example.com:8443/saidso/', 'https://example.com:8443/saidso'],
  ['http://localhost:8787', 'http://localhost:8787'],
  ['http://127.0.0.1', 'http://127.0.0.1'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
])('accepts "%s"', (url, expectedUrl) => {
  expect(relayConnectionSchema.parse({ url, key: 'key' }).url).toBe(expectedUrl);
});

test.each([
  ['', 'malformed_relay_url'],
  ['ftp://example.com', 'malformed_relay_url'],
  ['https://example.com?key=1', 'malformed_relay_url'],
  ['https://trusted.example@other.example', 'malformed_relay_url'],
  ['https://ex\u0430mple.com', 'malformed_relay_url'],
  ['http://relay.example.com', 'insecure_relay_url'],
  ['http://localhost.example.com', 'insecure_relay_url'],
  ['http://127.0.0.1.example.com', 'insecure_relay_url'],
])('rejects "%s" with %s', (url, expectedCode) => {
  const { error } = relayConnectionSchema.safeParse({ url, key: 'key' });

  expect(error?.issues).toMatchObject([{ message: expectedCode }]);
});
