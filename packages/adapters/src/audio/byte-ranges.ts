import { concatBytes } from '@noble/hashes/utils.js';
import type { ByteSource } from '@saidso/core/files/byte-source';

const SEARCH_BLOCK_BYTES = 64 * 1024;

/** Returns a view of `source` without the bytes from `omitStart` up to `omitEnd`. */
export function omitRange(source: ByteSource, omitStart: number, omitEnd: number): ByteSource {
  const omittedByteCount = omitEnd - omitStart;
  return {
    sizeBytes: source.sizeBytes - omittedByteCount,
    async readRange(start, end) {
      if (end <= omitStart) return source.readRange(start, end);
      const tailStart = Math.max(start, omitStart) + omittedByteCount;
      const tail = await source.readRange(tailStart, end + omittedByteCount);
      return start >= omitStart
        ? tail
        : concatBytes(await source.readRange(start, omitStart), tail);
    },
  };
}

/** Reads `byteCount` bytes, or as many as remain. */
export function readUpTo(
  source: ByteSource,
  start: number,
  byteCount: number,
): Promise<Uint8Array> {
  return source.readRange(start, Math.min(start + byteCount, source.sizeBytes));
}

export function hasBytesAt(bytes: Uint8Array, offset: number, pattern: Uint8Array): boolean {
  return pattern.every((byte, index) => bytes[offset + index] === byte);
}

/** Returns the offset of the first occurrence of `pattern`, which must occur in `source`. */
export async function findBytes(source: ByteSource, pattern: Uint8Array): Promise<number> {
  for (let start = 0; start < source.sizeBytes; start += SEARCH_BLOCK_BYTES) {
    const block = await readUpTo(source, start, SEARCH_BLOCK_BYTES + pattern.length);
    const index = block.findIndex(
      (byte, offset) => byte === pattern[0] && hasBytesAt(block, offset, pattern),
    );
    if (index >= 0) return start + index;
  }
  throw new Error(`pattern of ${pattern.length} bytes does not occur in source`);
}
