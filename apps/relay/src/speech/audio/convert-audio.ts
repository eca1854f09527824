import type { FileHandle } from 'node:fs/promises';

import { RelayError } from '../../relay-error';
import type { Upload } from './partial-uploads';
import { createDownmixFilter, OUTPUT_FILE_PATH, runFfmpeg } from './run-ffmpeg';
import { openUnlinkedFile } from './unlinked-file';

/** 2 kbit/s is below every speech codec, so only a decompression bomb has a lower bit rate. */
const MIN_INPUT_BYTES_PER_SECOND = 250;
const MIN_DURATION_LIMIT_SECONDS = 20 * 60;
const MAX_DURATION_LIMIT_SECONDS = 24 * 60 * 60;

/** Fragments of 30 s each have their own packet index, so the app never loads one for all the audio. */
export const MUX_ARGUMENTS = [
  ['-f', 'ipod'],
  ['-frag_duration', '30000000'],
  // `delay_moov` keeps the edit list, which removes the encoder's delay.
  ['-movflags', 'delay_moov+default_base_moof'],
].flat();

const ENCODE_ARGUMENTS = [
  ['-filter:a', createDownmixFilter([16_000, 22_050, 24_000, 32_000, 44_100, 48_000])],
  ['-codec:a', 'aac'],
  ['-aac_coder', 'fast'],
  ['-abort_on', 'empty_output'],
  ['-progress', 'pipe:1'],
  MUX_ARGUMENTS,
].flat();

interface ConvertedAudio {
  /** AAC in M4A. The caller closes it. */
  file: FileHandle;
  byteCount: number;
}

function getDurationLimitSeconds(inputByteCount: number): number {
  const seconds = Math.round(inputByteCount / MIN_INPUT_BYTES_PER_SECOND);
  return Math.min(Math.max(seconds, MIN_DURATION_LIMIT_SECONDS), MAX_DURATION_LIMIT_SECONDS);
}

function parseOutputSeconds(progressReport: string): number {
  const microseconds = [...progressReport.matchAll(/^out_time_us=(\d+)$/gm)].at(-1)?.[1];
  return Number(microseconds ?? 0) / 1e6;
}

export async function convertAudio(
  { file: inputFile, byteCount }: Upload,
  signal: AbortSignal,
): Promise<ConvertedAudio> {
  const outputFile = await openUnlinkedFile();
  try {
    if (byteCount === 0) throw new RelayError('empty_audio', 'body has 0 bytes');
    const limitSeconds = getDurationLimitSeconds(byteCount);
    const outputArguments = [...ENCODE_ARGUMENTS, '-t', `${limitSeconds + 1}`, OUTPUT_FILE_PATH];
    const report = await runFfmpeg({ inputFile, outputFile, outputArguments, signal });

    const seconds = parseOutputSeconds(report.toString());
    if (seconds > limitSeconds) {
      throw new RelayError(
        'audio_too_long',
        `body of ${byteCount} bytes decodes to more than its limit of ${limitSeconds} s`,
      );
    }
    return { file: outputFile, byteCount: (await outputFile.stat()).size };
  } catch (error) {
    await outputFile.close();
    throw error;
  }
}
