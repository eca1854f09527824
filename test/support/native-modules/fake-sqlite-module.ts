import Database from 'better-sqlite3-multiple-ciphers';

/** The native module returns a blob as an `ArrayBuffer`. */
function convertBlobs(row: unknown[]) {
  return row.map((value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value));
}

class NativeStatement {
  statement!: Database.Statement;
  private rows: unknown[] = [];

  async runAsync(_database, primitiveParameters, blobParameters) {
    const parameters = Object.values({ ...primitiveParameters, ...blobParameters });
    if (this.statement.reader) this.rows = this.statement.raw().all(parameters).map(convertBlobs);
    else this.statement.run(parameters);
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  async stepAsync() {
    return this.rows.shift() ?? null;
  }

  async getAllAsync() {
    // Stepping a completed statement makes SQLite run it again.
    if (!this.statement.reader) throw new Error('getAllAsync would repeat a completed write');
    return this.rows;
  }

  async getColumnNamesAsync() {
    return this.statement.reader ? this.statement.columns().map((column) => column.name) : [];
  }

  async finalizeAsync() {}
}

class NativeDatabase {
  private readonly database = new Database(':memory:');

  async initAsync() {}

  async execAsync(source: string) {
    fakeSqliteModule.executedScripts.push(source);
  }

  async prepareAsync(nativeStatement: NativeStatement, source: string) {
    const isCipherQuery = source === 'PRAGMA cipher_version' && fakeSqliteModule.hasCipher;
    nativeStatement.statement = this.database.prepare(isCipherQuery ? "SELECT '4.7.0'" : source);
  }

  async closeAsync() {
    this.database.close();
  }
}

/** Replaces expo-sqlite's native module with an in-memory SQLite database. */
export const fakeSqliteModule = {
  hasCipher: true,
  executedScripts: [] as string[],
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
