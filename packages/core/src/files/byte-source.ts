/** Random access to bytes that may not fit in memory. */
export interface ByteSource {
  sizeBytes: number;
  /** `end` is exclusive and at most `sizeBytes`. */
  readRange(start: number, end: number): Promise<Uint8Array>;
}

export type ByteStream = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

const STREAM_CHUNK_BYTES = 1024 * 1024;

export async function* streamBytes(source: ByteSource): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < source.sizeBytes; start += STREAM_CHUNK_BYTES) {
    yield await source.readRange(start, Math.min(start + STREAM_CHUNK_BYTES, source.sizeBytes));
  }
}
