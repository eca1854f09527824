import { execFileSync } from 'node:child_process';

import type { CaptureFormat } from '@saidso/core/ports/microphone';

export const PCM_BYTES_PER_MS = 32;
const AAC_FRAME_MS = 64;
const IOS_HEADER_BYTES = 4096;

/** The bytes that a phone's recorder writes for a given input. */
export interface CaptureSignal {
  format: CaptureFormat;
  header: Uint8Array;
  /** Returns the bytes that are written between two offsets of the input. */
  readBytes(startMs: number, endMs: number): Uint8Array;
}

/** The header of a WAV file that iOS has not closed: a filler chunk, and a data size of 0. */
function createUnclosedIosHeader() {
  const header = Buffer.alloc(IOS_HEADER_BYTES);
  header.write('RIFF');
  header.writeUInt32LE(IOS_HEADER_BYTES - 8, 4);
  header.write('WAVEfmt ', 8);
  // 16 bytes: PCM, mono, 16,000 Hz, 32,000 bytes a second, 2 bytes a sample, 16 bits.
  header.write('1000000001000100803e0000007d000002001000', 16, 'hex');
  header.write('FLLR', 36);
  header.writeUInt32LE(IOS_HEADER_BYTES - 52, 40);
  header.write('data', IOS_HEADER_BYTES - 8);
  return header;
}

/** `pcm` is 16 kHz mono. Silence follows it. */
export function createWavSignal(pcm: Uint8Array = new Uint8Array()): CaptureSignal {
  return {
    format: 'wav',
    header: createUnclosedIosHeader(),
    readBytes(startMs, endMs) {
      const bytes = new Uint8Array((endMs - startMs) * PCM_BYTES_PER_MS);
      bytes.set(pcm.subarray(startMs * PCM_BYTES_PER_MS, endMs * PCM_BYTES_PER_MS));
      return bytes;
    },
  };
}

/** Encodes 16 kHz mono `pcm` with Android's settings. The signal repeats. */
export function createAacSignal(pcm: Uint8Array = new Uint8Array(32_000)): CaptureSignal {
  const ffmpegArguments =
    '-v error -f s16le -ar 16000 -ac 1 -i - -aac_coder fast -b:a 48k -f adts -';
  const adts = execFileSync('ffmpeg', ffmpegArguments.split(' '), {
    input: pcm,
    maxBuffer: Infinity,
  });
  const frames: Buffer[] = [];
  for (let offset = 0; offset < adts.length;) {
    const frameLength = (adts.readUIntBE(offset + 3, 3) >> 5) & 0x1fff;
    frames.push(adts.subarray(offset, offset + frameLength));
    offset += frameLength;
  }
  return {
    format: 'aac',
    header: new Uint8Array(),
    readBytes(startMs, endMs) {
      const startFrame = Math.floor(startMs / AAC_FRAME_MS);
      const length = Math.floor(endMs / AAC_FRAME_MS) - startFrame;
      return Buffer.concat(
        Array.from(
          { length },
          (_, index) => frames[(startFrame + index) % frames.length] ?? Buffer.alloc(0),
        ),
      );
    },
  };
}

export function createCaptureSignal(format: CaptureFormat, pcm?: Uint8Array) {
  return format === 'wav' ? createWavSignal(pcm) : createAacSignal(pcm);
}
