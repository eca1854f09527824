import type { ByteSource } from '../../files/byte-source';
import { CAPTURE_SAMPLE_RATE } from '../../ports/microphone';
import type { CaptureContainer, FrameIndex } from './capture-container';

const FRAME_SAMPLE_COUNT = 1024;
const FRAME_HEADER_BYTES = 7;
const SCAN_BLOCK_BYTES = 256 * 1024;

/** Twelve sync bits and two layer bits, without the version and CRC flags. */
const SYNC_MASK = 0xfff6;
const SYNC_WORD = 0xfff0;

/** Returns the 13-bit length field, which includes the header, or 0 if no frame starts here. */
function readFrameLength(block: DataView, offset: number): number {
  if ((block.getUint16(offset) & SYNC_MASK) !== SYNC_WORD) return 0;
  return (block.getUint32(offset + 2) >>> 5) & 0x1fff;
}

class AdtsFrameIndex implements FrameIndex {
  private readonly frameEndOffsets: number[] = [];
  private scannedBytes = 0;

  get frameCount(): number {
    return this.frameEndOffsets.length;
  }

  async scanFrames(file: ByteSource): Promise<void> {
    let blockEnd = this.scannedBytes;
    while (blockEnd < file.sizeBytes) {
      blockEnd = Math.min(this.scannedBytes + SCAN_BLOCK_BYTES, file.sizeBytes);
      const block = await file.readRange(this.scannedBytes, blockEnd);
      this.scanBlock(new DataView(block.buffer, block.byteOffset, block.length));
    }
  }

  getByteOffset(frameIndex: number): number {
    return this.frameEndOffsets[frameIndex - 1] ?? 0;
  }

  private scanBlock(block: DataView): void {
    let offset = 0;
    while (offset + FRAME_HEADER_BYTES <= block.byteLength) {
      const frameLength = readFrameLength(block, offset);
      if (offset + frameLength > block.byteLength) break;
      if (frameLength < FRAME_HEADER_BYTES) {
        // A power loss can leave zeroed bytes between valid frames.
        offset += 1;
      } else {
        offset += frameLength;
        this.frameEndOffsets.push(this.scannedBytes + offset);
      }
    }
    this.scannedBytes += offset;
  }
}

export const adtsContainer: CaptureContainer = {
  frameMs: (FRAME_SAMPLE_COUNT * 1000) / CAPTURE_SAMPLE_RATE,
  prerollFrameCount: 1,
  needsSeekPoints: true,
  createFrameIndex: () => new AdtsFrameIndex(),
  createHeader: () => new Uint8Array(),
};
