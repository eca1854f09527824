import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';

const BYTES_PER_KILOBYTE = 1024;

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
