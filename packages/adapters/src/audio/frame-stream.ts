import {
  type AudioChunk,
  type AudioInspection,
  type ChunkLimits,
  SEEK_INTERVAL_MS,
  type SeekPoint,
} from '@saidso/core/audio/audio-splitter';
import type { ByteSource } from '@saidso/core/files/byte-source';
import type { EncodedPacket } from 'mediabunny';

import { findBytes, hasBytesAt, omitRange, readUpTo } from './byte-ranges';
import { type DemuxedAudio, getHeaderDurationMs, withDemuxedAudio } from './demux-audio';
import { getChunkFormat, remuxChunk } from './remux-chunk';

// MP3, ADTS and FLAC files are a header followed by frames, with no index. The header followed by
// any later frame is also a valid file, so the demuxer can start at a seek point.

/** Allows for trailing tags and an incomplete last frame. */
const MAX_TRAILING_BYTES = 2048;

/** Every frame starts with it, and no tag format does. */
const FRAME_SYNC_BYTE = 0xff;

interface FrameSpan {
  durationMs: number;
  byteCount: number;
  /** The last frame that was read. It is not counted, and starts the next span. */
  boundaryFrame: EncodedPacket;
  isLast: boolean;
}

async function scanSpan({ packets, firstPacket }: DemuxedAudio): Promise<FrameSpan> {
  let frame = firstPacket;
  let byteCount = 0;
  for (;;) {
    const durationMs = (frame.timestamp - firstPacket.timestamp) * 1000;
    const nextFrame = await packets.getNextPacket(frame);
    if (!nextFrame || durationMs >= SEEK_INTERVAL_MS) {
      return { durationMs, byteCount, boundaryFrame: frame, isLast: !nextFrame };
    }
    byteCount += frame.byteLength;
    frame = nextFrame;
  }
}

export async function inspectFrameStream(
  source: ByteSource,
  { codec, packets, firstPacket }: DemuxedAudio,
): Promise<AudioInspection> {
  const headerBytes = await findBytes(source, firstPacket.data);
  const seekPoints: SeekPoint[] = [];
  let timeMs = 0;
  let byteOffset = headerBytes;
  let span: FrameSpan;
  let isContiguous: boolean;
  do {
    seekPoints.push({ timeMs, byteOffset });
    span = await withDemuxedAudio(omitRange(source, headerBytes, byteOffset), scanSpan);
    timeMs += span.durationMs;
    byteOffset += span.byteCount;
    const { data } = span.boundaryFrame;
    isContiguous = hasBytesAt(await readUpTo(source, byteOffset, data.length), 0, data);
  } while (isContiguous && !span.isLast);

  const durationMs = timeMs + (firstPacket.timestamp + span.boundaryFrame.duration) * 1000;
  const endOffset = byteOffset + span.boundaryFrame.byteLength;
  const isComplete = isContiguous && source.sizeBytes - endOffset <= MAX_TRAILING_BYTES;
  const secondPacket = await packets.getNextPacket(firstPacket);
  const prefixBytes = headerBytes + firstPacket.byteLength + (secondPacket?.byteLength ?? 0);
  // Given the whole of an MP3 that declares no duration, mediabunny guesses one from its size.
  const prefix = omitRange(source, prefixBytes, source.sizeBytes);
  const headerDurationMs = await withDemuxedAudio(prefix, getHeaderDurationMs);
  const extrapolatedMs =
    (durationMs * (source.sizeBytes - headerBytes)) / (endOffset - headerBytes);
  const hasHeaderDuration = headerDurationMs >= durationMs;
  const hasIncompleteFrame =
    isComplete &&
    endOffset < source.sizeBytes &&
    (await readUpTo(source, endOffset, 1))[0] === FRAME_SYNC_BYTE;
  return {
    chunkFormat: isComplete ? getChunkFormat(codec) : null,
    durationMs,
    expectedDurationMs: isComplete || hasHeaderDuration ? headerDurationMs : extrapolatedMs,
    isTruncated: hasIncompleteFrame && !hasHeaderDuration,
    seekPoints,
  };
}

export async function readChunkFromSeekPoint(
  source: ByteSource,
  seekPoints: SeekPoint[],
  startMs: number,
  limits: ChunkLimits,
  endMs = Infinity,
): Promise<AudioChunk> {
  const headerBytes = seekPoints[0]?.byteOffset ?? 0;
  const { timeMs = 0, byteOffset = headerBytes } =
    seekPoints.findLast((point) => point.timeMs <= startMs) ?? {};
  const chunk = await withDemuxedAudio(omitRange(source, headerBytes, byteOffset), (audio) =>
    remuxChunk(audio, startMs - timeMs, limits, endMs - timeMs),
  );
  return { ...chunk, startMs: timeMs + chunk.startMs };
}
