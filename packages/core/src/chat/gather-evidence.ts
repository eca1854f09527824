import { MAX_ASK_SEGMENT_COUNT, MAX_ASK_TASK_COUNT } from '@saidso/contracts/ask';
import {
  detectInsightKind,
  extractTopicWords,
  refersToSpeech,
  removeNames,
} from '@saidso/contracts/question-terms';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import type { SearchServices } from '../search/index-conversation';
import type {
  IndexedConversation,
  IndexedSpeaker,
  RetrievedSegment,
  RetrievedTask,
} from '../search/retrieval-store';
import { retrieveSegments } from '../search/retrieve-segments';
import type { CalendarDate } from '../time/calendar-date';
import { isUserName } from './match-person';
import type { ParsedQuestion } from './parse-question';
import { selectOverviewSegments } from './select-overview';
import { selectTasks } from './select-tasks';

export interface EvidenceQuery {
  question: ParsedQuestion;
  /** The conversation that the chat is limited to. */
  conversationId: string | null;
  currentDate: CalendarDate;
  conversations: IndexedConversation[];
  speakers: IndexedSpeaker[];
}

export interface Evidence {
  resolvedQuestion: string;
  segments: RetrievedSegment[];
  tasks: RetrievedTask[];
}

/** Returns null if nothing limits the question to certain conversations. */
function selectScope({
  question,
  conversationId,
  conversations,
}: EvidenceQuery): IndexedConversation[] | null {
  if (conversationId !== null) return conversations.filter(({ id }) => id === conversationId);
  const period = question.taskWords.length === 0 ? question.period : null;
  if (!period && question.title === null) return null;
  const titled = conversations.filter(
    ({ title }) => question.title === null || title.toLowerCase() === question.title,
  );
  if (!period) return titled;
  const start = parseISO(period.firstDate);
  const end = endOfDay(parseISO(period.lastDate));
  return titled.filter(({ createdAt }) => createdAt >= start && createdAt <= end);
}

/** A name is a topic in "What will Dana send?", but only a speaker in "What did Dana say?". */
function removeSubjectNames({ text, names, taskWords }: ParsedQuestion): string {
  const isAttribution = taskWords.length > 0 || refersToSpeech(text) || /\bthink\b/i.test(text);
  if (!isAttribution) return text;
  const [subject = '', ...topic] = text.split(/(?<!\b(?:what|how))(?= about )/i);
  return removeNames(subject, names) + topic.join('');
}

function listConversationKeys(speakers: IndexedSpeaker[]): number[] {
  return speakers.flatMap((speaker) => speaker.conversationKeys);
}

/** Finds the segments and tasks to send with a question. */
export async function gatherEvidence(
  services: SearchServices,
  query: EvidenceQuery,
  signal?: AbortSignal,
): Promise<Evidence> {
  const { stores } = services;
  const { question } = query;
  const scope = selectScope(query);
  const speakers = query.speakers.filter(({ name }) => question.names.includes(name));
  const topicText = removeSubjectNames(question);
  const topicWords = extractTopicWords(topicText);

  const scopeIds = new Set<string | null>(scope?.map(({ id }) => id));
  const allTasks = await stores.retrieval.listTasks();
  const scopedTasks = allTasks.filter((task) => !scope || scopeIds.has(task.conversationId));
  const tasks = selectTasks(scopedTasks, question, topicWords, query.currentDate);

  if (topicWords.length > 0) {
    const retrievalQuery = { text: topicText, scope: scope?.map(({ key }) => key), speakers };
    const segments = await retrieveSegments(services, retrievalQuery, signal);
    return { resolvedQuestion: question.text, segments, tasks: tasks.slice(0, MAX_ASK_TASK_COUNT) };
  }

  const taskSegmentIds = tasks.slice(0, MAX_ASK_TASK_COUNT).flatMap((task) => task.segmentId ?? []);
  const segments = await stores.retrieval.listSegmentsById(taskSegmentIds);
  if (question.taskWords.length === 0 && refersToSpeech(question.text)) {
    // A person can own a follow-up from a conversation in which they did not speak.
    const isBySpeaker = speakers.length > 0 && detectInsightKind(question.text) !== 'followup';
    const speakerKeys = new Set(listConversationKeys(speakers));
    const overview = await selectOverviewSegments(
      stores,
      (scope ?? query.conversations).filter(({ key }) => !isBySpeaker || speakerKeys.has(key)),
      question,
      listConversationKeys(query.speakers.filter(({ name }) => isUserName(name))),
    );
    segments.push(...overview.filter(({ id }) => !taskSegmentIds.includes(id)));
  }
  return { resolvedQuestion: topicText, segments: segments.slice(0, MAX_ASK_SEGMENT_COUNT), tasks };
}
