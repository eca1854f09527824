import type { NoteStyle } from '@saidso/contracts/analyse';

const TIMESTAMP = String.raw`(?:\d+:)?\d\d?:[0-5]\d`;

/** What follows a time of day in "9:30 AM", "9:30 suits us" or "9:30 - 10:00". */
const TIME_OF_DAY_SUFFIX = String.raw`\s*(?:[AP]\.?M\b|\p{Ll}|[-–]\s*${TIMESTAMP})`;

/** `Text (12:34)` */
const LINE_END_PATTERN = new RegExp(String.raw` \((${TIMESTAMP})\)(?=\.?$)`);

/** `Text. (12:34) Text that the user appended.` */
const AFTER_SENTENCE_PATTERN = new RegExp(String.raw`(?<=[.!?。]) \((${TIMESTAMP})\)`);

/** `12:34 **Title**: text` */
const CHAPTER_PATTERN = new RegExp(`^(${TIMESTAMP})(?!${TIME_OF_DAY_SUFFIX}) (?:[-–—] )?`, 'u');

/** `“Text” — Speaker, 12:34`, where the speaker is optional. */
const QUOTE_PATTERN = new RegExp(
  String.raw`(?<=[”"]) — (?:([^—]+?), )?(${TIMESTAMP})(?!:\d|${TIME_OF_DAY_SUFFIX})`,
  'u',
);

interface TimestampedLine {
  startMs: number;
  speaker: string | null;
  /** The line without its timestamp and speaker. */
  markdown: string;
}

function parseTimestamp(timestamp: string): number {
  return 1000 * timestamp.split(':').reduce((seconds, field) => seconds * 60 + Number(field), 0);
}

function extractTimestamp(line: string, pattern: RegExp): TimestampedLine | null {
  const [, timestamp] = pattern.exec(line) ?? [];
  if (!timestamp) return null;
  return {
    startMs: parseTimestamp(timestamp),
    speaker: null,
    markdown: line.replace(pattern, '').trim(),
  };
}

function extractQuoteSource(line: string): TimestampedLine | null {
  const [, speaker = null, timestamp] = QUOTE_PATTERN.exec(line) ?? [];
  if (!timestamp) return null;
  return { startMs: parseTimestamp(timestamp), speaker, markdown: line.replace(QUOTE_PATTERN, '') };
}

/**
 * Accepts only the forms that the relay writes in `noteStyle`, so that a time of day stays text.
 * `line` is Markdown without a list or quote marker.
 */
export function parseTimestampedLine(line: string, noteStyle: NoteStyle): TimestampedLine | null {
  switch (noteStyle) {
    case 'study':
      return (
        extractTimestamp(line, LINE_END_PATTERN) ?? extractTimestamp(line, AFTER_SENTENCE_PATTERN)
      );
    case 'show':
      return extractTimestamp(line, CHAPTER_PATTERN) ?? extractQuoteSource(line);
    case 'general':
    case 'followup':
      return null;
  }
}
