import { MAX_EMBED_TEXT_COUNT, MAX_EMBED_TEXT_LENGTH } from '@saidso/contracts/limits';
import { afterAll, expect, test } from 'vitest';

import { startTestRelay } from '../../../../test/support/start-relay';

const relay = await startTestRelay();
afterAll(() => relay.close());

test('returns the model name and one vector for each text', async () => {
  const response = await relay.postJson('/embed', { texts: ['The budget', '', '🚀'] });

  expect(await response.json()).toEqual({
    model: 'glove-100d-v2',
    vectors: Array(3).fill(Array(100).fill(expect.any(Number))),
  });
});

test.each([
  ['a text that is not a string', [1]],
  ['too many texts', Array(MAX_EMBED_TEXT_COUNT + 1).fill('a')],
  ['a text that is too long', ['a'.repeat(MAX_EMBED_TEXT_LENGTH + 1)]],
])('responds 400 to %s', async (_name, texts) => {
  expect((await relay.postJson('/embed', { texts })).status).toBe(400);
});

test('responds 403 to a wrong key', async () => {
  const headers = { Authorization: 'Bearer wrong' };

  expect((await relay.postJson('/embed', { texts: [] }, { headers })).status).toBe(403);
});
