import type { SpeakerTurn } from '@saidso/contracts/bots-chunk';

import type { Segment } from '../transcripts/segment';
import { MAX_SPEAKER_NAME_LENGTH, speakerNameSchema } from '../transcripts/speakers';

/** Below this fraction of a segment's speech, its speaker is in doubt. */
const MIN_SPEAKING_FRACTION = 0.6;

/** Participants choose their own display names, so markup in one is removed. */
export function sanitizeParticipantName(displayName: string): string | null {
  const words = displayName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’.-]*/gu) ?? [];
  const name = words.join(' ').slice(0, MAX_SPEAKER_NAME_LENGTH);
  return speakerNameSchema.safeParse(name).data ?? null;
}

function findSpeaker(segment: Segment, turns: SpeakerTurn[]): string | null {
  const overlapsByName = new Map<string, number>();
  let totalMs = 0;
  for (const { name, startMs, endMs } of turns) {
    const overlapMs = Math.min(endMs, segment.endMs) - Math.max(startMs, segment.startMs);
    if (overlapMs <= 0) continue;
    overlapsByName.set(name, (overlapsByName.get(name) ?? 0) + overlapMs);
    totalMs += overlapMs;
  }
  for (const [name, overlapMs] of overlapsByName) {
    if (overlapMs >= totalMs * MIN_SPEAKING_FRACTION) return sanitizeParticipantName(name);
  }
  return null;
}

/** Replaces voice-based speaker labels with the platform's names, if it reported any. */
export function applyParticipantNames(segments: Segment[], turns: SpeakerTurn[]): Segment[] {
  if (turns.length === 0) return segments;
  return segments.map((segment) => ({ ...segment, speaker: findSpeaker(segment, turns) }));
}
