import { MAX_CHUNK_SECONDS } from '@saidso/contracts/limits';

import { RelayError } from '../../relay-error';
import { mixToMono } from './mix-to-mono';
import { parseWav, type PcmAudio } from './parse-wav';
import { createDownmixFilter, runFfmpeg } from './run-ffmpeg';
import { SAMPLE_RATE } from './sample-format';
import { withUnlinkedFile } from './unlinked-file';

/** A chunk ends on a packet boundary, so it can exceed the limit slightly. */
const MAX_DECODED_SECONDS = MAX_CHUNK_SECONDS + 1;

const DECODE_ARGUMENTS = [
  ['-filter:a', createDownmixFilter([SAMPLE_RATE])],
  // Bounds the output of a small file that decodes to hours.
  ['-t', String(MAX_DECODED_SECONDS + 1)],
  ['-codec:a', 'pcm_s16le'],
  ['-flush_packets', '0'],
  ['-f', 'wav', 'pipe:1'],
].flat();

async function decodeWithFfmpeg(file: Buffer, signal: AbortSignal): Promise<PcmAudio | undefined> {
  const wav = await withUnlinkedFile([file], (inputFile) =>
    runFfmpeg({ inputFile, outputArguments: DECODE_ARGUMENTS, signal }),
  );
  return parseWav(wav);
}

/** Decodes an audio file, identified by its content, to 16 kHz mono samples. */
export async function decodeAudio(file: Buffer, signal: AbortSignal): Promise<Float32Array> {
  if (file.length === 0) throw new RelayError('empty_audio', 'body has 0 bytes');
  const audio = parseWav(file) ?? (await decodeWithFfmpeg(file, signal));
  if (audio === undefined) throw new RelayError('empty_audio', 'body decodes to 0 samples');

  const seconds = audio.interleavedSamples.length / audio.channelCount / SAMPLE_RATE;
  if (seconds > MAX_DECODED_SECONDS) {
    throw new RelayError(
      'audio_too_long',
      `body decodes to at least ${Math.floor(seconds)} s; the limit is ${MAX_CHUNK_SECONDS} s`,
    );
  }
  return mixToMono(audio);
}
