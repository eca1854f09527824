import type { NoteStyle } from '@saidso/contracts/analyse';
import type { KeyPoint } from '@saidso/core/conversations/conversation';
import { parseMarkdown } from '@saidso/core/export/create-document';
import { type Block, joinSpanTexts } from '@saidso/core/export/document';
import type { Notes } from '@saidso/core/notes/notes';
import type { Overview } from '@saidso/core/notes/notes-input';

/** The Summary tab, from top to bottom. */
interface SummarySections {
  hasSummary: boolean;
  leadingMarkdown: string;
  hasKeyPoints: boolean;
  trailingMarkdown: string;
}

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

/** Combines the summary, the playable key points and the notes, which may contain both, without repeats. */
export function arrangeSummarySections(
  { summary, keyPoints }: Overview,
  { markdown, isEdited }: Pick<Notes, 'markdown' | 'isEdited'>,
  noteStyle: NoteStyle,
): SummarySections {
  const sections = markdown.split(/^(?=#{1,6} )/m);
  const summaryIndex = findSectionIndex(sections, [summary], 0);
  const keyPointsIndex = findSectionIndex(
    sections,
    keyPoints.map(({ text }) => text),
    summaryIndex + 1,
  );

  if (!isEdited) {
    const otherSections = sections.filter(
      (_section, index) => index !== summaryIndex && index !== keyPointsIndex,
    );
    return {
      hasSummary: summary !== '',
      leadingMarkdown: '',
      hasKeyPoints: keyPoints.length > 0,
      trailingMarkdown: otherSections.join(''),
    };
  }

  // Where the style contains the summary or the key points, the user's version replaces them.
  const styleHasSummary = noteStyle !== 'followup';
  const styleHasKeyPoints = noteStyle === 'general';
  const summarySectionCount = styleHasSummary ? 1 : 0;
  const splitIndex = keyPointsIndex === -1 ? summarySectionCount : keyPointsIndex;
  const otherSections = sections.filter((_section, index) => index !== keyPointsIndex);
  return {
    hasSummary: summary !== '' && !styleHasSummary,
    leadingMarkdown: otherSections.slice(0, splitIndex).join(''),
    hasKeyPoints: keyPoints.length > 0 && (keyPointsIndex !== -1 || !styleHasKeyPoints),
    trailingMarkdown: otherSections.slice(splitIndex).join(''),
  };
}

/**
 * An extractive summary consists of key points. They are then shown once, in the summary's place.
 * `summaryPoints` is empty for any other summary.
 */
export function partitionKeyPoints({ summary, keyPoints }: Overview): {
  summaryPoints: KeyPoint[];
  otherPoints: KeyPoint[];
} {
  const summaryPoints = keyPoints.filter(({ text }) => summary.includes(text));
  const isWholeSummary =
    joinWithoutWhitespace(summaryPoints.map(({ text }) => text)) ===
    joinWithoutWhitespace([summary]);
  return isWholeSummary
    ? { summaryPoints, otherPoints: keyPoints.filter((point) => !summaryPoints.includes(point)) }
    : { summaryPoints: [], otherPoints: keyPoints };
}
