export interface StorageUsage {
  audioBytes: number;
  attachmentBytes: number;
  databaseBytes: number;
  totalBytes: number;
}

export interface StorageStore {
  getUsage(): Promise<StorageUsage>;
  /** The write-ahead log keeps earlier versions of pages, deleted rows included. */
  truncateWriteAheadLog(): Promise<void>;
}
