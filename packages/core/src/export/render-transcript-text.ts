import { formatTimestamp } from '@saidso/contracts/timestamp';

import type { Segment } from '../transcripts/segment';

/** Bounds the distance between timestamps in a monologue. */
const MAX_PARAGRAPH_DURATION_MS = 60_000;

type Paragraph = Pick<Segment, 'startMs' | 'speaker' | 'text'>;

/** Joins each speaker's consecutive segments into paragraphs, each under its time and speaker. */
export function renderTranscriptText(segments: Paragraph[]): string {
  const paragraphs: Paragraph[] = [];
  for (const { startMs, speaker, text } of segments) {
    const previous = paragraphs.at(-1);
    if (previous?.speaker === speaker && startMs - previous.startMs < MAX_PARAGRAPH_DURATION_MS)
      previous.text += ` ${text}`;
    else paragraphs.push({ startMs, speaker, text });
  }
  return paragraphs
    .map(({ startMs, speaker, text }) => {
      const header = [formatTimestamp(startMs), speaker].filter(Boolean).join(' ');
      return `${header}\n${text}\n`;
    })
    .join('\n');
}
