import { parseMarkdown } from '@saidso/core/export/create-document';
import { type Block, joinSpanTexts, type Span } from '@saidso/core/export/document';

const TIMESTAMP = String.raw`(?:\d+:)?\d\d?:\d\d`;
const TIMESTAMP_PATTERN = new RegExp(`^${TIMESTAMP}$`);
const QUOTE_PATTERN = new RegExp(`^(.+) — (?:(.+), )?(${TIMESTAMP})$`);

interface TimedItem {
  startMs: number;
  title: string | null;
  text: string;
  speaker: string | null;
}

function parseTimestamp(timestamp: string): number {
  return 1000 * timestamp.split(':').reduce((seconds, field) => seconds * 60 + Number(field), 0);
}

function getParagraphSpans([block, ...otherBlocks]: Block[]): Span[] {
  return block?.type === 'paragraph' && otherBlocks.length === 0 ? block.spans : [];
}

/** Parses `00:01 **Title**: text`. */
function parseChapter([time, title, ...textSpans]: Span[]): TimedItem | null {
  const timestamp = time?.text.trim() ?? '';
  if (!TIMESTAMP_PATTERN.test(timestamp) || !title?.isBold) return null;
  const text = joinSpanTexts(textSpans).replace(/^:?\s*/, '');
  return { startMs: parseTimestamp(timestamp), title: title.text, text, speaker: null };
}

/** Parses `“text” — Speaker, 00:01`. */
function parseQuote(spans: Span[]): TimedItem | null {
  const [, text, speaker = null, timestamp] = QUOTE_PATTERN.exec(joinSpanTexts(spans)) ?? [];
  if (!text || !timestamp) return null;
  return { startMs: parseTimestamp(timestamp), title: null, text, speaker };
}

function parseItems(block: Block): (TimedItem | null)[] {
  if (block.type === 'list')
    return block.items.map((item) => parseChapter(getParagraphSpans(item)));
  return [block.type === 'quote' ? parseQuote(getParagraphSpans(block.blocks)) : null];
}

/** Parses a section of chapters or quotes. Returns null if it has any other content. */
export function parseTimedSection(
  markdown: string,
): { heading: string; items: TimedItem[] } | null {
  const [heading, ...blocks] = parseMarkdown(markdown);
  if (heading?.type !== 'heading' || blocks.length === 0) return null;
  const items = blocks.flatMap(parseItems);
  return items.every((item) => item !== null)
    ? { heading: joinSpanTexts(heading.spans), items }
    : null;
}
