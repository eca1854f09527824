import { type AudioFormat, MIME_TYPES_BY_AUDIO_FORMAT } from '@saidso/core/audio/audio-format';
import type { AudioChunk, ChunkLimits } from '@saidso/core/audio/audio-splitter';
import {
  type AudioCodec,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacketSink,
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  WavOutputFormat,
} from 'mediabunny';

/** The remainder is reserved for container headers and packet tables. */
const MAX_PAYLOAD_FRACTION = 0.9;

/** Decoders add padding, which must not push a chunk over the relay's limit. */
const DURATION_MARGIN_SECONDS = 0.5;

const OUTPUT_FORMAT_CLASSES = {
  mp3: Mp3OutputFormat,
  wav: WavOutputFormat,
  m4a: Mp4OutputFormat,
  ogg: OggOutputFormat,
  flac: FlacOutputFormat,
};

export interface DemuxedTrack {
  format: AudioFormat;
  codec: AudioCodec;
  decoderConfig: AudioDecoderConfig;
  packets: EncodedPacketSink;
}

/** Copies the packets from `startMs` up to `limits` into a new file. Raw AAC becomes M4A. */
export async function remuxChunk(
  { format, codec, decoderConfig, packets }: DemuxedTrack,
  startMs: number,
  limits: ChunkLimits,
): Promise<AudioChunk> {
  const outputFormat = format === 'aac' ? 'm4a' : format;
  const output = new Output({
    format: new OUTPUT_FORMAT_CLASSES[outputFormat](),
    target: new BufferTarget(),
  });
  const outputTrack = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(outputTrack);
  await output.start();

  let packet =
    startMs > 0 ? await packets.getPacket(startMs / 1000) : await packets.getFirstPacket();
  const startSeconds = packet?.timestamp ?? 0;
  let durationSeconds = 0;
  let payloadBytes = 0;
  while (
    packet &&
    durationSeconds + packet.duration <= limits.maxChunkSeconds - DURATION_MARGIN_SECONDS &&
    payloadBytes + packet.byteLength <= limits.maxChunkBytes * MAX_PAYLOAD_FRACTION
  ) {
    const timestamp = packet.timestamp - startSeconds;
    await outputTrack.add(packet.clone({ timestamp }), { decoderConfig });
    durationSeconds = timestamp + packet.duration;
    payloadBytes += packet.byteLength;
    packet = await packets.getNextPacket(packet);
  }
  await output.finalize();

  return {
    bytes: new Uint8Array(output.target.buffer ?? new ArrayBuffer(0)),
    mimeType: MIME_TYPES_BY_AUDIO_FORMAT[outputFormat][0],
    startMs: Math.max(0, startSeconds * 1000),
    durationMs: durationSeconds * 1000,
    isLast: packet === null,
  };
}
