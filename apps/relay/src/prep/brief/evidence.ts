import type { BriefPoint, BriefRequest, ConversationItem } from '@saidso/contracts/brief';
import { collapseWhitespace, truncateText } from '@saidso/contracts/plain-text';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { extractTerms } from '../terms';
import { applyLaterDecisions } from './apply-later-decisions';

export const MAX_EVIDENCE_LENGTH = 400;

/** Low, so that a shortened brief drops the user's own notes before its open items. */
const FORM_EVIDENCE_SCORE = 0.3;

export type EvidenceKind = 'goal' | 'attendees' | 'passage' | ConversationItem['kind'];

/** A statement from the request that a brief can draw on. */
export interface Evidence extends BriefPoint {
  kind: EvidenceKind;
  /** Of the section that contains a passage. */
  heading?: string;
  /** A passage that is neither a whole sentence nor a list item. */
  isFragment?: boolean;
  /** The user chose nearly every line of a one-page file for this meeting. */
  isFromShortDocument?: boolean;
  item?: ConversationItem & { recordingDate: string };
}

export interface RankedEvidence extends Evidence {
  terms: Set<string>;
  /** Relevance to the meeting, from 0 to 1, plus bonuses for open items and figures. */
  score: number;
}

/** Returns "12 January" for a `YYYY-MM-DD` date. */
export function formatDay(date: string): string {
  return format(parseISO(date), 'd MMMM');
}

export function isOverdue({ deadline }: ConversationItem, currentDate: string): boolean {
  return deadline !== null && deadline < currentDate;
}

function describeItem(item: ConversationItem, currentDate: string): string {
  const text = truncateText(collapseWhitespace(item.text), MAX_EVIDENCE_LENGTH);
  const deadlineLabel = isOverdue(item, currentDate) ? 'overdue since' : 'due';
  const details = [
    item.owner && !text.includes(item.owner) && truncateText(item.owner, MAX_EVIDENCE_LENGTH),
    item.deadline && `${deadlineLabel} ${formatDay(item.deadline)}`,
  ].filter(Boolean);
  return details.length === 0 ? text : `${text.replace(/\.$/, '')} (${details.join(', ')})`;
}

function createFormEvidence(kind: 'goal' | 'attendees', text: string): RankedEvidence {
  return { kind, text, source: { kind }, terms: extractTerms(text), score: FORM_EVIDENCE_SCORE };
}

/** The goal, then one entry for each line of the attendee notes. */
export function listFormEvidence({ goal, attendeesNote }: BriefRequest): RankedEvidence[] {
  const attendeeLines = (attendeesNote ?? '').split('\n').map(collapseWhitespace).filter(Boolean);
  return [
    createFormEvidence('goal', collapseWhitespace(goal)),
    ...attendeeLines.map((line) => createFormEvidence('attendees', line)),
  ];
}

/** Newest conversation first. */
export function listConversationEvidence({
  conversations,
  laterConversations,
  currentDate,
}: BriefRequest): Evidence[] {
  return applyLaterDecisions(conversations, laterConversations)
    .sort((first, second) => second.recordingDate.localeCompare(first.recordingDate))
    .flatMap(({ id, recordingDate, items }) =>
      items.map((item): Evidence => ({
        kind: item.kind,
        text: describeItem(item, currentDate),
        source: { kind: 'conversation', conversationId: id, segmentId: item.segmentId },
        item: { ...item, recordingDate },
      })),
    )
    .filter(({ text }) => text !== '');
}

export function toBriefPoint({ text, source }: BriefPoint): BriefPoint {
  return { text, source };
}
