import { sql } from 'drizzle-orm';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { openTestDatabase } from '../../../../test/support/test-database';
import type { Database } from '../persistence/database';
import { insertBatch, readBatches } from './row-batches';

function copyValues(database: Database, values: unknown[]) {
  return database.runTransaction([], async (transaction) => {
    for (const name of ['source', 'target']) {
      await transaction.run(sql.raw(`DROP TABLE IF EXISTS ${name}`));
      await transaction.run(sql.raw(`CREATE TABLE ${name} (value)`));
    }
    for (const value of values) await transaction.run(sql`INSERT INTO source VALUES (${value})`);
    let batchCount = 0;
    for await (const batch of readBatches(transaction, { name: 'source', columns: ['value'] })) {
      await insertBatch(transaction, { name: 'target', columns: ['value'] }, batch);
      batchCount += 1;
    }
    const rows = await transaction.values(sql`SELECT value FROM target ORDER BY rowid`);
    return { copiedValues: rows.flat(), batchCount };
  });
}

test('values of every type keep their content and order', async () => {
  const database = await openTestDatabase();
  const valueArbitrary = fc.oneof(
    fc.constantFrom(null, '["00"]', 'null', '12', 'a\0b'),
    fc.maxSafeInteger(),
    fc.integer({ min: 1 }).map((value) => value / 7),
    fc.string({ unit: 'binary' }),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(valueArbitrary, { minLength: 30 }), async (values) => {
      expect((await copyValues(database, values)).copiedValues).toEqual(values);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('large rows are split into several batches', async () => {
  const values = ['a', 'b', 'c'].map((letter) => letter.repeat(600_000));

  expect(await copyValues(await openTestDatabase(), values)).toEqual({
    copiedValues: values,
    batchCount: 3,
  });
});
