import type { Services } from '../services';
import type { Segment } from './segment';
import { isSpeakerLabel } from './speakers';

/** A shorter segment is often an interjection, or has the wrong speaker. */
const MIN_SAMPLE_DURATION_MS = 3_000;

/** Returns a segment by which the user can recognise `speaker`. */
export function findSpeakerSample(segments: Segment[], speaker: string): Segment | undefined {
  const candidates = segments.filter((segment) => segment.speaker === speaker);
  return (
    candidates.find(({ startMs, endMs }) => endMs - startMs >= MIN_SAMPLE_DURATION_MS) ??
    candidates[0]
  );
}

/** Returns the names of the library's speakers, those in the most conversations first. */
export async function listSpeakerNames({ stores }: Services): Promise<string[]> {
  return (await stores.retrieval.listSpeakers())
    .filter(({ name }) => !isSpeakerLabel(name))
    .sort((first, second) => second.conversationKeys.length - first.conversationKeys.length)
    .map(({ name }) => name);
}
