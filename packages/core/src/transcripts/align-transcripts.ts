import { findSegmentIndex } from './find-segment-index';
import type { Segment } from './segment';

interface TranscriptAlignment {
  /** The new segments. One that holds an old segment's moment has taken that segment's id. */
  segments: Segment[];
  /** For each other old id, the id of the segment that holds its moment. */
  mergedIds: Map<string, string>;
  /** The user's names, by the new transcript's labels. */
  speakerNames: Record<string, string>;
}

/** Negative if there is a gap between the segments. */
function getOverlapMs(first: Segment, second: Segment): number {
  return Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
}

function findClosestSegment(segments: Segment[], target: Segment): Segment | undefined {
  const firstIndex = Math.max(0, findSegmentIndex(segments, target.startMs));
  return segments
    .slice(firstIndex, findSegmentIndex(segments, target.endMs) + 2)
    .sort((first, second) => getOverlapMs(second, target) - getOverlapMs(first, target))[0];
}

/** A label takes the name that the user gave to most of its speech. */
function transferSpeakerNames(
  oldSegments: Segment[],
  newSegments: Segment[],
  customNames: string[],
): Record<string, string> {
  const durationsByLabel = new Map<string, Map<string, number>>();
  for (const segment of newSegments) {
    const name = findClosestSegment(oldSegments, segment)?.speaker;
    if (!segment.speaker || !name) continue;
    const durations = durationsByLabel.get(segment.speaker) ?? new Map<string, number>();
    durations.set(name, (durations.get(name) ?? 0) + segment.endMs - segment.startMs);
    durationsByLabel.set(segment.speaker, durations);
  }
  const speakerNames: Record<string, string> = {};
  for (const [label, durations] of durationsByLabel) {
    const [name] = [...durations].sort((first, second) => second[1] - first[1])[0] ?? [];
    if (name !== undefined && customNames.includes(name)) speakerNames[label] = name;
  }
  return speakerNames;
}

/** Matches two transcripts of the same audio by time. Both must be in order of start time. */
export function alignTranscripts(
  oldSegments: Segment[],
  newSegments: Segment[],
  customNames: string[],
): TranscriptAlignment {
  const oldIdsByNewId = new Map<string, string>();
  const mergedIds = new Map<string, string>();
  for (const oldSegment of oldSegments) {
    const newId = findClosestSegment(newSegments, oldSegment)?.id;
    if (newId === undefined) continue;
    const reusedId = oldIdsByNewId.get(newId);
    if (reusedId === undefined) oldIdsByNewId.set(newId, oldSegment.id);
    else mergedIds.set(oldSegment.id, reusedId);
  }
  return {
    segments: newSegments.map((segment) => ({
      ...segment,
      id: oldIdsByNewId.get(segment.id) ?? segment.id,
    })),
    mergedIds,
    speakerNames: transferSpeakerNames(oldSegments, newSegments, customNames),
  };
}
