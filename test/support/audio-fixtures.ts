import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const DECODED_SAMPLES_PER_MS = 8;

function runFfmpeg(ffmpegArguments: string[], outputName: string, input?: Uint8Array) {
  const directory = mkdtempSync(join(tmpdir(), 'saidso-fixture-'));
  try {
    if (input) writeFileSync(join(directory, 'input'), input);
    execFileSync('ffmpeg', ['-nostdin', '-v', 'fatal', ...ffmpegArguments, outputName], {
      cwd: directory,
    });
    return new Uint8Array(readFileSync(join(directory, outputName)));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Encodes an ffmpeg source filter. The extension of `fileName` selects the format. */
export function encodeSignal(filter: string, fileName: string, outputArguments: string[] = []) {
  return runFfmpeg(['-f', 'lavfi', '-i', filter, ...outputArguments], fileName);
}

export function encodeNoise(fileName: string, seconds: number, outputArguments: string[] = []) {
  return encodeSignal(`anoisesrc=d=${seconds}:r=16000:a=0.2:seed=1`, fileName, outputArguments);
}

/** Decodes with ffmpeg, as the relay does. */
export function decodeSamples(file: Uint8Array) {
  const format = ['-ac', '1', '-ar', `${DECODED_SAMPLES_PER_MS}k`, '-f', 'f32le'];
  return new Float32Array(runFfmpeg(['-i', 'input', ...format], 'samples', file).buffer);
}

export function truncateToHalf(file: Uint8Array) {
  return file.slice(0, file.length / 2);
}

/** Zeroes the fifth of the file that starts at its middle. */
export function zeroMiddle(file: Uint8Array) {
  return file.slice().fill(0, file.length * 0.5, file.length * 0.7);
}

export function repeatFile(file: Uint8Array) {
  return new Uint8Array(Buffer.concat([file, file]));
}
