export interface StorageUsage {
  audioBytes: number;
  attachmentBytes: number;
  databaseBytes: number;
  totalBytes: number;
}

export interface StorageStore {
  getUsage(): Promise<StorageUsage>;
}
