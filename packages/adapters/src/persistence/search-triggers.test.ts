import { deleteConversation } from '@saidso/core/conversations/delete-conversation';
import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { addTranscript, askQuestion } from '../../../../test/support/ask-library';
import { decryptDatabaseFiles } from '../../../../test/support/decrypt-database';
import { startTestServices } from '../../../../test/support/test-services';
import { CLEANUP_DELAY_MS } from '../schedule-storage-cleanup';
import { openDatabase } from './open-database';
import { segments } from './schema/segments';

/** Indexes one segment, then writes to it as any other store might. */
async function indexAndWrite(write) {
  const services = await startTestServices();
  const { id } = await addTranscript(services, ['Buy walnuts.']);
  const database = await openDatabase(services.device);
  onTestFinished(() => database.close());
  await database.runTransaction([], write);
  return { id, ...services.stores };
}

const correctText = (transaction) => transaction.update(segments).set({ text: 'Buy almonds.' });

test('a corrected segment is found by its new words only', async () => {
  const { retrieval } = await indexAndWrite(correctText);

  expect(await retrieval.listKeysWithWord('walnut', null, 10)).toHaveLength(0);
  expect(await retrieval.listKeysWithWord('almond', null, 10)).toHaveLength(1);
});

test('a corrected segment must be embedded again', async () => {
  const { id, vectors } = await indexAndWrite(correctText);

  expect(await vectors.listStaleConversationIds()).toEqual([id]);
  expect(await vectors.listUnindexedSegments(id, 'scripted')).toMatchObject([
    { text: 'Buy almonds.' },
  ]);
});

test('a vector of text that has since been corrected is not saved', async () => {
  const { id, vectors } = await indexAndWrite(correctText);
  const [{ key }] = await vectors.listUnindexedSegments(id, 'scripted');

  await vectors.saveVectors('scripted', [{ key, text: 'Buy walnuts.', vector: new Int8Array(1) }]);

  expect(await vectors.listVectors('scripted', [key])).toEqual([]);
});

test('a renamed speaker replaces the old name', async () => {
  const { retrieval } = await indexAndWrite((transaction) =>
    transaction.update(segments).set({ speaker: 'Dana' }),
  );

  expect(await retrieval.listSpeakers()).toMatchObject([{ name: 'Dana' }]);
});

test('a deleted segment leaves no keyword and no speaker', async () => {
  const { retrieval } = await indexAndWrite((transaction) => transaction.delete(segments));

  expect(await retrieval.listKeysWithWord('walnut', null, 10)).toEqual([]);
  expect(await retrieval.listSpeakers()).toEqual([]);
});

test("a deleted conversation's words leave the decrypted database file", async () => {
  const services = await startTestServices();
  // Enough distinct words to fill many pages of the full-text index.
  const texts = Array.from({ length: 2_000 }, (_, index) => `The zq${index * 7_919}marzipan plan.`);
  await addTranscript(services, ['The retained plan.']);
  const { id } = await addTranscript(services, texts, {
    title: 'Topmarzipan',
    summary: 'A marzipan.',
  });
  await askQuestion(services, 'What about zq0marzipan?');

  await deleteConversation(services, id);

  const content = decryptDatabaseFiles(services.device);
  expect(content).toContain('The retained plan.');
  expect(content.match(/\w*marzipan|zq\d{3}/g)).toBeNull();
});

test.each([
  [
    'a corrected segment',
    ({ stores }, { segments: [segment] }) =>
      stores.segments.updateSegmentText(segment.id, 'Buy almonds.'),
    /alnuts/g,
  ],
  [
    'a replaced summary',
    ({ stores }, { id }) => stores.conversations.updateConversation(id, { summary: 'Almonds.' }),
    /arzipan/g,
  ],
  [
    'an interrupted deletion',
    ({ stores }, { id }) => stores.conversations.deleteConversation(id),
    /alnuts|arzipan/g,
  ],
])('the launch cleanup purges the words of %s', async (_name, removeWords, wordPattern) => {
  const services = await startTestServices();
  const transcript = await addTranscript(services, ['Buy walnuts.'], { summary: 'Marzipan.' });
  await services.stores.textSearch.purgeDeletedTerms();
  await removeWords(services, transcript);

  services.device.clock.advanceTime(CLEANUP_DELAY_MS);

  await vi.waitFor(
    () => expect(decryptDatabaseFiles(services.device).match(wordPattern)).toBeNull(),
    20_000,
  );
});

test('after any history of insertions and merges, a deletion removes exactly its own words', async () => {
  const services = await startTestServices();
  let retainedCount = 0;
  async function addRetainedTranscripts(count) {
    for (let index = 0; index < count; index += 1) await addTranscript(services, ['Buy almonds.']);
    retainedCount += count;
  }

  await fc.assert(
    fc.asyncProperty(fc.nat(2), fc.nat(2), async (earlierCount, laterCount) => {
      await addRetainedTranscripts(earlierCount);
      const { id } = await addTranscript(services, ['Buy walnuts.']);
      await addRetainedTranscripts(laterCount);

      await deleteConversation(services, id);

      expect(decryptDatabaseFiles(services.device).match(/alnuts/g)).toBeNull();
      expect(await services.stores.retrieval.listKeysWithWord('buy', null, 1_000)).toHaveLength(
        retainedCount,
      );
    }),
    { seed: 1, numRuns: 20, endOnFailure: true },
  );
});
