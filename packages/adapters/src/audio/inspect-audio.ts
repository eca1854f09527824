import { createView } from '@noble/hashes/utils.js';
import type { AudioFormat } from '@saidso/core/audio/audio-format';
import type { AudioInspection } from '@saidso/core/audio/audio-splitter';
import { normalizeError } from '@saidso/core/errors/app-error';
import type { ByteSource } from '@saidso/core/files/byte-source';

import {
  type DemuxedAudio,
  detectFormat,
  getHeaderDurationMs,
  withDemuxedAudio,
} from './demux-audio';
import { inspectFrameStream } from './frame-stream';
import { scanOggPages } from './ogg-pages';
import { getChunkFormat } from './remux-chunk';

/** A recorder that cannot seek in its output writes a size of about 2 or 4 GiB. */
const MIN_PLACEHOLDER_RIFF_BYTES = 0x7fff_0000;
const MAX_WAV_HEADER_BYTES = 4096;

async function inspectTrack({ codec, track }: DemuxedAudio): Promise<AudioInspection> {
  const durationMs = 1000 * (await track.computeDuration());
  const chunkFormat = getChunkFormat(codec);
  return {
    chunkFormat,
    durationMs,
    expectedDurationMs: durationMs,
    isTruncated: false,
    seekPoints: [],
  };
}

/** Only the bytes within both the file and its RIFF size are read; any others are lost audio. */
async function inspectWav(source: ByteSource, audio: DemuxedAudio): Promise<AudioInspection> {
  const inspection = await inspectTrack(audio);
  const riffBytes = createView(await source.readRange(4, 8)).getUint32(0, true);
  if (riffBytes === 0 || riffBytes >= MIN_PLACEHOLDER_RIFF_BYTES) return inspection;
  const sizeRatio = Math.max(riffBytes, source.sizeBytes) / Math.min(riffBytes, source.sizeBytes);
  return { ...inspection, expectedDurationMs: inspection.durationMs * sizeRatio };
}

async function inspectM4a(_source: ByteSource, audio: DemuxedAudio): Promise<AudioInspection> {
  return { ...(await inspectTrack(audio)), expectedDurationMs: await getHeaderDurationMs(audio) };
}

async function inspectOgg(source: ByteSource, audio: DemuxedAudio): Promise<AudioInspection> {
  const inspection = await inspectTrack(audio);
  const { isSingleStream, isTruncated } = await scanOggPages(source);
  return {
    ...inspection,
    isTruncated,
    chunkFormat: isSingleStream ? inspection.chunkFormat : null,
  };
}

const INSPECTOR_BY_FORMAT = {
  mp3: inspectFrameStream,
  aac: inspectFrameStream,
  flac: inspectFrameStream,
  wav: inspectWav,
  m4a: inspectM4a,
  ogg: inspectOgg,
} satisfies Record<AudioFormat, unknown>;

export async function inspectAudio(source: ByteSource): Promise<AudioInspection> {
  const format = await detectFormat(source);
  try {
    return await withDemuxedAudio(source, (audio) => INSPECTOR_BY_FORMAT[format](source, audio));
  } catch (error) {
    const { code } = normalizeError(error);
    // A recorder that crashed leaves its samples behind a header that declares none.
    const isUnfinalizedWav =
      code === 'empty_audio' && format === 'wav' && source.sizeBytes > MAX_WAV_HEADER_BYTES;
    if (code !== 'unsupported_codec' && !isUnfinalizedWav) throw error;
    return {
      chunkFormat: null,
      durationMs: 0,
      expectedDurationMs: 0,
      isTruncated: false,
      seekPoints: [],
    };
  }
}
