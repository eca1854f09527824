import { expect, test } from 'vitest';

import { loadSampleConversation } from '../../../../dev/samples/load-sample-library';
import {
  LAUNCH_PLANNING,
  SAMPLE_CONVERSATIONS,
} from '../../../../dev/samples/sample-conversations';
import { decryptDatabaseFiles } from '../../../../test/support/decrypt-database';
import { loadConversationWithDerivedData } from '../../../../test/support/full-library';
import { executeStatements } from '../../../../test/support/storage-snapshot';
import { startTestServices } from '../../../../test/support/test-services';
import { shareBytes } from '../export/share-bytes';
import { deleteConversation } from './delete-conversation';

const CONFIDENTIAL_SAMPLE = SAMPLE_CONVERSATIONS.find(({ title }) => title.includes('Northwind'))!;

/** Words of its title, speakers, transcript and summary. FTS5 may store only the end of a word. */
const MARKER_PATTERN = /orthwind|priya|marcus|120 seats|ankfurt|nboarding|ionnaire/gi;

async function startWithLibrary() {
  const services = await startTestServices();
  const library = await loadConversationWithDerivedData(services, CONFIDENTIAL_SAMPLE);
  await loadSampleConversation(services, LAUNCH_PLANNING);
  const conversation = await services.stores.conversations.getConversation(library.conversationId);
  return { ...library, services, device: services.device, audioFile: conversation!.audioFile! };
}

test('check 10: no deleted word is in the decrypted database or its write-ahead log', async () => {
  const { services, device, conversationId } = await startWithLibrary();
  for (const table of ['segments', 'insights', 'chat_messages', 'brief_points']) {
    const rows = await executeStatements(device, `SELECT * FROM ${table}`);
    expect(JSON.stringify(rows), table).toContain('120 seats');
  }
  expect(decryptDatabaseFiles(device).match(MARKER_PATTERN)).not.toBeNull();

  await deleteConversation(services, conversationId);

  expect(decryptDatabaseFiles(device).match(MARKER_PATTERN)).toBeNull();
});

test('neither the id nor the audio key is in the decrypted database', async () => {
  const { services, device, conversationId, audioFile } = await startWithLibrary();

  await deleteConversation(services, conversationId);

  const pattern = new RegExp(`${conversationId}|${audioFile.hexKey}`, 'g');
  expect(decryptDatabaseFiles(device).match(pattern)).toBeNull();
});

test('check 10: the audio file is deleted', async () => {
  const { services, device, conversationId, audioFile } = await startWithLibrary();

  await deleteConversation(services, conversationId);

  await expect(device.fileSystem.openFile(audioFile.path)).rejects.toThrow('ENOENT');
});

test('check 10: a linked task remains with no source', async () => {
  const { services, conversationId, task } = await startWithLibrary();

  await deleteConversation(services, conversationId);

  expect(await services.stores.tasks.getTask(task.id)).toMatchObject({
    title: task.title,
    conversationId: null,
    insightId: null,
    segmentId: null,
  });
});

test('only the vectors of other conversations remain', async () => {
  const { services, device, conversationId } = await startWithLibrary();

  await deleteConversation(services, conversationId);

  const counts = await executeStatements(
    device,
    'SELECT (SELECT count(*) FROM segment_vectors), (SELECT count(*) FROM signature_blocks)',
  );
  expect(counts).toEqual([[LAUNCH_PLANNING.utterances.length, 1]]);
});

test('cached exports are deleted', async () => {
  const { services, device, conversationId } = await startWithLibrary();
  await shareBytes(device, {
    name: 'a.md',
    mimeType: 'text/plain',
    bytes: Buffer.from('Northwind'),
  });

  await deleteConversation(services, conversationId);

  expect(device.readRawStorage().includes('Northwind')).toBe(false);
});

test('every column that refers to a conversation, segment or insight is a foreign key', async () => {
  const { device } = await startTestServices();

  const unconstrainedColumns = await executeStatements(
    device,
    `SELECT tables.name, columns.name
     FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
     WHERE columns.name IN ('conversation_id', 'segment_id', 'insight_id')
       AND columns.name NOT IN (SELECT "from" FROM pragma_foreign_key_list(tables.name))`,
  );

  expect(unconstrainedColumns).toEqual([]);
});
