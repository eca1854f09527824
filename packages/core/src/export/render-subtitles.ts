import { collapseWhitespace } from '@saidso/contracts/plain-text';

import type { Segment } from '../transcripts/segment';

/** Two lines of 42 characters, the usual limit for subtitles. */
const MAX_CUE_LENGTH = 84;

const VTT_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const WORD_JOINER = '\u2060';

type Cue = Pick<Segment, 'startMs' | 'endMs' | 'speaker' | 'text'>;

/** Splits at spaces into cues of similar length. Segments have no word times, so these are interpolated. */
function splitIntoCues(segment: Cue): Cue[] {
  const text = collapseWhitespace(segment.text);
  const speaker = segment.speaker && collapseWhitespace(segment.speaker);
  const targetLength = text.length / Math.ceil(text.length / MAX_CUE_LENGTH);
  const getTimeMs = (offset: number): number =>
    Math.round(segment.startMs + ((segment.endMs - segment.startMs) * offset) / text.length);

  const cues: Cue[] = [];
  let start = 0;
  while (start < text.length) {
    const spaceIndex = text.indexOf(' ', Math.max(start + 1, (cues.length + 1) * targetLength));
    const end = spaceIndex === -1 ? text.length : spaceIndex;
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
      return `${index + 1}\n${formatCueTiming(cue, ',')}\n${escapeSrtText(text)}\n\n`;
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
