import { expect, test } from 'vitest';

import { parseConfig } from './config';

const RELAY_KEY = 'a-key-of-sufficient-length';

test('listens on loopback by default', () => {
  expect(parseConfig({ RELAY_KEY }).HOST).toBe('127.0.0.1');
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ RELAY_KEY, LANGUAGE_MODEL: '' }).LANGUAGE_MODEL).toBeUndefined();
});

test('removes the trailing slash of a URL', () => {
  const config = parseConfig({ RELAY_KEY, OLLAMA_URL: 'http://127.0.0.1:11434/' });

  expect(config.OLLAMA_URL).toBe('http://127.0.0.1:11434');
});

test.each([
  ['RELAY_KEY', { RELAY_KEY: undefined }],
  ['RELAY_KEY', { RELAY_KEY: 'short', HOST: '0.0.0.0' }],
  ['RELAY_KEY', { RELAY_KEY: 'short', PUBLIC_URL: 'https://relay.example.com' }],
  ['PORT', { PORT: 'eighty' }],
  ['OLLAMA_URL', { OLLAMA_URL: 'localhost:11434' }],
  ['OLLAMA_URL', { OLLAMA_URL: 'http://user:password@localhost' }],
  ['LANGUAGE_MODEL', { LANGUAGE_MODEL: 'model:cloud' }],
  ['LANGUAGE_MODEL', { LANGUAGE_MODEL: 'model:120b-cloud' }],
  ['LANGUAGE_MODEL', { LANGUAGE_SERVER_URL: 'http://localhost/v1' }],
  ['SPEECH_MODEL', { SPEECH_SERVER_URL: 'http://localhost/v1' }],
  ['MAX_CONCURRENT_JOBS', { MAX_CONCURRENT_JOBS: '0' }],
])('names %s in the error for %j', (expectedName, environment) => {
  expect(() => parseConfig({ RELAY_KEY, ...environment })).toThrow(expectedName);
});
