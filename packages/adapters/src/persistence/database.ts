import type { ChangeFeed, ChangeListener, ChangeTopic } from '@saidso/core/change-feed';
import type { SqlConnection } from '@saidso/core/ports/sql-driver';
import type { Unsubscribe } from '@saidso/core/ports/unsubscribe';
import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type Transaction = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values' | '$count'>;

function createDrizzle(executeStatement: SqlConnection['executeStatement']): SqliteRemoteDatabase {
  return drizzle(
    async (statement, parameters, method) => {
      if (method === 'get') {
        throw new Error('method "get" is unsupported; destructure the first row');
      }
      return { rows: await executeStatement(statement, parameters) };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

/**
 * One keyed connection behind a mutex, so that no statement runs inside another caller's
 * transaction. expo-sqlite's own exclusive transactions open a second connection without the key.
 */
export class Database implements ChangeFeed {
  /** Inside `runTransaction`, read through the transaction: this would wait for it forever. */
  readonly reader: Reader;

  private readonly connection: SqlConnection;
  private readonly transaction: Transaction;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  constructor(connection: SqlConnection) {
    this.connection = connection;
    this.transaction = createDrizzle((statement, parameters) =>
      connection.executeStatement(statement, parameters),
    );
    this.reader = createDrizzle((statement, parameters) =>
      this.mutex.runExclusive(() => connection.executeStatement(statement, parameters)),
    );
  }

  /** Commits `work` atomically, then reports `topics` to the listeners. */
  async runTransaction<Result>(
    topics: readonly ChangeTopic[],
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.mutex.runExclusive(() => this.commitOrRollBack(work));
    for (const listener of this.listeners) listener(topics);
    return result;
  }

  /** Like `runTransaction`, and leaves no copy of the rows that `work` deletes. */
  async runDeletion<Result>(
    topics: readonly ChangeTopic[],
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.runTransaction(topics, work);
    // The write-ahead log keeps earlier versions of pages. A checkpoint cannot run in a transaction.
    await this.reader.values(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
    return result;
  }

  subscribe(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private async commitOrRollBack<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    await this.connection.executeStatement('BEGIN IMMEDIATE', []);
    try {
      const result = await work(this.transaction);
      await this.connection.executeStatement('COMMIT', []);
      return result;
    } catch (error) {
      // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK's error would hide the cause.
      await this.connection.executeStatement('ROLLBACK', []).catch(() => []);
      throw error;
    }
  }
}
