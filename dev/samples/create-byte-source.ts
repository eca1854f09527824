import type { ByteSource } from '@saidso/core/files/byte-source';

export function createByteSource(bytes: Uint8Array): ByteSource {
  return { sizeBytes: bytes.length, readRange: async (start, end) => bytes.subarray(start, end) };
}
