import { deduplicateBy } from '../../text/deduplicate-by-text';
import type { Segment } from '../drafter';
import { listStems } from '../insights/claim-terms';
import { escapeMarkdown, formatBulletList, formatNumberedList, formatSection } from './markdown';
import type { NoteHeadings, StudyNotes } from './note-schemas';
import { appendTimestamp } from './render-blocks';

/** Keeps the first definition of each term that was spoken. */
function verifyDefinitions(
  { definitions }: StudyNotes,
  segments: readonly Segment[],
): StudyNotes['definitions'] {
  const spokenStems = new Set(segments.flatMap((segment) => listStems(segment.text)));
  return deduplicateBy(definitions, ({ term }) => term.toLowerCase()).filter(({ term }) =>
    listStems(term).every((stem) => spokenStems.has(stem)),
  );
}

export function renderStudySections(
  notes: StudyNotes,
  headings: NoteHeadings,
  segments: readonly Segment[],
): string[] {
  const sections = notes.sections.map(({ heading, points }) => {
    const items = points.map(({ text, segmentIndex }) =>
      appendTimestamp(escapeMarkdown(text), segments[segmentIndex]),
    );
    return formatSection(heading, formatBulletList(items));
  });
  const definitions = verifyDefinitions(notes, segments).map(({ term, definition, segmentIndex }) =>
    appendTimestamp(
      `**${escapeMarkdown(term)}**: ${escapeMarkdown(definition)}`,
      segments[segmentIndex],
    ),
  );
  const questions = notes.reviewQuestions.map(({ question }) => escapeMarkdown(question));
  const answers = notes.reviewQuestions.map(({ answer }) => escapeMarkdown(answer));
  return [
    ...sections,
    formatSection(headings.definitions, formatBulletList(definitions)),
    formatSection(headings.reviewQuestions, formatNumberedList(questions)),
    formatSection(headings.answers, formatNumberedList(answers)),
  ];
}
