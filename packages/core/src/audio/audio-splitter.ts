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
  format: AudioFormat;
  /** A packet boundary at or before the requested offset. Priming samples make it negative. */
  startMs: number;
  durationMs: number;
  isLast: boolean;
}

export const SEEK_INTERVAL_MS = 60_000;

/** The start of a packet in a format that has no index of its own. */
export interface SeekPoint {
  timeMs: number;
  byteOffset: number;
}

export interface AudioInspection {
  /** The format of the file's chunks, or null if the device cannot split all of it. */
  chunkFormat: AudioFormat | null;
  /** The duration that the device can read. */
  durationMs: number;
  /** The duration that the file's header or size implies, or 0 if unknown. */
  expectedDurationMs: number;
  /** The file declares no duration, and ends inside a frame or page, or before its stream does. */
  isTruncated: boolean;
  seekPoints: SeekPoint[];
}

export interface AudioReader {
  /** Reads from `startMs` until `limits`, `endMs` or the end of the audio. */
  readChunk(startMs: number, limits: ChunkLimits, endMs?: number): Promise<AudioChunk>;
  close(): void;
}

export interface AudioSplitter {
  /** Reads only the header. Rejects with `unsupported_audio` if it is of no accepted format. */
  detectFormat(source: ByteSource): Promise<AudioFormat>;
  /** Checks the whole file, in constant memory. */
  inspectAudio(source: ByteSource): Promise<AudioInspection>;
  /** The date tag, then the container's creation time, in ISO 8601. A tag may have no time. */
  readMetadataTimestamps(source: ByteSource): Promise<string[]>;
  /** Without `seekPoints`, reading an MP3, AAC or FLAC chunk parses all the audio before it. */
  openAudio(source: ByteSource, seekPoints?: SeekPoint[]): Promise<AudioReader>;
}
