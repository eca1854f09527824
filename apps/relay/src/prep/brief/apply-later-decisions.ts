import type { BriefConversation, ConversationItem } from '@saidso/contracts/brief';

import { countSharedTerms } from '../../analysis/insights/claim-terms';
import { compareLatestFirst } from '../../answers/answerer';
import {
  extractSubject,
  replacesStatement,
  type Statement,
} from '../../answers/extractive/replaced-decisions';

/** Keeps the number of comparisons linear in the size of the request. */
const MAX_CANDIDATE_COUNT = 200;

interface Decision extends Statement {
  item: ConversationItem;
}

function listDecisions({ id, recordingDate, recordedAt, items }: BriefConversation): Decision[] {
  return items
    .filter(({ kind }) => kind === 'decision')
    .map((item) => ({
      item,
      text: item.text,
      subject: extractSubject(item.text),
      isDecision: true,
      segment: { conversationId: id, recordingDate, spokenAt: recordedAt },
    }));
}

/** A reversal that adds a term may concern something else, so the brief keeps both decisions. */
function hasSameSubject(later: Decision, earlier: Decision): boolean {
  return countSharedTerms(later.subject, earlier.subject) === later.subject.size;
}

/**
 * Returns `linkedConversations` without the decisions that a later one replaced, and
 * `laterConversations` with only the decisions that now stand in for those.
 */
export function applyLaterDecisions(
  linkedConversations: BriefConversation[],
  laterConversations: BriefConversation[] = [],
): BriefConversation[] {
  const linkedDecisions = linkedConversations.flatMap(listDecisions);
  const candidates = [...linkedDecisions, ...laterConversations.flatMap(listDecisions)]
    .sort((first, second) => compareLatestFirst(first.segment, second.segment))
    .slice(0, MAX_CANDIDATE_COUNT);
  const currentItems = new Set<ConversationItem>();
  // The loop also visits the entries that it adds, so it follows a chain of changes to its end.
  const relevantDecisions = new Set(linkedDecisions);
  for (const decision of relevantDecisions) {
    const replacements = candidates.filter((later) => replacesStatement(later, decision));
    const isReplaced = replacements.some((later) => hasSameSubject(later, decision));
    if (!isReplaced) currentItems.add(decision.item);
    for (const replacement of replacements) relevantDecisions.add(replacement);
  }
  return [...linkedConversations, ...laterConversations].map((conversation) => ({
    ...conversation,
    items: conversation.items.filter((item) =>
      item.kind === 'decision'
        ? currentItems.has(item)
        : linkedConversations.includes(conversation),
    ),
  }));
}
