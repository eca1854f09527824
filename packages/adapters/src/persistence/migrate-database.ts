import { AppError } from '@saidso/core/errors/app-error';
import { sql } from 'drizzle-orm';

import type { Database } from './database';

/** `user_version` counts the applied migrations, and commits in the same transaction as they do. */
export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  await database.runTransaction([], async (transaction) => {
    const [row] = await transaction.values<[number]>(sql`PRAGMA user_version`);
    const version = row?.[0] ?? 0;
    if (version === migrations.length) return;
    if (version > migrations.length) {
      throw new AppError(
        'database_too_new',
        `user_version is ${version}; this build supports up to ${migrations.length}`,
      );
    }
    for (const statement of migrations.slice(version).flat()) {
      await transaction.run(sql.raw(statement));
    }
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
