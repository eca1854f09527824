import { Mutex } from 'async-mutex';

import { MIME_TYPES_BY_AUDIO_FORMAT } from '../../audio/audio-format';
import { type AudioPayload, SEEK_INTERVAL_MS, type SeekPoint } from '../../audio/audio-splitter';
import { streamBytes } from '../../files/byte-source';
import type { Device } from '../../ports/device';
import { adtsContainer } from './adts-container';
import type { CaptureContainer, FrameIndex } from './capture-container';
import { wavContainer } from './wav-container';

const CONTAINER_BY_CAPTURE_FORMAT = { wav: wavContainer, aac: adtsContainer };

type CaptureDevice = Pick<Device, 'fileSystem' | 'microphone'>;

export interface CapturedChunk extends AudioPayload {
  /** A frame boundary at or before the requested offset. */
  startMs: number;
  durationMs: number;
}

interface ByteRange {
  path: string;
  offset: number;
  sizeBytes: number;
}

function sumBytes(ranges: ByteRange[]): number {
  return ranges.reduce((total, range) => total + range.sizeBytes, 0);
}

/**
 * The part files of one capture, read as one timeline. Each pause or interruption starts a new
 * part. A general demuxer would parse a growing file from its start for every live chunk.
 */
export class CapturedAudio {
  private readonly device: CaptureDevice;
  private readonly container: CaptureContainer;
  private readonly parts: { path: string; index: FrameIndex }[] = [];
  private readonly scanMutex = new Mutex();
  private firstGrowingPartIndex = 0;

  constructor(device: CaptureDevice) {
    this.device = device;
    this.container = CONTAINER_BY_CAPTURE_FORMAT[device.microphone.format];
  }

  /** Requires that the previous part is closed. */
  addPart(path: string): void {
    this.parts.push({ path, index: this.container.createFrameIndex() });
  }

  /** Indexes newly written audio. The read methods see only what this has indexed. */
  scanParts(): Promise<{ durationMs: number; sizeBytes: number }> {
    return this.scanMutex.runExclusive(async () => {
      const lastPartIndex = Math.max(0, this.parts.length - 1);
      for (const { path, index } of this.parts.slice(this.firstGrowingPartIndex)) {
        await index.scanFrames(await this.device.fileSystem.openFile(path));
      }
      this.firstGrowingPartIndex = lastPartIndex;
      return {
        durationMs: this.countFrames() * this.container.frameMs,
        sizeBytes: sumBytes(this.listByteRanges(0, Infinity)),
      };
    });
  }

  /** Returns a self-contained audio file. `endMs` is clamped to the duration. */
  async readChunk(startMs: number, endMs: number): Promise<CapturedChunk> {
    const { frameMs, prerollFrameCount } = this.container;
    const endFrame = Math.min(Math.floor(endMs / frameMs), this.countFrames());
    const startFrame = Math.max(Math.floor(startMs / frameMs) - prerollFrameCount, 0);
    const ranges = this.listByteRanges(startFrame, endFrame);
    const header = this.container.createHeader(sumBytes(ranges));
    const bytes = new Uint8Array(header.length + sumBytes(ranges));
    bytes.set(header);
    let offset = header.length;
    for await (const block of this.streamRanges(ranges)) {
      bytes.set(block, offset);
      offset += block.length;
    }
    return {
      bytes,
      mimeType: MIME_TYPES_BY_AUDIO_FORMAT[this.device.microphone.format][0],
      startMs: startFrame * frameMs,
      durationMs: (endFrame - startFrame) * frameMs,
    };
  }

  /** Streams all parts as one audio file. */
  async *streamFile(): AsyncGenerator<Uint8Array> {
    const ranges = this.listByteRanges(0, Infinity);
    yield this.container.createHeader(sumBytes(ranges));
    yield* this.streamRanges(ranges);
  }

  /** Returns positions in the file of `streamFile`. */
  listSeekPoints(): SeekPoint[] {
    const { frameMs, needsSeekPoints } = this.container;
    if (!needsSeekPoints) return [];
    const intervalFrames = Math.ceil(SEEK_INTERVAL_MS / frameMs);
    return Array.from({ length: Math.ceil(this.countFrames() / intervalFrames) }, (_, index) => ({
      timeMs: index * intervalFrames * frameMs,
      byteOffset: sumBytes(this.listByteRanges(0, index * intervalFrames)),
    }));
  }

  async deleteParts(): Promise<void> {
    for (const { path } of this.parts.splice(0)) await this.device.fileSystem.deleteFile(path);
  }

  private countFrames(): number {
    return this.parts.reduce((total, { index }) => total + index.frameCount, 0);
  }

  private listByteRanges(startFrame: number, endFrame: number): ByteRange[] {
    const ranges: ByteRange[] = [];
    let partStartFrame = 0;
    for (const { path, index } of this.parts) {
      const start = Math.max(startFrame - partStartFrame, 0);
      const end = Math.min(endFrame - partStartFrame, index.frameCount);
      if (start < end) {
        const offset = index.getByteOffset(start);
        ranges.push({ path, offset, sizeBytes: index.getByteOffset(end) - offset });
      }
      partStartFrame += index.frameCount;
    }
    return ranges;
  }

  private async *streamRanges(ranges: ByteRange[]): AsyncGenerator<Uint8Array> {
    for (const { path, offset, sizeBytes } of ranges) {
      const file = await this.device.fileSystem.openFile(path);
      yield* streamBytes({
        sizeBytes,
        readRange: (start, end) => file.readRange(offset + start, offset + end),
      });
    }
  }
}
