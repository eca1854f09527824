import type { AudioFormat } from '@saidso/core/audio/audio-format';
import type { AudioReader, AudioSplitter } from '@saidso/core/audio/audio-splitter';
import { AppError } from '@saidso/core/errors/app-error';
import {
  ADTS,
  CustomSource,
  EncodedPacketSink,
  FLAC,
  Input,
  type InputFormat,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
} from 'mediabunny';

import { remuxChunk } from './remux-chunk';

const AUDIO_FORMAT_BY_CONTAINER = new Map<InputFormat, AudioFormat>([
  [MP4, 'm4a'],
  [QTFF, 'm4a'],
  [WAVE, 'wav'],
  [OGG, 'ogg'],
  [FLAC, 'flac'],
  [MP3, 'mp3'],
  [ADTS, 'aac'],
]);

async function createAudioReader(input: Input): Promise<AudioReader> {
  const format = AUDIO_FORMAT_BY_CONTAINER.get(await input.getFormat());
  const track = await input.getPrimaryAudioTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!format || !track || !codec || !decoderConfig) {
    throw new AppError('unsupported_audio', 'source has no audio track with a supported codec');
  }
  const packets = new EncodedPacketSink(track);
  if (!(await packets.getFirstPacket()))
    throw new AppError('empty_audio', 'source has 0 audio packets');
  return {
    format,
    getDurationMs: async () =>
      1000 * ((await track.getDurationFromMetadata()) ?? (await track.computeDuration())),
    readChunk: (startMs, limits) =>
      remuxChunk({ format, codec, decoderConfig, packets }, startMs, limits),
    close: () => input.dispose(),
  };
}

/** Splits audio at packet boundaries, without decoding it or loading the whole file. */
export const audioSplitter: AudioSplitter = {
  async openAudio(source) {
    const input = new Input({
      formats: [...AUDIO_FORMAT_BY_CONTAINER.keys()],
      source: new CustomSource({
        getSize: () => source.sizeBytes,
        read: (start, end) => source.readRange(start, end),
        prefetchProfile: 'fileSystem',
      }),
    });
    try {
      return await createAudioReader(input);
    } catch (cause) {
      input.dispose();
      if (cause instanceof AppError) throw cause;
      throw new AppError('unsupported_audio', `Cannot parse source: ${String(cause)}`, { cause });
    }
  },
};
