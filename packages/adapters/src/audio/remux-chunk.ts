import { type AudioFormat, MIME_TYPES_BY_AUDIO_FORMAT } from '@saidso/core/audio/audio-format';
import type { AudioChunk, ChunkLimits } from '@saidso/core/audio/audio-splitter';
import { AppError } from '@saidso/core/errors/app-error';
import {
  type AudioCodec,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  type OutputFormat,
  WavOutputFormat,
} from 'mediabunny';

import type { DemuxedAudio } from './demux-audio';

type ChunkFormat = Exclude<AudioFormat, 'aac'>;

/** The remainder is reserved for container headers and packet tables. */
const MAX_PAYLOAD_FRACTION = 0.9;

/** Decoders add padding, which must not push a chunk over the relay's limit. */
const DURATION_MARGIN_SECONDS = 0.5;

/** Muxers keep objects for each packet. This is two minutes or more of common lossy codecs. */
const MAX_PACKET_COUNT = 6_000;

const OUTPUT_FORMAT_FACTORIES: Record<ChunkFormat, () => OutputFormat> = {
  mp3: () => new Mp3OutputFormat(),
  wav: () => new WavOutputFormat(),
  // By default the muxer keeps every packet in memory, to write the index first.
  m4a: () => new Mp4OutputFormat({ fastStart: false }),
  ogg: () => new OggOutputFormat(),
  flac: () => new FlacOutputFormat(),
};

const CHUNK_FORMAT_BY_CODEC: Partial<Record<AudioCodec, ChunkFormat>> = {
  aac: 'm4a',
  mp3: 'mp3',
  opus: 'ogg',
  vorbis: 'ogg',
  flac: 'flac',
  alaw: 'wav',
  ulaw: 'wav',
  'pcm-u8': 'wav',
  'pcm-s16': 'wav',
  'pcm-s24': 'wav',
  'pcm-s32': 'wav',
  'pcm-f32': 'wav',
};

/** Rejects the codecs that mediabunny reads but a phone's player may not, such as AC-3. */
export function getChunkFormat(codec: AudioCodec): ChunkFormat {
  const format = CHUNK_FORMAT_BY_CODEC[codec];
  if (!format) throw new AppError('unsupported_codec', `codec ${codec} has no chunk format`);
  return format;
}

/** Copies the packets from `startMs` up to `limits` or `endMs` into a new file. */
export async function remuxChunk(
  { codec, decoderConfig, packets, firstPacket }: DemuxedAudio,
  startMs: number,
  limits: ChunkLimits,
  endMs = Infinity,
): Promise<AudioChunk> {
  const format = getChunkFormat(codec);
  const output = new Output({
    format: OUTPUT_FORMAT_FACTORIES[format](),
    target: new BufferTarget(),
  });
  const outputTrack = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(outputTrack);
  await output.start();

  const seekPacket = startMs > 0 ? await packets.getPacket(startMs / 1000) : null;
  const startPacket = seekPacket ?? firstPacket;
  const maxDurationSeconds = Math.min(
    limits.maxChunkSeconds - DURATION_MARGIN_SECONDS,
    endMs / 1000 - startPacket.timestamp,
  );
  let packet: EncodedPacket | null = startPacket;
  let durationSeconds = 0;
  let payloadBytes = 0;
  let packetCount = 0;
  do {
    const timestamp = packet.timestamp - startPacket.timestamp;
    await outputTrack.add(packet.clone({ timestamp }), { decoderConfig });
    durationSeconds = timestamp + packet.duration;
    payloadBytes += packet.byteLength;
    packetCount += 1;
    packet = await packets.getNextPacket(packet);
  } while (
    packet &&
    packetCount < MAX_PACKET_COUNT &&
    durationSeconds + packet.duration <= maxDurationSeconds &&
    payloadBytes + packet.byteLength <= limits.maxChunkBytes * MAX_PAYLOAD_FRACTION
  );
  await output.finalize();

  return {
    bytes: new Uint8Array(output.target.buffer ?? new ArrayBuffer(0)),
    mimeType: MIME_TYPES_BY_AUDIO_FORMAT[format][0],
    format,
    startMs: startPacket.timestamp * 1000,
    durationMs: durationSeconds * 1000,
    isLast: packet === null,
  };
}
