import type { ByteSource } from '../../files/byte-source';

/** Locates the complete frames of one file, which may still be growing or may end mid-frame. */
export interface FrameIndex {
  readonly frameCount: number;
  /** Indexes the frames that were appended since the previous call. */
  scanFrames(file: ByteSource): Promise<void>;
  /** For `frameIndex` equal to `frameCount`, returns the end of the last frame. */
  getByteOffset(frameIndex: number): number;
}

/** A file format in which any run of frames, after a header, is a valid file. */
export interface CaptureContainer {
  frameMs: number;
  /** The earlier frames that a decoder needs to decode a frame correctly. */
  prerollFrameCount: number;
  /** Frames vary in size, so a byte offset cannot be computed from a time. */
  needsSeekPoints: boolean;
  createFrameIndex(): FrameIndex;
  createHeader(payloadBytes: number): Uint8Array;
}
