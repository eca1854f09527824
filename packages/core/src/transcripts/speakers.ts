import { z } from 'zod';

import type { Services } from '../services';
import type { Segment } from './segment';

export const MAX_SPEAKER_NAME_LENGTH = 60;

/** A name is inserted into Markdown notes, so it cannot contain markup characters. */
export const speakerNameSchema = z
  .string()
  .trim()
  .max(MAX_SPEAKER_NAME_LENGTH)
  .regex(/^[\p{L}\p{N}][^\\`*_[\]<>|~#\n]*$/u);

/** Whether `speaker` is the relay's label, such as "Speaker 2", and not a person's name. */
export function isSpeakerLabel(speaker: string): boolean {
  return /^Speaker \d+$/.test(speaker);
}

export function containsSpeakerLabel(text: string): boolean {
  return /\bSpeaker \d+\b/.test(text);
}

/** In order of first appearance. */
export function listSpeakers(segments: Segment[]): string[] {
  return [...new Set(segments.flatMap(({ speaker }) => speaker ?? []))];
}

export interface SpeakingTime {
  speaker: string;
  durationMs: number;
  /** Of all the speech that has a speaker. */
  fraction: number;
}

/** In order of first appearance. */
export function computeSpeakingTimes(segments: Segment[]): SpeakingTime[] {
  const durationsBySpeaker = new Map<string, number>();
  let totalMs = 0;
  for (const { speaker, startMs, endMs } of segments) {
    if (speaker === null) continue;
    durationsBySpeaker.set(speaker, (durationsBySpeaker.get(speaker) ?? 0) + endMs - startMs);
    totalMs += endMs - startMs;
  }
  return Array.from(durationsBySpeaker, ([speaker, durationMs]) => ({
    speaker,
    durationMs,
    fraction: durationMs / Math.max(1, totalMs),
  }));
}

export function applySpeakerNames(segments: Segment[], names: Record<string, string>): Segment[] {
  // A meeting participant's name can be that of an inherited property, such as `constructor`.
  const namesByLabel = new Map(Object.entries(names));
  return segments.map((segment) => ({
    ...segment,
    speaker: segment.speaker && (namesByLabel.get(segment.speaker) ?? segment.speaker),
  }));
}

/** Giving a speaker the name of another merges the two. */
export async function renameSpeaker(
  { queue, stores }: Services,
  conversationId: string,
  oldName: string,
  newName: string,
): Promise<void> {
  const name = speakerNameSchema.parse(newName);
  // An analysis in flight would save notes with the old name.
  await queue.interruptJob(conversationId, () =>
    stores.segments.renameSpeaker(conversationId, oldName, name),
  );
}
