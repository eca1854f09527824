import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_GIGABYTE = 1024 * BYTES_PER_MEGABYTE;

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  if (sizeBytes < BYTES_PER_GIGABYTE) return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
  return `${(sizeBytes / BYTES_PER_GIGABYTE).toFixed(1)} GB`;
}
