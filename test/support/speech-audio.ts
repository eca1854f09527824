import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

interface SpeechOptions {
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

/**
 * Returns the output of an ffmpeg filter graph, which can read `textByFileName`. The extension of
 * `fileName` selects the format.
 */
export async function generateAudio(
  filterGraph: string,
  fileName = 'audio.wav',
  outputArguments: string[] = [],
  textByFileName: Record<string, string> = {},
) {
  const directory = await mkdtemp(join(tmpdir(), 'saidso-fixture-'));
  try {
    for (const [name, text] of Object.entries(textByFileName)) {
      await writeFile(join(directory, name), text);
    }
    await executeFfmpeg(
      ['-f', 'lavfi', '-i', filterGraph, ...outputArguments, fileName],
      directory,
    );
    return await readFile(join(directory, fileName));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns `text` as speech. The extension of `fileName` selects the format. */
export function generateSpeech(text: string, fileName: string, options: SpeechOptions = {}) {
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
  const formatArguments = ['-ar', String(sampleRate), '-ac', String(channelCount)];
  return generateAudio(filters.join(','), fileName, [...formatArguments, ...outputArguments], {
    'text.txt': `${text}\0`,
  });
}

/** Writes `text` as speech. The extension of `outputPath` selects the format. */
export async function synthesizeSpeech(text: string, outputPath: string, options?: SpeechOptions) {
  await writeFile(outputPath, await generateSpeech(text, basename(outputPath), options));
}

/** Returns a filter chain that speaks `text`, which must contain no apostrophe or colon. */
export function createSpeechFilter(text: string, voice: SpeechOptions['voice'] = 'slt') {
  return `flite=text='${text}':voice=${voice}`;
}

/** Returns a filter graph that plays `filterChains` one after another. */
export function concatenateFilters(filterChains: string[]) {
  const sources = filterChains.map((chain, index) => `${chain}[part${index}];`).join('');
  const labels = filterChains.map((_, index) => `[part${index}]`).join('');
  return `${sources}${labels}concat=n=${filterChains.length}:v=0:a=1`;
}
