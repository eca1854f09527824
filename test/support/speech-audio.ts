import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export interface SpeechOptions {
  /** `slt` is a female voice; the others are male. */
  voice?: 'slt' | 'rms' | 'awb' | 'kal16';
  sampleRate?: number;
  channelCount?: number;
  leadingSilenceSeconds?: number;
  trailingSilenceSeconds?: number;
  /** Further ffmpeg output options, such as `['-c:a', 'alac']`. */
  outputArguments?: string[];
}

export async function executeFfmpeg(ffmpegArguments: string[], cwd?: string) {
  await promisify(execFile)('ffmpeg', ['-nostdin', '-v', 'error', '-y', ...ffmpegArguments], {
    cwd,
  });
}

/** Writes `text` as speech. The extension of `outputPath` selects the format. */
export async function synthesizeSpeech(
  text: string,
  outputPath: string,
  options: SpeechOptions = {},
) {
  const {
    voice = 'slt',
    sampleRate = 16_000,
    channelCount = 1,
    leadingSilenceSeconds = 0,
    trailingSilenceSeconds = 0,
    outputArguments = [],
  } = options;
  const filters = [
    // A text file avoids the escaping rules of filter graphs.
    `flite=textfile=text.txt:voice=${voice}`,
    `adelay=${leadingSilenceSeconds * 1000}`,
    ...(trailingSilenceSeconds > 0 ? [`apad=pad_dur=${trailingSilenceSeconds}`] : []),
  ];
  const input = ['-f', 'lavfi', '-i', filters.join(',')];
  const format = ['-ar', String(sampleRate), '-ac', String(channelCount)];

  const directory = await mkdtemp(join(tmpdir(), 'saidso-flite-'));
  try {
    await writeFile(join(directory, 'text.txt'), `${text}\0`);
    await executeFfmpeg([...input, ...format, ...outputArguments, resolve(outputPath)], directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
