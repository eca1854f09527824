import { type Insight, isConfirmedInsight } from '../insights/insight';

/** A dismissed or reworded insight. */
interface Revision {
  originalText: string;
  segmentId: string | null;
  evidence: string | null;
  /** Empty for a dismissed insight. */
  replacement: string;
}

/** Omits a revision whose original text is still the text of another, confirmed insight. */
export function listRevisions(insights: Insight[]): Revision[] {
  const activeTexts = new Set(insights.filter(isConfirmedInsight).map(({ text }) => text));
  return insights
    .map(({ text, originalText, segmentId, evidence, dismissed }) => ({
      originalText: originalText ?? text,
      segmentId,
      evidence,
      replacement: dismissed ? '' : text,
    }))
    .filter(
      ({ originalText, replacement }) =>
        originalText !== replacement && !activeTexts.has(originalText),
    );
}

function replaceText(text: string, searchText: string | null, replacement: string): string {
  if (!searchText || !text.includes(searchText)) return text;
  return text.split(searchText).join(replacement).replace(/ {2,}/g, ' ').trim();
}

/** Revises a summary or key point that repeats an insight verbatim. */
export function reviseText(text: string, revisions: Revision[]): string {
  return revisions.reduce(
    (result, { originalText, replacement }) => replaceText(result, originalText, replacement),
    text,
  );
}

/** Revises the evidence in a segment, from which study notes and chapters would repeat it. */
export function reviseSegmentText(
  segment: { id: string; text: string },
  revisions: Revision[],
): string {
  return revisions
    .filter(({ segmentId }) => segmentId === segment.id)
    .reduce(
      (result, { evidence, replacement }) => replaceText(result, evidence, replacement),
      segment.text,
    );
}
