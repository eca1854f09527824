import type { AudioSplitter } from '@saidso/core/audio/audio-splitter';

import { demuxAudio, detectFormat } from './demux-audio';
import { readChunkFromSeekPoint } from './frame-stream';
import { inspectAudio } from './inspect-audio';
import { readMetadataTimestamps } from './metadata-timestamps';
import { remuxChunk } from './remux-chunk';

/** Splits audio at packet boundaries, without decoding it or loading the whole file. */
export const audioSplitter: AudioSplitter = {
  detectFormat,
  inspectAudio,
  readMetadataTimestamps,
  async openAudio(source, seekPoints = []) {
    const audio = await demuxAudio(source);
    return {
      readChunk: (startMs, limits, endMs) =>
        seekPoints.length > 0
          ? readChunkFromSeekPoint(source, seekPoints, startMs, limits, endMs)
          : remuxChunk(audio, startMs, limits, endMs),
      close: () => audio.close(),
    };
  },
};
