import type { InsightKind } from '@saidso/contracts/analyse';
import { MAX_ASK_SEGMENT_COUNT } from '@saidso/contracts/ask';
import { detectInsightKind } from '@saidso/contracts/question-terms';

import { type InsightListItem, isConfirmedInsight } from '../insights/insight';
import type {
  IndexedConversation,
  IndexedSpeaker,
  RetrievedSegment,
} from '../search/retrieval-store';
import type { Stores } from '../stores';
import {
  getUserConversationIds,
  includesPerson,
  isAboutUser,
  isUserName,
  listSpeakerConversationKeys,
} from './match-person';
import type { ParsedQuestion } from './parse-question';

const CONVERSATION_BATCH_SIZE = 25;
const MAX_SUMMARY_CONVERSATION_COUNT = 8;
const FIRST_PERSON_PATTERN = /\b(?:I|let me)\b/i;

function matchesPerson(
  insight: InsightListItem,
  question: ParsedQuestion,
  hasUserSpeaker: boolean,
): boolean {
  const owner = insight.owner ?? insight.speaker;
  if (insight.kind !== 'followup' || !isAboutUser(question)) return includesPerson(question, owner);
  // Until the user names a speaker "Me", any promise in the first person may be theirs.
  return hasUserSpeaker
    ? isUserName(owner ?? '')
    : owner === insight.speaker && FIRST_PERSON_PATTERN.test(insight.evidence ?? insight.text);
}

function joinEvidence(insights: InsightListItem[], segmentId: string): string {
  const texts = insights
    .filter((insight) => insight.segmentId === segmentId)
    .flatMap(({ evidence }) => evidence ?? []);
  return [...new Set(texts)].join(' ');
}

/** Reduces each segment's text to its insights' evidence, so that no other sentence is quoted. */
async function listInsightSegments(
  stores: Stores,
  conversations: IndexedConversation[],
  kind: InsightKind,
  question: ParsedQuestion,
  userConversationIds: Set<string>,
): Promise<RetrievedSegment[]> {
  const conversationIds = conversations.map(({ id }) => id);
  const insights = (await stores.insights.listConfirmedInsights(conversationIds, kind)).filter(
    (insight) =>
      matchesPerson(insight, question, userConversationIds.has(insight.conversationId)) &&
      // In a question about tasks, the status of an insight's task decides.
      (question.taskWords.length === 0 || insight.taskId === null),
  );
  const segmentIds = insights.flatMap((insight) => insight.segmentId ?? []);
  return (await stores.retrieval.listSegmentsById(segmentIds)).map((segment) => ({
    ...segment,
    text: joinEvidence(insights, segment.id) || segment.text,
  }));
}

/** Returns the segments behind the decisions and key points, then the longest of the others. */
async function listMainSegmentIds(
  stores: Stores,
  conversationId: string,
  question: ParsedQuestion,
): Promise<string[]> {
  const conversation = await stores.conversations.getConversation(conversationId);
  const keyPointIds = new Set(conversation?.keyPoints.map((keyPoint) => keyPoint.segmentId));
  const decisions = (await stores.insights.listInsights(conversationId)).filter(
    (insight) => insight.kind === 'decision' && isConfirmedInsight(insight),
  );
  const decisionIds = new Set(decisions.map((decision) => decision.segmentId));
  return (await stores.segments.listSegments(conversationId))
    .filter(({ speaker }) => includesPerson(question, speaker))
    .sort(
      (first, second) =>
        Number(decisionIds.has(second.id)) - Number(decisionIds.has(first.id)) ||
        Number(keyPointIds.has(second.id)) - Number(keyPointIds.has(first.id)) ||
        second.text.length - first.text.length,
    )
    .map(({ id }) => id);
}

/** Takes the first item of each list, then the second of each, up to `count` items. */
function interleaveLists(lists: string[][], count: number): string[] {
  return Array.from({ length: count }, (_, index) => lists.flatMap((list) => list[index] ?? []))
    .flat()
    .slice(0, count);
}

/**
 * Selects the segments for a question without a topic, such as "What did we decide yesterday?".
 * `conversations` are newest first. A list of insights is complete unless it is longer than
 * `MAX_ASK_SEGMENT_COUNT`.
 */
export async function selectOverviewSegments(
  stores: Stores,
  conversations: IndexedConversation[],
  question: ParsedQuestion,
  speakers: IndexedSpeaker[],
): Promise<RetrievedSegment[]> {
  const kind = detectInsightKind(question.text);
  if (!kind) {
    const speakerKeys = new Set(
      listSpeakerConversationKeys(speakers, (name) => question.names.includes(name)),
    );
    const idLists = await Promise.all(
      conversations
        .filter(({ key }) => speakerKeys.size === 0 || speakerKeys.has(key))
        .slice(0, MAX_SUMMARY_CONVERSATION_COUNT)
        .map(({ id }) => listMainSegmentIds(stores, id, question)),
    );
    return stores.retrieval.listSegmentsById(interleaveLists(idLists, MAX_ASK_SEGMENT_COUNT));
  }
  const userConversationIds = getUserConversationIds(conversations, speakers);
  const segments: RetrievedSegment[] = [];
  for (let index = 0; index < conversations.length; index += CONVERSATION_BATCH_SIZE) {
    const batch = conversations.slice(index, index + CONVERSATION_BATCH_SIZE);
    segments.push(
      ...(await listInsightSegments(stores, batch, kind, question, userConversationIds)),
    );
    if (segments.length > MAX_ASK_SEGMENT_COUNT) break;
  }
  return segments;
}
