import { detectInsightKind, foldText } from '@saidso/contracts/question-terms';

import type { RetrievedTask } from '../search/retrieval-store';
import { getStemPrefix } from '../search/stem-prefix';
import { isTaskOpen, isTaskOverdue } from '../tasks/task';
import { type CalendarDate, getCalendarDate } from '../time/calendar-date';
import { isSpeakerLabel } from '../transcripts/speakers';
import { includesPerson, isAboutUser, isUserName } from './match-person';
import { isInPeriod } from './parse-period';
import type { ParsedQuestion } from './parse-question';

function asksForDoneTasks({ taskWords }: ParsedQuestion): boolean {
  return taskWords.some((word) => /^(?:done|finished|complete)/.test(word));
}

function matchesState(task: RetrievedTask, question: ParsedQuestion, today: CalendarDate): boolean {
  const { taskWords } = question;
  if (asksForDoneTasks(question)) return task.status === 'done';
  if (taskWords.includes('urgent') && task.priority !== 'urgent') return false;
  if (taskWords.includes('in progress')) return task.status === 'in_progress';
  if (taskWords.includes('overdue') || taskWords.includes('late')) {
    return isTaskOverdue(task, today);
  }
  return isTaskOpen(task);
}

/** Without task words the period is that of the conversations, which the caller has applied. */
function matchesPeriod(task: RetrievedTask, question: ParsedQuestion): boolean {
  if (!question.period || question.taskWords.length === 0) return true;
  const date = asksForDoneTasks(question)
    ? task.completedAt && getCalendarDate(task.completedAt)
    : task.deadline;
  if (date === null) return false;
  const isUpperBound =
    question.taskWords.includes('overdue') || /\b(?:by|before)\b/i.test(question.text);
  return isUpperBound ? date <= question.period.lastDate : isInPeriod(date, question.period);
}

function matchesOwner(
  { owner, conversationId }: RetrievedTask,
  question: ParsedQuestion,
  userConversationIds: Set<string | null>,
): boolean {
  if (!isAboutUser(question)) return includesPerson(question, owner);
  if (owner === null || isUserName(owner)) return true;
  // Until the user names a speaker "Me", any unnamed one may be the user.
  return isSpeakerLabel(owner) && !userConversationIds.has(conversationId);
}

/** Returns the tasks whose titles contain any of `topicWords`, those with the most first. */
function rankByTopic(tasks: RetrievedTask[], topicWords: string[]): RetrievedTask[] {
  const prefixes = topicWords.map(getStemPrefix);
  return tasks
    .map((task) => {
      const title = ` ${foldText(task.title)}`;
      return { task, matchCount: prefixes.filter((prefix) => title.includes(` ${prefix}`)).length };
    })
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount)
    .map(({ task }) => task);
}

/** Returns the tasks that bear on `question`: by its topic if it has one, or else by its filters. */
export function selectTasks(
  tasks: RetrievedTask[],
  question: ParsedQuestion,
  topicWords: string[],
  today: CalendarDate,
  userConversationIds: Set<string | null>,
): RetrievedTask[] {
  if (topicWords.length > 0) return rankByTopic(tasks, topicWords);
  if (question.taskWords.length === 0 && detectInsightKind(question.text) !== 'followup') return [];
  return tasks.filter(
    (task) =>
      matchesState(task, question, today) &&
      matchesPeriod(task, question) &&
      matchesOwner(task, question, userConversationIds),
  );
}
