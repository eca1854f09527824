import { collapseWhitespace } from '@saidso/contracts/plain-text';

import type { Segment } from '../transcripts/segment';

/** The usual limits for subtitles, in Latin characters. */
const MAX_LINE_WIDTH = 42;
const MAX_CUE_WIDTH = 2 * MAX_LINE_WIDTH;

/** Kana and Han characters are twice as wide as Latin ones, and have no spaces between words. */
const WIDE_CHARACTER_PATTERN = /[\u3041-\u30FA\u3400-\u9FFF]/g;
const BREAK_PATTERN = new RegExp(` |${WIDE_CHARACTER_PATTERN.source}`, 'g');

const VTT_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const WORD_JOINER = '\u2060';

type Cue = Pick<Segment, 'startMs' | 'endMs' | 'speaker' | 'text'>;

function getTextWidth(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** Returns the offsets at which `text` can be split, in ascending order. */
function listBreakOffsets(text: string): number[] {
  return [...text.matchAll(BREAK_PATTERN)].map(({ index }) => index).filter((offset) => offset > 0);
}

/** Splits wide text into two lines of similar length, because video editors do not wrap a cue. */
function wrapCueText(text: string): string {
  const middle = text.length / 2;
  const [offset] = listBreakOffsets(text).sort(
    (first, second) => Math.abs(first - middle) - Math.abs(second - middle),
  );
  if (offset === undefined || getTextWidth(text) <= MAX_LINE_WIDTH) return text;
  return `${text.slice(0, offset).trim()}\n${text.slice(offset).trim()}`;
}

/** Splits a segment into cues of similar length. Segments have no word times, so these are interpolated. */
function splitIntoCues(segment: Cue): Cue[] {
  const text = collapseWhitespace(segment.text);
  const speaker = segment.speaker && collapseWhitespace(segment.speaker);
  const cueCount = Math.ceil(getTextWidth(text) / MAX_CUE_WIDTH);
  const breakOffsets = listBreakOffsets(text);
  const getTimeMs = (offset: number): number =>
    Math.round(segment.startMs + ((segment.endMs - segment.startMs) * offset) / text.length);

  const cues: Cue[] = [];
  let start = 0;
  while (start < text.length) {
    // The cue must contain more than the space at `start`.
    const minEnd = Math.max(start + 2, Math.floor(((cues.length + 1) * text.length) / cueCount));
    const end = breakOffsets.find((offset) => offset >= minEnd) ?? text.length;
    cues.push({
      startMs: getTimeMs(start),
      endMs: getTimeMs(end),
      speaker,
      text: text.slice(start, end).trim(),
    });
    start = end;
  }
  return cues;
}

function formatCueTime(timeMs: number, decimalSeparator: string): string {
  const fields = [timeMs / 3_600_000, (timeMs / 60_000) % 60, (timeMs / 1000) % 60];
  const clockTime = fields.map((field) => String(Math.floor(field)).padStart(2, '0')).join(':');
  return clockTime + decimalSeparator + String(timeMs % 1000).padStart(3, '0');
}

function formatCueTiming({ startMs, endMs }: Cue, decimalSeparator: string): string {
  return `${formatCueTime(startMs, decimalSeparator)} --> ${formatCueTime(endMs, decimalSeparator)}`;
}

/** SRT has no escapes. An invisible character keeps players from reading a tag or a timing line. */
function escapeSrtText(text: string): string {
  return text.replace(/[<{]|--(?=>)/g, `$&${WORD_JOINER}`);
}

function escapeVttText(text: string): string {
  return text.replace(/[&<>]/g, (character) => VTT_ENTITIES[character] ?? character);
}

export function renderSrt(segments: Cue[]): string {
  return segments
    .flatMap(splitIntoCues)
    .map((cue, index, cues) => {
      const isNewSpeaker = cue.speaker && cue.speaker !== cues[index - 1]?.speaker;
      const text = isNewSpeaker ? `${cue.speaker}: ${cue.text}` : cue.text;
      return `${index + 1}\n${formatCueTiming(cue, ',')}\n${escapeSrtText(wrapCueText(text))}\n\n`;
    })
    .join('');
}

export function renderVtt(segments: Cue[]): string {
  const cues = segments.flatMap(splitIntoCues).map((cue) => {
    const voiceTag = cue.speaker ? `<v ${escapeVttText(cue.speaker)}>` : '';
    return `${formatCueTiming(cue, '.')}\n${voiceTag}${escapeVttText(cue.text)}\n\n`;
  });
  return `WEBVTT\n\n${cues.join('')}`;
}
