import type { Segment } from './segment';

/** Returns the index of the last segment that starts at or before `positionMs`, or -1. */
export function findSegmentIndex(
  segments: readonly Pick<Segment, 'startMs'>[],
  positionMs: number,
): number {
  let low = 0;
  let high = segments.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((segments[middle]?.startMs ?? 0) <= positionMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
