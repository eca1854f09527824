import type { InsightKind, NotesRequest } from '@saidso/contracts/analyse';

import type { Drafter } from '../drafter';
import { listConfidentInsights } from './list-confident-insights';
import {
  escapeMarkdown,
  formatBulletList,
  formatNumberedList,
  formatSection,
  joinBlocks,
} from './markdown';
import type { NoteHeadings, StudyNotes } from './note-schemas';
import {
  renderChapters,
  renderMessage,
  renderNextSteps,
  renderQuotes,
  renderTextList,
} from './render-blocks';

function renderInsightList(analysis: NotesRequest, kind: InsightKind): string {
  return renderTextList(listConfidentInsights(analysis, kind).map((insight) => insight.text));
}

function renderStudySections(notes: StudyNotes, headings: NoteHeadings): string[] {
  const definitions = notes.definitions.map(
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

/** Returns the notes in `analysis.noteStyle` as Markdown, without a title or empty sections. */
export async function renderNotes(analysis: NotesRequest, drafter: Drafter): Promise<string> {
  const headings = await drafter.draftHeadings();
  const summary = formatSection(headings.summary, escapeMarkdown(analysis.summary));
  const nextSteps = formatSection(headings.nextSteps, renderNextSteps(analysis));
  switch (analysis.noteStyle) {
    case 'general':
      return joinBlocks([
        summary,
        formatSection(headings.keyPoints, renderTextList(analysis.keyPoints)),
        formatSection(headings.decisions, renderInsightList(analysis, 'decision')),
        nextSteps,
        formatSection(headings.openQuestions, renderInsightList(analysis, 'question')),
      ]);
    case 'study':
      return joinBlocks([
        summary,
        ...renderStudySections(await drafter.draftStudyNotes(), headings),
        nextSteps,
      ]);
    case 'show':
      return joinBlocks([
        summary,
        formatSection(
          headings.chapters,
          renderChapters(await drafter.draftChapters(), analysis.segments),
        ),
        formatSection(headings.quotes, renderQuotes(analysis)),
      ]);
    case 'followup':
      return joinBlocks([
        formatSection(
          headings.draftMessage,
          renderMessage(await drafter.draftFollowUpMessage(analysis)),
        ),
        nextSteps,
      ]);
  }
}
