import type { AudioFormat } from '@saidso/core/audio/audio-format';
import { AppError } from '@saidso/core/errors/app-error';
import type { ByteSource } from '@saidso/core/files/byte-source';
import {
  ADTS,
  type AudioCodec,
  CustomSource,
  type EncodedPacket,
  EncodedPacketSink,
  FLAC,
  Input,
  type InputAudioTrack,
  type InputFormat,
  MP3,
  MP4,
  OGG,
  QTFF,
  UnsupportedInputFormatError,
  WAVE,
} from 'mediabunny';

const AUDIO_FORMAT_BY_CONTAINER = new Map<InputFormat, AudioFormat>([
  [MP4, 'm4a'],
  [QTFF, 'm4a'],
  [WAVE, 'wav'],
  [OGG, 'ogg'],
  [FLAC, 'flac'],
  [MP3, 'mp3'],
  [ADTS, 'aac'],
]);

export interface DemuxedAudio {
  track: InputAudioTrack;
  codec: AudioCodec;
  decoderConfig: AudioDecoderConfig;
  packets: EncodedPacketSink;
  firstPacket: EncodedPacket;
  close(): void;
}

export function createInput(source: ByteSource): Input {
  return new Input({
    formats: [...AUDIO_FORMAT_BY_CONTAINER.keys()],
    source: new CustomSource({
      getSize: () => source.sizeBytes,
      read: (start, end) => source.readRange(start, end),
      prefetchProfile: 'fileSystem',
      maxCacheSize: 1024 * 1024,
      // A failed prefetch is repeated, and then reported, by the read that needs its bytes.
      handleUnhandledError: () => {},
    }),
  });
}

function convertParseError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const message = `Cannot parse source: ${String(cause)}`;
  if (cause instanceof UnsupportedInputFormatError) {
    return new AppError('unsupported_audio', message, { cause });
  }
  // mediabunny has no error class for a WAV codec that it lacks.
  const code = message.includes('Unsupported WAVE') ? 'unsupported_codec' : 'damaged_audio';
  return new AppError(code, message, { cause });
}

export async function detectFormat(source: ByteSource): Promise<AudioFormat> {
  const input = createInput(source);
  try {
    const format = AUDIO_FORMAT_BY_CONTAINER.get(await input.getFormat());
    if (!format) throw new UnsupportedInputFormatError();
    return format;
  } catch (cause) {
    throw convertParseError(cause);
  } finally {
    input.dispose();
  }
}

async function readPrimaryTrack(input: Input): Promise<DemuxedAudio> {
  const track = await input.getPrimaryAudioTrack();
  // mediabunny lists no track for an Ogg stream whose codec it lacks, such as FLAC.
  if (!track && (await input.getFormat()) !== OGG) {
    throw new AppError('empty_audio', 'source has no audio track');
  }
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig) {
    throw new AppError('unsupported_codec', 'source has no audio track with a supported codec');
  }
  const packets = new EncodedPacketSink(track);
  const firstPacket = await packets.getFirstPacket();
  if (!firstPacket) throw new AppError('empty_audio', 'source has 0 audio packets');
  return { track, codec, decoderConfig, packets, firstPacket, close: () => input.dispose() };
}

export async function demuxAudio(source: ByteSource): Promise<DemuxedAudio> {
  const input = createInput(source);
  try {
    return await readPrimaryTrack(input);
  } catch (cause) {
    input.dispose();
    throw convertParseError(cause);
  }
}

export async function withDemuxedAudio<Result>(
  source: ByteSource,
  operation: (audio: DemuxedAudio) => Promise<Result>,
): Promise<Result> {
  const audio = await demuxAudio(source);
  return operation(audio).finally(() => audio.close());
}

/** Returns 0 if the header declares no duration. */
export async function getHeaderDurationMs({ track }: DemuxedAudio): Promise<number> {
  return 1000 * ((await track.getDurationFromMetadata()) ?? 0);
}
