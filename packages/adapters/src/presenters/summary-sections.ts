import type { NoteStyle } from '@saidso/contracts/analyse';
import type { KeyPoint } from '@saidso/core/conversations/conversation';
import { parseMarkdown } from '@saidso/core/export/create-document';
import { type Block, joinSpanTexts } from '@saidso/core/export/document';
import type { Notes } from '@saidso/core/notes/notes';
import type { Overview } from '@saidso/core/notes/notes-input';

export type SummarySection =
  | { type: 'summary' | 'keyPoints' }
  | { type: 'notes'; key: string; markdown: string };

function listBodyTexts(blocks: Block[]): string[] {
  return blocks.flatMap((block) => {
    switch (block.type) {
      case 'heading':
        return [];
      case 'paragraph':
        return [joinSpanTexts(block.spans)];
      case 'quote':
        return listBodyTexts(block.blocks);
      case 'list':
        return listBodyTexts(block.items.flat());
    }
  });
}

function joinWithoutWhitespace(texts: string[]): string {
  return texts.join('').replace(/\s/g, '');
}

/** Compares content, because headings are in the conversation's language. */
function findSectionIndex(sections: string[], texts: string[], firstIndex: number): number {
  const expectedBody = joinWithoutWhitespace(texts);
  if (expectedBody === '') return -1;
  return sections.findIndex(
    (section, index) =>
      index >= firstIndex &&
      joinWithoutWhitespace(listBodyTexts(parseMarkdown(section))) === expectedBody,
  );
}

/**
 * Returns the Summary tab from top to bottom: the notes in their own order, with the playable
 * summary and key points in place of the sections that repeat them, or else after the notes.
 */
export function arrangeSummarySections(
  { summary, keyPoints }: Overview,
  { markdown, isEdited }: Pick<Notes, 'markdown' | 'isEdited'>,
  noteStyle: NoteStyle,
): SummarySection[] {
  const texts = markdown.split(/^(?=#{1,6} )/m);
  const summaryIndex = findSectionIndex(texts, [summary], 0);
  const keyPointTexts = keyPoints.map(({ text }) => text);
  // The notes may leave out the key points that the summary states.
  const keyPointsIndex = Math.max(
    findSectionIndex(texts, keyPointTexts, summaryIndex + 1),
    findSectionIndex(
      texts,
      keyPointTexts.filter((text) => !summary.includes(text)),
      summaryIndex + 1,
    ),
  );
  const sections = texts.map((text, index): SummarySection => {
    if (index === summaryIndex) return { type: 'summary' };
    return index === keyPointsIndex
      ? { type: 'keyPoints' }
      : { type: 'notes', key: `notes:${index}`, markdown: text };
  });

  // Where the style contains the summary or the key points, the user's version replaces them.
  const hasSummary = summaryIndex !== -1 || (isEdited && noteStyle !== 'followup');
  const hasKeyPoints = keyPointsIndex !== -1 || (isEdited && noteStyle === 'general');
  if (!hasSummary && summary !== '') sections.push({ type: 'summary' });
  if (!hasKeyPoints && keyPoints.length > 0) sections.push({ type: 'keyPoints' });
  return sections;
}

/**
 * An extractive summary ends with key points. They are then shown once, in the summary's place.
 * Any other summary is all `introduction`.
 */
export function partitionKeyPoints({ summary, keyPoints }: Overview): {
  introduction: string;
  summaryPoints: KeyPoint[];
  otherPoints: KeyPoint[];
} {
  const summaryPoints = keyPoints.filter(({ text }) => summary.includes(text));
  const ending = summaryPoints.map(({ text }) => text).join(' ');
  if (!summary.endsWith(ending))
    return { introduction: summary, summaryPoints: [], otherPoints: keyPoints };
  return {
    introduction: summary.slice(0, summary.length - ending.length).trim(),
    summaryPoints,
    otherPoints: keyPoints.filter((point) => !summaryPoints.includes(point)),
  };
}
