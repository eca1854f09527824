import type { Segment } from '../transcripts/segment';

/** A user presses Mark after hearing what matters. */
const PLAYBACK_LEAD_MS = 5_000;

/** `bookmark` is the user's. The others record why audio is missing at that offset. */
export type MarkKind = 'bookmark' | 'interruption' | 'low_storage';

export interface Mark {
  id: string;
  conversationId: string;
  kind: MarkKind;
  offsetMs: number;
}

export interface MarkStore {
  /** In order of offset. */
  listMarks(conversationId: string): Promise<Mark[]>;
  insertMark(mark: Mark): Promise<void>;
}

/** Returns the marks between the start of one segment and the start of the next. */
export function listSegmentMarks(
  marks: Mark[],
  segments: Pick<Segment, 'startMs'>[],
  segmentIndex: number,
): Mark[] {
  const startMs = segmentIndex === 0 ? 0 : (segments[segmentIndex]?.startMs ?? Infinity);
  const endMs = segments[segmentIndex + 1]?.startMs ?? Infinity;
  return marks.filter(({ offsetMs }) => startMs <= offsetMs && offsetMs < endMs);
}

export function getMarkPlaybackOffsetMs({ offsetMs }: Mark): number {
  return Math.max(0, offsetMs - PLAYBACK_LEAD_MS);
}
