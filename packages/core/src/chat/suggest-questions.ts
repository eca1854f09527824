import type { ConversationListItem } from '../conversations/conversation-store';
import { isConfirmedInsight } from '../insights/insight';
import type { Stores } from '../stores';
import { isTaskOpen, isTaskOverdue } from '../tasks/task';
import { type CalendarDate, getCalendarDate } from '../time/calendar-date';
import { isSpeakerLabel } from '../transcripts/speakers';
import { isUserName } from './match-person';

const RECENT_CONVERSATION_COUNT = 5;
const MAX_SUGGESTION_COUNT = 4;

export interface QuestionSuggestion {
  kind:
    | 'overdueTasks'
    | 'openTasks'
    | 'decisionsToday'
    | 'decisions'
    | 'promises'
    | 'openQuestions'
    | 'keyPoints';
  /** The title or the person that the question names. */
  subject?: string;
}

async function suggestForConversation(stores: Stores, id: string): Promise<QuestionSuggestion[]> {
  const conversation = await stores.conversations.getConversation(id);
  if (!conversation?.summary) return [];
  const subject = conversation.title;
  const suggestions = (await stores.insights.listInsights(id))
    .filter((insight) => isConfirmedInsight(insight) && insight.segmentId !== null)
    .flatMap(({ kind, owner }): QuestionSuggestion[] => {
      if (kind === 'decision') return [{ kind: 'decisions', subject }];
      if (kind === 'question') return [{ kind: 'openQuestions', subject }];
      const isPromise =
        kind === 'followup' && owner !== null && !isUserName(owner) && !isSpeakerLabel(owner);
      return isPromise ? [{ kind: 'promises', subject: owner }] : [];
    });
  return [...suggestions, { kind: 'keyPoints', subject }];
}

async function suggestForTasks(stores: Stores, today: CalendarDate): Promise<QuestionSuggestion[]> {
  const [firstTask] = await stores.tasks.listTasks({}, 1);
  if (!firstTask || !isTaskOpen(firstTask)) return [];
  return [{ kind: isTaskOverdue(firstTask, today) ? 'overdueTasks' : 'openTasks' }];
}

function suggestForToday(
  conversations: ConversationListItem[],
  today: CalendarDate,
): QuestionSuggestion[] {
  const withDecisions = conversations.filter(
    ({ createdAt, insightCounts }) =>
      insightCounts.decision && getCalendarDate(createdAt) === today,
  );
  return withDecisions.length > 1 ? [{ kind: 'decisionsToday' }] : [];
}

/** Suggests questions that the library can answer, each of a different kind. */
export async function suggestQuestions(
  stores: Stores,
  conversationId: string | null,
  today: CalendarDate,
): Promise<QuestionSuggestion[]> {
  const conversations = await stores.conversations.listConversations(RECENT_CONVERSATION_COUNT);
  const ids = conversationId ? [conversationId] : conversations.map(({ id }) => id);
  const candidateLists = await Promise.all(ids.map((id) => suggestForConversation(stores, id)));
  const suggestions = conversationId
    ? []
    : [...suggestForToday(conversations, today), ...(await suggestForTasks(stores, today))];
  // Each round takes one from every conversation, so that the suggestions span several.
  for (let round = 0; round < MAX_SUGGESTION_COUNT; round++) {
    for (const candidates of candidateLists) {
      const usedKinds = new Set(suggestions.map(({ kind }) => kind));
      const candidate = candidates.find(({ kind }) => !usedKinds.has(kind));
      if (candidate) suggestions.push(candidate);
    }
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
