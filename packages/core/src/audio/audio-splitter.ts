import type { HealthResponse } from '@saidso/contracts/health';

import type { ByteSource } from '../files/byte-source';
import type { AudioFormat } from './audio-format';

export type ChunkLimits = Pick<HealthResponse['limits'], 'maxChunkBytes' | 'maxChunkSeconds'>;

/** A self-contained audio file. */
export interface AudioPayload {
  bytes: Uint8Array;
  mimeType: string;
}

export interface AudioChunk extends AudioPayload {
  /** A packet boundary at or before the requested offset. */
  startMs: number;
  durationMs: number;
  isLast: boolean;
}

export interface AudioReader {
  /** Detected from the content. */
  format: AudioFormat;
  getDurationMs(): Promise<number>;
  readChunk(startMs: number, limits: ChunkLimits): Promise<AudioChunk>;
  close(): void;
}

export interface AudioSplitter {
  /** Rejects with `unsupported_audio` if `source` is not audio that the device can split. */
  openAudio(source: ByteSource): Promise<AudioReader>;
}
