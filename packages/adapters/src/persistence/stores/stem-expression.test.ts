import { expect, test } from 'vitest';

import { addTranscript } from '../../../../../test/support/ask-library';
import { startTestServices } from '../../../../../test/support/test-services';

test.each([
  ['prices', 'pricing', 1],
  ['policies', 'policy', 1],
  ['renewal', 'renew', 1],
  ['usability', 'usability', 1],
  ['keys', 'key', 1],
  ['hire', 'hiring', 1],
  ['car', 'carpet', 0],
])('a search for "%s" in "%s" has %i matches', async (word, text, expectedCount) => {
  const services = await startTestServices();
  await addTranscript(services, [text]);

  expect(await services.stores.retrieval.listKeysWithWord(word, null, 10)).toHaveLength(
    expectedCount,
  );
});
