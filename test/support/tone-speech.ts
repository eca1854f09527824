import type { TranscribeResponse } from '@saidso/contracts/transcribe';
import type { TranscribeRequest } from '@saidso/core/agent/agent-service';

import { DECODED_SAMPLES_PER_MS, decodeSamples, encodeSignal } from './audio-fixtures';

/** A tone takes the place of a word. The pause after it is shorter than a packet of WAV or FLAC. */
export const TONE_PERIOD_MS = 500;
export const TONE_DURATION_MS = 400;

const FRAME_MS = 5;
const MIN_TONE_AMPLITUDE = 0.25;

export function encodeTones(fileName: string, seconds: number, outputArguments: string[] = []) {
  const gate = `lt(mod(t*1000,${TONE_PERIOD_MS}),${TONE_DURATION_MS})`;
  return encodeSignal(
    `aevalsrc='0.6*sin(2*PI*600*t)*${gate}':s=16000:d=${seconds}`,
    fileName,
    outputArguments,
  );
}

export function findTones(samples: Float32Array) {
  const tones: { startMs: number; endMs: number }[] = [];
  for (let timeMs = 0; timeMs * DECODED_SAMPLES_PER_MS < samples.length; timeMs += FRAME_MS) {
    const endMs = timeMs + FRAME_MS;
    const frame = samples.subarray(timeMs * DECODED_SAMPLES_PER_MS, endMs * DECODED_SAMPLES_PER_MS);
    if (!frame.some((sample) => Math.abs(sample) > MIN_TONE_AMPLITUDE)) continue;
    const lastTone = tones.at(-1);
    if (lastTone?.endMs === timeMs) lastTone.endMs = endMs;
    else tones.push({ startMs: timeMs, endMs });
  }
  return tones;
}

/** Follows the `/transcribe` contract on really decoded audio, with one segment for each tone. */
export async function transcribeTones({
  audio,
  continues,
  skipMs = 0,
}: TranscribeRequest): Promise<TranscribeResponse> {
  const samples = decodeSamples(audio.bytes).fill(0, 0, skipMs * DECODED_SAMPLES_PER_MS);
  const tones = findTones(samples);
  const openTone = continues ? tones.pop() : undefined;
  return {
    language: 'en',
    durationMs: Math.ceil(samples.length / DECODED_SAMPLES_PER_MS),
    segments: tones.map((tone) => ({ ...tone, speaker: null, text: 'tone' })),
    finalizedMs: openTone && openTone.startMs - (TONE_PERIOD_MS - TONE_DURATION_MS) / 2,
  };
}
