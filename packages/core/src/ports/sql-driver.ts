export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Executes one statement and returns each row as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database with a raw SQLCipher key. Rejects if the cipher is not active. */
  openConnection(hexKey: string): Promise<SqlConnection>;
  /** Requires that no connection is open. Succeeds if the database does not exist. */
  deleteDatabase(): Promise<void>;
}
