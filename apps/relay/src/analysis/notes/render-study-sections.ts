import { splitWords } from '../../text/split-words';
import type { Segment } from '../drafter';
import { stemWord } from '../insights/claim-terms';
import { escapeMarkdown, formatBulletList, formatNumberedList, formatSection } from './markdown';
import type { NoteHeadings, StudyNotes } from './note-schemas';
import { renderTextList } from './render-blocks';

function listStems(text: string): string[] {
  return splitWords(text).map((word) => stemWord(word.normal));
}

/** Keeps the first definition of each term that was spoken. */
function verifyDefinitions(
  { definitions }: StudyNotes,
  segments: readonly Segment[],
): StudyNotes['definitions'] {
  const spokenStems = new Set(segments.flatMap((segment) => listStems(segment.text)));
  const terms = definitions.map(({ term }) => term.toLowerCase());
  return definitions.filter(
    ({ term }, index) =>
      terms.indexOf(term.toLowerCase()) === index &&
      listStems(term).every((stem) => spokenStems.has(stem)),
  );
}

export function renderStudySections(
  notes: StudyNotes,
  headings: NoteHeadings,
  segments: readonly Segment[],
): string[] {
  const definitions = verifyDefinitions(notes, segments).map(
    ({ term, definition }) => `**${escapeMarkdown(term)}**: ${escapeMarkdown(definition)}`,
  );
  const questions = notes.reviewQuestions.map(({ question }) => escapeMarkdown(question));
  const answers = notes.reviewQuestions.map(({ answer }) => escapeMarkdown(answer));
  return [
    ...notes.sections.map(({ heading, points }) => formatSection(heading, renderTextList(points))),
    formatSection(headings.definitions, formatBulletList(definitions)),
    formatSection(headings.reviewQuestions, formatNumberedList(questions)),
    formatSection(headings.answers, formatNumberedList(answers)),
  ];
}
