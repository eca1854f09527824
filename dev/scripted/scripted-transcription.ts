import { withDemuxedAudio } from '@saidso/adapters/audio/demux-audio';
import type { TranscribeResponse, TranscriptSegment } from '@saidso/contracts/transcribe';
import type { TranscribeRequest } from '@saidso/core/agent/agent-service';

import { createByteSource } from '../samples/create-byte-source';
import { LAUNCH_PLANNING, type SampleUtterance } from '../samples/sample-conversations';

const LIVE_UTTERANCE_MS = 3_000;

/** Spreads the utterances evenly over the duration. */
export function createScriptedSegments(
  utterances: SampleUtterance[],
  durationMs: number,
): TranscriptSegment[] {
  const utteranceMs = Math.floor(durationMs / utterances.length);
  return utterances.map(({ speaker, text }, index) => ({
    startMs: index * utteranceMs,
    endMs: (index + 1) * utteranceMs,
    speaker,
    text,
  }));
}

/** Reveals one utterance word by word. `speakerState` carries its index between calls. */
function transcribeLiveChunk(
  durationMs: number,
  speakerState = '0',
): Omit<TranscribeResponse, 'language' | 'durationMs'> {
  const index = Number(speakerState) % LAUNCH_PLANNING.utterances.length;
  const utterances = LAUNCH_PLANNING.utterances.slice(index, index + 1);
  if (durationMs >= LIVE_UTTERANCE_MS) {
    return {
      segments: createScriptedSegments(utterances, durationMs),
      partial: '',
      finalizedMs: durationMs,
      speakerState: String(index + 1),
    };
  }
  const words = utterances.flatMap(({ text }) => text.split(' '));
  const wordCount = Math.ceil((words.length * durationMs) / LIVE_UTTERANCE_MS);
  return {
    segments: [],
    partial: words.slice(0, wordCount).join(' '),
    finalizedMs: 0,
    speakerState,
  };
}

export async function transcribeScripted(request: TranscribeRequest): Promise<TranscribeResponse> {
  const durationSeconds = await withDemuxedAudio(
    createByteSource(request.audio.bytes),
    ({ track }) => track.computeDuration(),
  );
  const durationMs = Math.round(durationSeconds * 1000);
  const transcript = request.live
    ? transcribeLiveChunk(durationMs, request.speakerState)
    : { segments: createScriptedSegments(LAUNCH_PLANNING.utterances, durationMs) };
  return { language: 'en', durationMs, model: 'scripted', ...transcript };
}
