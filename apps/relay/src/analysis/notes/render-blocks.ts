import type { AnalysedInsight, NotesRequest } from '@saidso/contracts/analyse';
import { formatTimestamp } from '@saidso/contracts/timestamp';

import type { Segment } from '../drafter';
import { listConfidentInsights } from './list-confident-insights';
import { escapeMarkdown, formatBulletList, joinBlocks } from './markdown';
import type { Chapter, FollowUpMessage } from './note-schemas';

/** `MM:SS`, or `H:MM:SS` from the first hour: the form that podcast players link to. */
function formatPaddedTimestamp(timeMs: number): string {
  return formatTimestamp(timeMs).padStart('mm:ss'.length, '0');
}

function formatDeadline(deadline: string, language = 'en'): string {
  return new Date(deadline).toLocaleDateString(language, { dateStyle: 'medium', timeZone: 'UTC' });
}

export function renderTextList(texts: readonly string[]): string {
  return formatBulletList(texts.map(escapeMarkdown));
}

/** Ends `markdown` with the time at which `segment` starts. */
export function appendTimestamp(markdown: string, segment: Segment | undefined): string {
  return segment ? `${markdown} (${formatPaddedTimestamp(segment.startMs)})` : markdown;
}

export function renderNextSteps(analysis: NotesRequest): string {
  const items = listConfidentInsights(analysis, 'followup').map(({ text, owner, deadline }) => {
    const prefix = owner?.trim() ? `**${escapeMarkdown(owner)}**: ` : '';
    const suffix = deadline ? ` (${formatDeadline(deadline, analysis.language)})` : '';
    return prefix + escapeMarkdown(text) + suffix;
  });
  return formatBulletList(items);
}

export function renderChapters(chapters: readonly Chapter[], segments: readonly Segment[]): string {
  const items = chapters
    .toSorted((first, second) => first.segmentIndex - second.segmentIndex)
    .flatMap(({ segmentIndex, title, summary }, index, sortedChapters) => {
      const segment = segments[segmentIndex];
      if (!segment || segmentIndex === sortedChapters[index - 1]?.segmentIndex) return [];
      const heading = `${formatPaddedTimestamp(segment.startMs)} **${escapeMarkdown(title)}**`;
      return summary === '' ? heading : `${heading}: ${escapeMarkdown(summary)}`;
    });
  return formatBulletList(items);
}

function renderQuote(quote: AnalysedInsight, segment: Segment | undefined): string {
  const source =
    segment && [segment.speaker ?? [], formatPaddedTimestamp(segment.startMs)].flat().join(', ');
  return `> “${escapeMarkdown(quote.text)}”${source ? ` — ${escapeMarkdown(source)}` : ''}`;
}

/** Includes suggested quotes: they are verbatim, so only their interest is in doubt. */
export function renderQuotes({ insights, segments }: NotesRequest): string {
  const segmentById = new Map(segments.map((segment) => [segment.id, segment]));
  return joinBlocks(
    insights
      .filter((insight) => insight.kind === 'quote')
      .map((quote) => renderQuote(quote, segmentById.get(quote.segmentId ?? ''))),
  );
}

export function renderMessage({ greeting, paragraphs, closing }: FollowUpMessage): string {
  return joinBlocks([
    escapeMarkdown(greeting),
    ...paragraphs.flatMap(({ text, items }) => [escapeMarkdown(text), renderTextList(items)]),
    escapeMarkdown(closing),
  ]);
}
