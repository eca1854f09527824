import type { ByteStream } from '@saidso/core/files/byte-source';

/** Regroups a stream into blocks of `blockSize` bytes. Only the last block can be shorter. */
export async function* splitIntoBlocks(
  stream: ByteStream,
  blockSize: number,
): AsyncGenerator<Uint8Array> {
  let block = new Uint8Array(blockSize);
  let blockLength = 0;
  for await (const chunk of stream) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const slice = chunk.subarray(chunkOffset, chunkOffset + blockSize - blockLength);
      block.set(slice, blockLength);
      blockLength += slice.length;
      chunkOffset += slice.length;
      if (blockLength === blockSize) {
        yield block;
        block = new Uint8Array(blockSize);
        blockLength = 0;
      }
    }
  }
  if (blockLength > 0) yield block.slice(0, blockLength);
}
