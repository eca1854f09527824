import {
  extractTopicWords,
  mentionsName,
  refersToSpeech,
  removeNames,
} from '@saidso/contracts/question-terms';

import type { CalendarDate } from '../time/calendar-date';
import { parsePeriod, type Period } from './parse-period';

const TASK_PATTERN =
  /\b(?:tasks?|to-?dos?|overdue|due(?! to)|outstanding|assigned|owes?|working on|(?:needs?|ha(?:ve|s)|left) to do)\b/gi;
const TASK_STATE_PATTERN =
  /\b(?:open|still|pending|late|urgent|done|finished|completed?|in progress)\b/gi;

/** A date after these words is the subject of the question, and limits nothing. */
const SUBJECT_PREFIX_PATTERN = /\b(?:about|for|by|until|to|the|(?:is|are|be) (?:on|in))\s+$/i;
const TITLE_PREFIX_PATTERN =
  /(?:\b(?:in|from|during|at|(?:points|summary|takeaways|highlights) of|summari[sz]e|recap)\s+(?:the\s+|our\s+|my\s+)?["“]?)$/;

const LATEST_PATTERN =
  /\b(?:last|latest|most recent) (?:meeting|call|conversation|recording)\b(?! (?:with|about \w))/i;

const ELLIPSIS_PATTERN = /^(?:and|what about|how about)\b/i;
const REFERENCE_PATTERN =
  /\b(?:it|its|they|them|their|he|she|him|his|her|those|else)\b|\b(?:is|was|does|did|will|about|for) that\b|\b(?:that|this|there|then)\W*$|^\W*(?:by )?(?:why|when|who|where|how)(?: \w+)?\W*$/i;

/** A question with more topic words than this has a subject of its own, despite any pronoun. */
const MAX_FOLLOW_UP_WORD_COUNT = 2;

interface QuestionContext {
  currentDate: CalendarDate;
  titles: string[];
  /** The library's speakers and task owners. */
  names: string[];
}

export interface ParsedQuestion {
  /** The question without the words that became the other fields. It keeps `names`. */
  text: string;
  period: Period | null;
  /** The lowercase title of the conversations that the question is limited to. */
  title: string | null;
  /** Only the newest of the matching conversations is meant. */
  isLatestOnly: boolean;
  names: string[];
  /** The lowercase words that ask for tasks or name their state. */
  taskWords: string[];
}

function findTitle(question: string, titles: string[]): string | null {
  const text = question.toLowerCase();
  const matches = titles
    .map((title) => title.toLowerCase())
    .filter((title) => {
      const index = text.indexOf(title);
      if (index === -1 || /^\w/.test(text.slice(index + title.length))) return false;
      return TITLE_PREFIX_PATTERN.test(text.slice(0, index));
    });
  return matches.sort((first, second) => second.length - first.length)[0] ?? null;
}

function removePhrase(text: string, phrase: string | undefined): string {
  if (!phrase) return text;
  const index = text.toLowerCase().indexOf(phrase.toLowerCase());
  return text.slice(0, index) + text.slice(index + phrase.length);
}

function findPeriod(text: string, taskWords: string[], currentDate: CalendarDate): Period | null {
  if (taskWords.length > 0) {
    return parsePeriod(text, currentDate, /\b(?:was|were|did)\b/i.test(text) ? 'past' : 'future');
  }
  const period =
    refersToSpeech(text) || ELLIPSIS_PATTERN.test(text)
      ? parsePeriod(text, currentDate, 'past')
      : null;
  if (!period) return null;
  const isSubject =
    SUBJECT_PREFIX_PATTERN.test(text.slice(0, text.indexOf(period.text))) &&
    !/yesterday|today|last|past|this|ago/i.test(period.text) &&
    !/\b(?:talk\w*|what|how) about\b/i.test(text);
  return isSubject ? null : period;
}

function parseStandaloneQuestion(question: string, context: QuestionContext): ParsedQuestion {
  const title = findTitle(question, context.titles);
  let text = removePhrase(question, title ?? undefined).replace(LATEST_PATTERN, 'meeting');
  const taskWords: string[] = text.toLowerCase().match(TASK_PATTERN) ?? [];
  const period = findPeriod(text, taskWords, context.currentDate);
  text = removePhrase(text, period?.text);
  if (taskWords.length > 0) {
    taskWords.push(...(text.toLowerCase().match(TASK_STATE_PATTERN) ?? []));
    text = text.replace(TASK_PATTERN, '').replace(TASK_STATE_PATTERN, '');
  }
  const names = context.names.filter((name) => mentionsName(text, name));
  return { text, period, title, isLatestOnly: LATEST_PATTERN.test(question), names, taskWords };
}

/** Completes a follow-up question with what it leaves out of the `previous` one. */
function resolveFollowUp(current: ParsedQuestion, previous: ParsedQuestion): ParsedQuestion {
  const wordCount = extractTopicWords(removeNames(current.text, current.names)).length;
  const hasReference =
    REFERENCE_PATTERN.test(current.text) && wordCount <= MAX_FOLLOW_UP_WORD_COUNT;
  if (!hasReference && !ELLIPSIS_PATTERN.test(current.text)) return current;

  const hasNewNames = current.names.length > 0;
  const hasNewTopic = !hasReference && wordCount > 0;
  const previousText = hasNewNames ? removeNames(previous.text, previous.names) : previous.text;
  return {
    text: hasNewTopic ? current.text : `${current.text} ${previousText}`,
    period: current.period ?? previous.period,
    title: current.title ?? previous.title,
    isLatestOnly: current.isLatestOnly || (previous.isLatestOnly && !current.period),
    names: hasNewNames ? current.names : previous.names,
    taskWords: current.taskWords.length > 0 || hasNewTopic ? current.taskWords : previous.taskWords,
  };
}

/** Parses the English `question`, which follows `earlierQuestions` in a chat. */
export function parseQuestion(
  question: string,
  earlierQuestions: string[],
  context: QuestionContext,
): ParsedQuestion {
  return [...earlierQuestions, question]
    .map((text) => parseStandaloneQuestion(text, context))
    .reduce((previous, current) => resolveFollowUp(current, previous));
}
