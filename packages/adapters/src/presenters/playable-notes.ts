import type { NoteStyle } from '@saidso/contracts/analyse';
import { collapseWhitespace } from '@saidso/contracts/plain-text';
import { parseInlineMarkdown } from '@saidso/core/export/create-document';
import { joinSpanTexts, type Span } from '@saidso/core/export/document';

import { parseTimestampedLine } from './line-timestamp';

/** Matches an empty line, or captures a heading. */
const BLOCK_SEPARATOR_PATTERN = /\n\s*\n|^(#{1,6} .*)\n?/m;

/** Captures the indentation and an ordered list's number. */
const LINE_PREFIX_PATTERN = /^(\s*)(?:> ?)*(?:[-+*] +|(\d+[.)] ))?/;

const TITLE_PATTERN = /^\*\*((?:\\.|[^\\*])+)\*\*(?::\s*|$)/;

const DEADLINE_PATTERN = / \([^()]+\)$/;

/** An insight or a key point, which the notes may repeat. */
export interface Claim {
  text: string;
  owner?: string | null;
  startMs: number | null;
  speaker: string | null;
}

export interface NotesContext {
  noteStyle: NoteStyle;
  durationSec: number;
  claims: Claim[];
}

export interface NoteRow extends Pick<Claim, 'startMs' | 'speaker'> {
  /** A chapter's title, a defined term or a follow-up's owner. */
  title: string | null;
  spans: Span[];
  isIndented: boolean;
}

type NotesPart = { type: 'markdown'; markdown: string } | { type: 'rows'; rows: NoteRow[] };

function getPlainText(markdown: string): string {
  return joinSpanTexts(parseInlineMarkdown(markdown));
}

function findRepeatedClaim(markdown: string, claims: Claim[]): Claim | undefined {
  const lineText = getPlainText(markdown);
  const candidates = new Set([lineText, lineText.replace(DEADLINE_PATTERN, '')]);
  return claims.find(({ owner, text }) =>
    candidates.has(collapseWhitespace(owner ? `${owner}: ${text}` : text)),
  );
}

function findSource(
  markdown: string,
  { noteStyle, durationSec, claims }: NotesContext,
): Pick<NoteRow, 'startMs' | 'speaker'> & { markdown: string } {
  const timestampedLine = parseTimestampedLine(markdown, noteStyle);
  if (timestampedLine && timestampedLine.startMs <= durationSec * 1000) return timestampedLine;
  const claim = findRepeatedClaim(markdown, claims);
  return { startMs: claim?.startMs ?? null, speaker: claim?.speaker ?? null, markdown };
}

function parseRow(line: string, context: NotesContext): NoteRow {
  const [prefix = '', indentation = '', itemNumber = ''] = LINE_PREFIX_PATTERN.exec(line) ?? [];
  const { markdown, ...source } = findSource(line.slice(prefix.length).trim(), context);
  const content = itemNumber + markdown;
  const [titlePrefix = '', title] = TITLE_PATTERN.exec(content) ?? [];
  return {
    ...source,
    title: title === undefined ? null : getPlainText(title),
    spans: parseInlineMarkdown(content.slice(titlePrefix.length)),
    isIndented: indentation !== '',
  };
}

function parseBlock(markdown: string, context: NotesContext): NotesPart {
  const rows = markdown
    .split('\n')
    .map((line) => parseRow(line, context))
    .filter(({ title, spans }) => title !== null || spans.length > 0);
  const isPlayable = rows.some(({ startMs }) => startMs !== null);
  return isPlayable ? { type: 'rows', rows } : { type: 'markdown', markdown };
}

/**
 * Converts each block with a playable line into rows, one a line, and leaves the rest as Markdown.
 * A line is playable if it has a timestamp or repeats a claim, whatever the user wrote around it.
 */
export function splitPlayableNotes(markdown: string, context: NotesContext): NotesPart[] {
  const parts: NotesPart[] = [];
  for (const block of markdown.split(BLOCK_SEPARATOR_PATTERN).filter(Boolean)) {
    const part = parseBlock(block, context);
    const previous = parts.at(-1);
    if (previous?.type === 'rows' && part.type === 'rows') previous.rows.push(...part.rows);
    else if (previous?.type === 'markdown' && part.type === 'markdown')
      previous.markdown += `\n\n${part.markdown}`;
    else parts.push(part);
  }
  return parts;
}
