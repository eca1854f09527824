import type { Database, SAHPoolUtil, Sqlite3Static } from '@evolu/sqlite-wasm';
import type { SqlValue } from '@saidso/core/ports/sql-driver';

/** The package's types omit the functions of SQLite3 Multiple Ciphers. */
interface CipherApi {
  capi: { sqlite3mc_vfs_create(vfsName: string, makeDefault: number): number };
}

declare const sqlite3InitModule: (options: {
  wasmBinary: ArrayBuffer;
}) => Promise<Sqlite3Static & CipherApi>;

const DATABASE_PATH = '/saidso.db';

let runtime: { sqlite: Sqlite3Static; pool: SAHPoolUtil } | undefined;
let database: Database | undefined;

/** Metro cannot bundle SQLite's loader, so it is served as a static file. */
async function loadRuntime(storageName: string): Promise<NonNullable<typeof runtime>> {
  importScripts(`${self.origin}/sqlite/sqlite3.js`);
  const response = await fetch(`${self.origin}/sqlite/sqlite3.wasm`);
  const sqlite = await sqlite3InitModule({ wasmBinary: await response.arrayBuffer() });
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: `/${storageName}-database` });
  sqlite.capi.sqlite3mc_vfs_create('opfs-sahpool', 0);
  return { sqlite, pool };
}

async function openDatabaseFile(storageName: string): Promise<Database> {
  runtime ??= await loadRuntime(storageName);
  const connection = new runtime.sqlite.oo1.DB(DATABASE_PATH, 'c', 'multipleciphers-opfs-sahpool');
  connection.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  return connection;
}

/** Replaces the database with a plaintext SQLite file, which it encrypts under `hexKey`. */
export async function importDatabase(
  storageName: string,
  bytes: Uint8Array,
  hexKey: string,
): Promise<void> {
  runtime ??= await loadRuntime(storageName);
  await runtime.pool.importDb(DATABASE_PATH, bytes);
  const connection = await openDatabaseFile(storageName);
  connection.exec(`PRAGMA rekey = "x'${hexKey}'"`);
  connection.close();
}

export const databaseApi = {
  async openDatabase(storageName: string, hexKey: string): Promise<void> {
    database = await openDatabaseFile(storageName);
    database.exec(`PRAGMA key = "x'${hexKey}'"`);
  },

  executeStatement(sql: string, parameters: SqlValue[]): unknown[][] {
    if (!database) throw new Error('The database is not open');
    return database.exec({ sql, bind: parameters, rowMode: 'array', returnValue: 'resultRows' });
  },

  closeDatabase(): void {
    database?.close();
    database = undefined;
  },

  async deleteDatabase(): Promise<void> {
    await runtime?.pool.wipeFiles();
  },
};
