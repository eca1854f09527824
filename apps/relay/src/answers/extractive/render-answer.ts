import type { AskTask } from '@saidso/contracts/ask';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { escapeMarkdown, formatBulletList, joinBlocks } from '../../analysis/notes/markdown';
import type { CandidateSentence } from './candidate-sentence';
import { extractSubject, replacesStatement, type Statement } from './replaced-decisions';

const NAME_BY_DAY_OFFSET: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

const LABEL_BY_STATUS: Record<AskTask['status'], string> = {
  todo: 'to do',
  in_progress: 'in progress',
  done: 'done',
  cancelled: 'cancelled',
};

function formatDay(calendarDate: string, currentDate: string): string {
  const date = parseISO(calendarDate);
  const today = parseISO(currentDate);
  return (
    NAME_BY_DAY_OFFSET[differenceInCalendarDays(date, today)] ??
    `on ${format(date, isSameYear(date, today) ? 'MMM d' : 'MMM d, yyyy')}`
  );
}

function renderTask({ title, owner, deadline, status }: AskTask, currentDate: string): string {
  const isOverdue =
    deadline && deadline < currentDate && (status === 'todo' || status === 'in_progress');
  const details = [
    owner && escapeMarkdown(owner),
    deadline && `due ${formatDay(deadline, currentDate)}`,
    isOverdue ? '**overdue**' : LABEL_BY_STATUS[status],
  ];
  return `${escapeMarkdown(title)} (${details.filter(Boolean).join(', ')})`;
}

export function renderTasks(tasks: AskTask[], omittedCount: number, currentDate: string): string[] {
  if (tasks.length === 0) return [];
  const totalCount = tasks.length + omittedCount;
  return [
    totalCount === 1 ? '**1 task**' : `**${totalCount} tasks**`,
    formatBulletList(tasks.map((task) => renderTask(task, currentDate))),
    ...(omittedCount > 0 ? [`The Tasks tab has ${omittedCount} more.`] : []),
  ];
}

function renderAttribution({ segment }: CandidateSentence, currentDate: string): string {
  const occasion = `${formatDay(segment.recordingDate, currentDate)}, in “${escapeMarkdown(segment.title)}”:`;
  if (segment.speaker?.toLowerCase() === 'me') return `**You** said ${occasion}`;
  return segment.speaker?.trim()
    ? `**${escapeMarkdown(segment.speaker)}** said ${occasion}`
    : `Someone said ${occasion}`;
}

function renderRevisionLabel(sentence: Statement, sentences: Statement[]): string {
  if (sentences.some((later) => replacesStatement(later, sentence))) return '### What it replaced';
  return sentences.some((earlier) => replacesStatement(sentence, earlier))
    ? '### Current decision'
    : '';
}

/** Returns one Markdown block for each of `sentences`, which are sorted latest first. */
export function renderQuotations(sentences: CandidateSentence[], currentDate: string): string[] {
  const statements = sentences.map((sentence) => ({
    ...sentence,
    subject: extractSubject(sentence.text),
  }));
  const labelled = statements.map((sentence) => ({
    sentence,
    label: renderRevisionLabel(sentence, statements),
  }));
  const revisions = labelled.filter(({ label }) => label !== '');
  const others = labelled
    .filter(({ label }) => label === '')
    .map(({ sentence }) => ({ sentence, label: revisions.length > 0 ? '### Also said' : '' }));
  const quotations = [...revisions, ...others].map(({ sentence, label }) => ({
    label,
    attribution: renderAttribution(sentence, currentDate),
    quote: `> ${escapeMarkdown(sentence.text)}`,
  }));
  return quotations.map(({ label, attribution, quote }, index) => {
    const previous = quotations[index - 1];
    if (label !== previous?.label) return joinBlocks([label, attribution, quote]);
    return attribution === previous.attribution ? quote : joinBlocks([attribution, quote]);
  });
}
