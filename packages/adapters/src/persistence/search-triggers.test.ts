import { createDecipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { deleteConversation } from '@saidso/core/conversations/delete-conversation';
import { SECURE_STORE_KEYS } from '@saidso/core/settings/secure-store-keys';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { addTranscript, askQuestion } from '../../../../test/support/ask-library';
import { startTestServices } from '../../../../test/support/test-services';
import { openDatabase } from './open-database';
import { segments } from './schema/segments';

/** SQLCipher ends each page with its IV and HMAC. */
const PAGE_TRAILER_BYTES = 80;
const PAGE_BYTES = 4_096;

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

async function readDecryptedDatabase({ device, close }) {
  await close();
  const path = join(device.rootDirectory, 'saidso.db');
  const hexKey = await device.secureStore.getItem(SECURE_STORE_KEYS.databaseKey);
  const decryptedPages = [];
  const file = readFileSync(path);
  for (let offset = 0; offset < file.length; offset += PAGE_BYTES) {
    const ivOffset = offset + PAGE_BYTES - PAGE_TRAILER_BYTES;
    const iv = file.subarray(ivOffset, ivOffset + 16);
    const decipher = createDecipheriv('aes-256-cbc', Buffer.from(hexKey, 'hex'), iv);
    decryptedPages.push(decipher.setAutoPadding(false).update(file.subarray(offset, ivOffset)));
  }
  return Buffer.concat(decryptedPages).toString('latin1');
}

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

  const content = await readDecryptedDatabase(services);
  expect(content).toContain('The retained plan.');
  expect(content.match(/\w*marzipan|zq\d{3}/g)).toBeNull();
});

function createWords(suffix) {
  return Array.from({ length: 3_000 }, (_, index) => `zq${index + 1_000}${suffix}`).join(' ');
}

test.each([
  ['its conversation is deleted', (services, id) => deleteConversation(services, id)],
  [
    'its segment is corrected and the index is purged',
    async (services, id, database) => {
      await database.runTransaction([], (transaction) =>
        correctText(transaction).where(eq(segments.conversationId, id)),
      );
      await services.stores.textSearch.purgeDeletedTerms();
    },
  ],
])('a word is not left as the key of an index page after %s', async (_name, removeWords) => {
  const services = await startTestServices();
  await addTranscript(services, [createWords('a')]);
  const { id } = await addTranscript(services, [createWords('x'), createWords('y')]);
  const database = await openDatabase(services.device);
  await database.runTransaction([], (transaction) =>
    transaction.run(sql`INSERT INTO search_text (search_text) VALUES ('optimize')`),
  );

  await removeWords(services, id, database);

  await database.close();
  expect((await readDecryptedDatabase(services)).match(/zq\d+[xy]/g)).toBeNull();
});
