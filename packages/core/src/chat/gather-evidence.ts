import { MAX_ASK_SEGMENT_COUNT, MAX_ASK_TASK_COUNT } from '@saidso/contracts/ask';
import {
  extractTopicWords,
  foldText,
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
import { getUserConversationIds, listSpeakerConversationKeys } from './match-person';
import type { ParsedQuestion } from './parse-question';
import { selectOverviewSegments } from './select-overview';
import { selectTasks } from './select-tasks';

const TITLE_SEGMENT_COUNT = 4;

interface EvidenceQuery {
  question: ParsedQuestion;
  /** The conversation that the chat is limited to. */
  conversationId: string | null;
  currentDate: CalendarDate;
  conversations: IndexedConversation[];
  speakers: IndexedSpeaker[];
}

interface Evidence {
  resolvedQuestion: string;
  segments: RetrievedSegment[];
  hasOmittedSegments?: boolean;
  tasks: RetrievedTask[];
}

/** Returns null if nothing limits the question to certain conversations. */
function selectScope({
  question,
  conversationId,
  conversations,
}: EvidenceQuery): IndexedConversation[] | null {
  if (conversationId !== null) return conversations.filter(({ id }) => id === conversationId);
  const { title, isLatestOnly, taskWords } = question;
  const period = taskWords.length === 0 ? question.period : null;
  if (!period && title === null && !isLatestOnly) return null;
  let scope = conversations.filter(
    (candidate) => title === null || candidate.title.toLowerCase() === title,
  );
  if (period) {
    const start = parseISO(period.firstDate);
    const end = endOfDay(parseISO(period.lastDate));
    scope = scope.filter(({ createdAt }) => createdAt >= start && createdAt <= end);
  }
  return isLatestOnly ? scope.slice(0, 1) : scope;
}

/** A name is a topic in "What will Dana send?", but only a speaker in "What did Dana say?". */
function removeSubjectNames({ text, names, taskWords }: ParsedQuestion): string {
  const isAttribution = taskWords.length > 0 || refersToSpeech(text) || /\bthink\b/i.test(text);
  if (!isAttribution) return text;
  const [subject = '', ...topic] = text.split(/(?<!\b(?:what|how))(?= about )/i);
  return removeNames(subject, names) + topic.join('');
}

/** "What do I need to do?" also means the follow-ups that have no task yet. */
function asksForObligations({ period, taskWords }: ParsedQuestion): boolean {
  const words = taskWords.filter((word) => word !== 'still');
  return !period && words.length > 0 && words.every((word) => /to do$|^owes?$/.test(word));
}

function filterByTitle(
  conversations: IndexedConversation[],
  words: string[],
): IndexedConversation[] {
  return conversations.filter(({ title }) => {
    const foldedTitle = ` ${foldText(title)}`;
    return words.every((word) => foldedTitle.includes(` ${word}`));
  });
}

/** Removes duplicates, and keeps as many as a request may hold. */
function limitSegments(segments: RetrievedSegment[]): RetrievedSegment[] {
  const segmentById = new Map(segments.map((segment) => [segment.id, segment]));
  return [...segmentById.values()].slice(0, MAX_ASK_SEGMENT_COUNT);
}

/** Finds the segments and tasks to send with a question. */
export async function gatherEvidence(
  services: SearchServices,
  query: EvidenceQuery,
  signal?: AbortSignal,
): Promise<Evidence> {
  const { stores } = services;
  const { question, speakers } = query;
  const scope = selectScope(query);
  const conversations = scope ?? query.conversations;
  const topicText = removeSubjectNames(question);
  const topicWords = extractTopicWords(topicText);

  const scopeIds = new Set<string | null>(scope?.map(({ id }) => id));
  const allTasks = await stores.retrieval.listTasks();
  const scopedTasks = allTasks.filter((task) => !scope || scopeIds.has(task.conversationId));
  const tasks = selectTasks(
    scopedTasks,
    question,
    topicWords,
    query.currentDate,
    getUserConversationIds(query.conversations, speakers),
  );
  const sentTasks = tasks.slice(0, MAX_ASK_TASK_COUNT);

  if (topicWords.length === 0) {
    const taskSegments = await stores.retrieval.listSegmentsById(
      sentTasks.flatMap((task) => task.segmentId ?? []),
    );
    const suffix = asksForObligations(question) ? ' follow-ups' : '';
    const isAboutSpeech =
      suffix !== '' || (question.taskWords.length === 0 && refersToSpeech(question.text));
    const overview = await selectOverviewSegments(
      stores,
      isAboutSpeech ? conversations : [],
      { ...question, text: question.text + suffix },
      speakers,
    );
    const segments = limitSegments([...taskSegments, ...overview]);
    const sentIds = new Set(segments.map(({ id }) => id));
    const hasOmittedSegments = overview.some(({ id }) => !sentIds.has(id));
    return { resolvedQuestion: topicText + suffix, segments, hasOmittedSegments, tasks };
  }

  // A client or project is often named in a conversation's title, and never spoken.
  const titleMatches = filterByTitle(conversations, topicWords);
  const preferredKeys = [
    ...titleMatches.map(({ key }) => key),
    ...listSpeakerConversationKeys(speakers, (name) => question.names.includes(name)),
  ];
  const retrievalQuery = { text: topicText, scope: scope?.map(({ key }) => key), preferredKeys };
  const retrievedSegments = await retrieveSegments(services, retrievalQuery, signal);
  const overview = await selectOverviewSegments(
    stores,
    titleMatches.slice(0, 1),
    question,
    speakers,
  );
  const leadingCount = MAX_ASK_SEGMENT_COUNT - TITLE_SEGMENT_COUNT;
  const segments = limitSegments([
    ...retrievedSegments.slice(0, leadingCount),
    ...overview.slice(0, TITLE_SEGMENT_COUNT),
    ...retrievedSegments.slice(leadingCount),
  ]);
  return { resolvedQuestion: question.text, segments, tasks: sentTasks };
}
