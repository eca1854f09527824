import type { NotesRequest } from '@saidso/contracts/analyse';

import type { Conversation, KeyPoint } from '../conversations/conversation';
import { createAnalyseRequest } from '../insights/analyse-request';
import type { Insight } from '../insights/insight';
import type { Segment } from '../transcripts/segment';
import { listRevisions, reviseSegmentText, reviseText } from './revisions';

export interface Overview {
  summary: string;
  keyPoints: KeyPoint[];
}

/** Returns the summary and key points with the user's edits and dismissals applied. */
export function getOverview(conversation: Conversation, insights: Insight[]): Overview {
  const revisions = listRevisions(insights);
  return {
    summary: reviseText(conversation.summary ?? '', revisions),
    keyPoints: conversation.keyPoints
      .map((keyPoint) => ({ ...keyPoint, text: reviseText(keyPoint.text, revisions) }))
      .filter(({ text }) => text !== ''),
  };
}

/** Serialises what notes are written from. Notes that were saved with another key are stale. */
export function getNotesInputKey(conversation: Conversation, insights: Insight[]): string {
  const { summary, keyPoints } = getOverview(conversation, insights);
  const insightKeys = insights
    // Of the suggested insights, only quotes appear in notes.
    .filter(({ dismissed, suggested, kind }) => !dismissed && (!suggested || kind === 'quote'))
    .map(({ kind, text, owner, deadline }) => [kind, text, owner, deadline].join('\t'))
    .sort();
  return JSON.stringify([
    conversation.noteStyle,
    summary,
    keyPoints.map(({ text }) => text),
    insightKeys,
  ]);
}

export function createNotesRequest(
  conversation: Conversation,
  insights: Insight[],
  segments: Segment[],
): NotesRequest {
  const revisions = listRevisions(insights);
  const revisedSegments = segments.map((segment) => ({
    ...segment,
    text: reviseSegmentText(segment, revisions),
  }));
  const { summary, keyPoints } = getOverview(conversation, insights);
  return {
    ...createAnalyseRequest(conversation, revisedSegments),
    title: conversation.title,
    summary,
    keyPoints: keyPoints.map(({ text }) => text),
    insights: insights
      .filter(({ dismissed }) => !dismissed)
      .map(({ kind, text, segmentId, evidence, owner, deadline, suggested }) => ({
        kind,
        text,
        segmentId,
        evidence,
        owner,
        deadline,
        suggested,
      })),
  };
}
