import { AppError } from '../../errors/app-error';
import type { ByteSource } from '../../files/byte-source';
import { CAPTURE_SAMPLE_RATE } from '../../ports/microphone';
import type { CaptureContainer, FrameIndex } from './capture-container';

const SAMPLE_BYTES = 2;
export const WAV_BYTES_PER_MS = (CAPTURE_SAMPLE_RATE * SAMPLE_BYTES) / 1000;
const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const CANONICAL_HEADER_BYTES = 44;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

/** iOS pads its header to 4,096 bytes with a filler chunk. */
const MAX_HEADER_BYTES = 16_384;

function findDataOffset(header: Uint8Array): number | undefined {
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= header.length) {
    const chunkId = String.fromCharCode(...header.subarray(offset, offset + 4));
    if (chunkId === 'data') return offset + CHUNK_HEADER_BYTES;
    const chunkBytes = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_BYTES + chunkBytes + (chunkBytes % 2);
  }
  return undefined;
}

/** Ignores the sizes in the header, which a recorder writes only when it closes the file. */
class WavFrameIndex implements FrameIndex {
  frameCount = 0;

  private dataOffset: number | undefined;

  async scanFrames(file: ByteSource): Promise<void> {
    if (file.sizeBytes === 0) return;
    this.dataOffset ??= findDataOffset(
      await file.readRange(0, Math.min(file.sizeBytes, MAX_HEADER_BYTES)),
    );
    if (this.dataOffset !== undefined) {
      this.frameCount = Math.floor((file.sizeBytes - this.dataOffset) / WAV_BYTES_PER_MS);
    } else if (file.sizeBytes > MAX_HEADER_BYTES) {
      throw new AppError('corrupt_file', `No data chunk in the first ${MAX_HEADER_BYTES} bytes`);
    }
  }

  getByteOffset(frameIndex: number): number {
    return (this.dataOffset ?? 0) + frameIndex * WAV_BYTES_PER_MS;
  }
}

function createWavHeader(payloadBytes: number): Uint8Array {
  const header = new Uint8Array(CANONICAL_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, CANONICAL_HEADER_BYTES - CHUNK_HEADER_BYTES + payloadBytes, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, CAPTURE_SAMPLE_RATE, true);
  view.setUint32(28, CAPTURE_SAMPLE_RATE * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, SAMPLE_BYTES * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, payloadBytes, true);
  return header;
}

export const wavContainer: CaptureContainer = {
  frameMs: 1,
  prerollFrameCount: 0,
  needsSeekPoints: false,
  createFrameIndex: () => new WavFrameIndex(),
  createHeader: createWavHeader,
};
