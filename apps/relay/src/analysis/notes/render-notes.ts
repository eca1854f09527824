import type { InsightKind, NotesRequest } from '@saidso/contracts/analyse';

import type { Drafter } from '../drafter';
import { listConfidentInsights } from './list-confident-insights';
import { escapeMarkdown, formatSection, joinBlocks } from './markdown';
import {
  renderChapters,
  renderMessage,
  renderNextSteps,
  renderQuotes,
  renderTextList,
} from './render-blocks';
import { renderStudySections } from './render-study-sections';

function renderInsightList(analysis: NotesRequest, kind: InsightKind): string {
  return renderTextList(listConfidentInsights(analysis, kind).map((insight) => insight.text));
}

/** An extractive summary consists of key points, which the notes state only once. */
function renderKeyPoints({ summary, keyPoints }: NotesRequest): string {
  return renderTextList(keyPoints.filter((text) => !summary.includes(text)));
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
        formatSection(headings.keyPoints, renderKeyPoints(analysis)),
        formatSection(headings.decisions, renderInsightList(analysis, 'decision')),
        nextSteps,
        formatSection(headings.openQuestions, renderInsightList(analysis, 'question')),
      ]);
    case 'study':
      return joinBlocks([
        summary,
        ...renderStudySections(
          await drafter.draftStudyNotes(analysis),
          headings,
          analysis.segments,
        ),
        nextSteps,
      ]);
    case 'show':
      return joinBlocks([
        summary,
        formatSection(
          headings.chapters,
          renderChapters(await drafter.draftChapters(analysis), analysis.segments),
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
