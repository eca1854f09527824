import { AppError } from '@saidso/core/errors/app-error';
import type { SqlDriver } from '@saidso/core/ports/sql-driver';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'saidso.db';

export const sqlDriver: SqlDriver = {
  async openConnection(hexKey) {
    // Every statement is finalized below. Finalizing FTS5's internal ones on close would free them twice.
    const database = await openDatabaseAsync(DATABASE_NAME, {
      useNewConnection: true,
      finalizeUnusedStatementsBeforeClosing: false,
    });
    await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    // Plain SQLite ignores `PRAGMA key` and would write plaintext.
    if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
      await database.closeAsync();
      throw new AppError(
        'cipher_unavailable',
        'PRAGMA cipher_version is empty: this build lacks SQLCipher',
      );
    }
    return {
      async executeStatement(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase() {
    // `deleteDatabaseAsync` rejects if the file does not exist, and opening it creates it.
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    await database.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
  },
};
