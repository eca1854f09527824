import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { FileHandle } from 'node:fs/promises';

import { createChildEnvironment } from '../../child-environment';
import { RelayError } from '../../relay-error';

/** Excludes playlist formats, with which an upload could make ffmpeg open other files. */
const INPUT_FORMATS = 'aac,aiff,amr,caf,flac,matroska,mov,mp3,ogg,w64,wav';

const INPUT_ARGUMENTS = [
  ['-nostdin', '-y'],
  ['-loglevel', 'error'],
  ['-protocol_whitelist', 'file'],
  ['-format_whitelist', INPUT_FORMATS],
  ['-i', '/dev/fd/3'],
  ['-map', '0:a:0'],
  ['-map_metadata', '-1'],
  ['-map_chapters', '-1'],
].flat();

/** The path at which ffmpeg sees `outputFile`. */
export const OUTPUT_FILE_PATH = '/dev/fd/4';

/** Returns a filter that limits audio to stereo at the nearest of `sampleRates`. */
export function createDownmixFilter(sampleRates: number[]): string {
  return [
    // By default ffmpeg drops the low-frequency channel, which it takes a third microphone to be.
    'aresample=lfe_mix_level=1:rematrix_maxval=1',
    `aformat=sample_rates=${sampleRates.join('|')}:channel_layouts=mono|stereo`,
    // Closes the gaps that damaged packets leave, so that times equal sample counts.
    'asetpts=N/SR/TB',
  ].join(',');
}

interface FfmpegOptions {
  inputFile: FileHandle;
  outputFile?: FileHandle;
  outputArguments: string[];
  signal: AbortSignal;
}

/** Runs ffmpeg on the first audio stream of `inputFile`, and returns its standard output. */
export async function runFfmpeg(options: FfmpegOptions): Promise<Buffer> {
  const { inputFile, outputFile, outputArguments, signal } = options;
  const child = spawn('ffmpeg', [...INPUT_ARGUMENTS, ...outputArguments], {
    stdio: ['ignore', 'pipe', 'ignore', inputFile.fd, outputFile?.fd ?? 'ignore'],
    env: createChildEnvironment(),
    signal,
    killSignal: 'SIGKILL',
  });
  const chunks: Buffer[] = [];
  child.stdout?.on('data', (chunk: Buffer) => chunks.push(chunk));

  const [exitCode] = await once(child, 'close').catch((error: unknown) => {
    signal.throwIfAborted();
    throw new RelayError('engine_failed', `ffmpeg must be on the relay's PATH: ${String(error)}`);
  });
  if (exitCode === null) {
    throw new RelayError('engine_failed', `ffmpeg exited with ${child.signalCode}`);
  }
  if (exitCode !== 0) {
    throw new RelayError('unsupported_audio', 'body has no audio stream that ffmpeg can decode');
  }
  return Buffer.concat(chunks);
}
