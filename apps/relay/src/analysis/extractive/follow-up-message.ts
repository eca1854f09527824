import type { InsightKind, NotesRequest } from '@saidso/contracts/analyse';

import { splitSentences } from '../../text/split-sentences';
import { listConfidentInsights } from '../notes/list-confident-insights';
import type { FollowUpMessage } from '../notes/note-schemas';
import type { EditedSentence } from './edited-sentence';
import { getSpeakerName } from './introductions';
import type { NoteLine } from './note-lines';

const MAX_MAIN_POINT_COUNT = 5;
const PARTICIPANT_PATTERN = /\b(?:I|me|my|we|our|you|your)\b/i;

/** Splits text into sentences, keeping each question with its answer and each initial with its name. */
function splitPoints(text: string): string[] {
  const points: string[] = [];
  for (const sentence of splitSentences(text)) {
    const prefix = /(?:\?|\p{Lu}\p{Ll}+ \p{Lu}\.)$/u.test(points.at(-1) ?? '')
      ? points.pop()
      : undefined;
    points.push(prefix ? `${prefix} ${sentence}` : sentence);
  }
  return points;
}

/** Returns the summary's sentences and the key points, except those in `listedTexts`. */
function listMainPoints(analysis: NotesRequest, listedTexts: readonly string[]): string[] {
  const remainingSummary = listedTexts.reduce(
    (summary, text) => summary.replace(text, ''),
    analysis.summary,
  );
  return [...new Set([...splitPoints(remainingSummary), ...analysis.keyPoints])]
    .filter((text) => !listedTexts.includes(text))
    .slice(0, MAX_MAIN_POINT_COUNT);
}

/** Without its speaker, a client's "We have 12 clinics" would read as the sender's statement. */
function attributeText(
  text: string,
  sentences: readonly EditedSentence[],
  lines: readonly NoteLine[],
): string {
  const speaker = lines.find((line) => line.text === text)?.sentence.speaker;
  const hasOtherSpeaker = sentences.some((sentence) => sentence.speaker !== speaker);
  return speaker && hasOtherSpeaker && PARTICIPANT_PATTERN.test(text)
    ? `${getSpeakerName(speaker, sentences)}: ${text}`
    : text;
}

/** The frame of the message is fixed, and every statement in it comes from `analysis`. */
export function composeFollowUpMessage(
  analysis: NotesRequest,
  sentences: readonly EditedSentence[],
  lines: readonly NoteLine[],
): FollowUpMessage {
  const listTexts = (kind: InsightKind): string[] =>
    listConfidentInsights(analysis, kind).map((insight) => insight.text);
  const [decisions, questions] = [listTexts('decision'), listTexts('question')];
  const mainPoints = listMainPoints(analysis, [
    ...decisions,
    ...questions,
    ...listTexts('followup'),
  ]);
  const lists = [
    {
      text: 'The main points:',
      items: mainPoints.map((text) => attributeText(text, sentences, lines)),
    },
    { text: 'What we agreed:', items: decisions },
    { text: 'Still open:', items: questions },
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
