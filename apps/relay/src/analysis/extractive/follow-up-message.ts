import type { InsightKind, NotesRequest } from '@saidso/contracts/analyse';

import { listConfidentInsights } from '../notes/list-confident-insights';
import type { FollowUpMessage } from '../notes/note-schemas';

const MAX_KEY_POINT_COUNT = 3;

/** The frame of the message is fixed, and every statement in it comes from `analysis`. */
export function composeFollowUpMessage(analysis: NotesRequest): FollowUpMessage {
  const listTexts = (kind: InsightKind): string[] =>
    listConfidentInsights(analysis, kind).map((insight) => insight.text);
  const lists = [
    { text: 'The main points:', items: analysis.keyPoints.slice(0, MAX_KEY_POINT_COUNT) },
    { text: 'What we agreed:', items: listTexts('decision') },
    { text: 'Still open:', items: listTexts('question') },
  ];
  const nextStepsNote = listTexts('followup').length > 0 ? 'The next steps are below. ' : '';
  return {
    greeting: 'Hi,',
    paragraphs: [
      { text: 'Thank you for your time. Here is a short recap of our conversation.', items: [] },
      ...lists.filter((list) => list.items.length > 0),
      { text: `${nextStepsNote}Please let me know if I have missed anything.`, items: [] },
    ],
    closing: 'Best regards',
  };
}
