import type { TranscribeResponse, TranscriptSegment } from '@saidso/contracts/transcribe';
import type { TranscribeRequest } from '@saidso/core/agent/agent-service';

import { PCM_BYTES_PER_MS } from './device/capture-signals';

/** Encodes word N as a run of bytes of value N, so that a lost, split or repeated word is evident. */
export function encodeWords(words: { durationMs: number; pauseMs: number }[]) {
  return Buffer.concat(
    words.flatMap(({ durationMs, pauseMs }, index) => [
      Buffer.alloc(durationMs * PCM_BYTES_PER_MS, index + 1),
      Buffer.alloc(pauseMs * PCM_BYTES_PER_MS),
    ]),
  );
}

/** Decodes `encodeWords`. Like the relay, it does not finalize a word that touches the end. */
export async function transcribeEncodedWords({
  audio,
  live,
  continues,
  skipMs = 0,
}: TranscribeRequest): Promise<TranscribeResponse> {
  const file = Buffer.from(audio.bytes);
  const pcm = file.subarray(file.indexOf('data') + 8);
  const durationMs = Math.floor(pcm.length / PCM_BYTES_PER_MS);
  const segments: TranscriptSegment[] = [];
  for (let offsetMs = skipMs; offsetMs < durationMs; offsetMs += 1) {
    const value = pcm[offsetMs * PCM_BYTES_PER_MS];
    if (!value) continue;
    const text = `word${value}`;
    if (segments.at(-1)?.text !== text)
      segments.push({ startMs: offsetMs, endMs: 0, speaker: null, text });
    segments.at(-1)!.endMs = offsetMs + 1;
  }
  const isOpen = (live || continues) && segments.at(-1)?.endMs === durationMs;
  const openWord = isOpen ? segments.pop() : undefined;
  return {
    language: 'en',
    durationMs,
    segments,
    partial: openWord?.text ?? '',
    finalizedMs: openWord?.startMs ?? durationMs,
  };
}
