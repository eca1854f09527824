import {
  detectInsightKind,
  extractTopicWords,
  mentionsName,
} from '@saidso/contracts/question-terms';

import { asksForReason, asksForValue, statesReason, statesValue } from './answer-type';
import { type CandidateSentence, isQuestion } from './candidate-sentence';
import type { TopicMatcher } from './topic-matcher';

/** The credit for a term that only the title or a nearby sentence contains. */
const CONTEXT_WEIGHT = 0.6;
const CONTEXT_DURATION_MS = 20_000;

const OTHER_SPEAKER_FACTOR = 0.7;
const MISSING_VALUE_FACTOR = 0.75;
const QUESTION_FACTOR = 0.85;
const FRAGMENT_FACTOR = 0.8;
const PREFERRED_FACTOR = 1.3;

export interface SentenceQuery {
  /** As the user typed it. */
  question: string;
  matcher: TopicMatcher;
  /** The speakers that the question names. */
  speakers: string[];
}

export interface ScoredSentence extends CandidateSentence {
  /** Whether the sentence answers the question, from 0 to 1. */
  relevance: number;
  /** `relevance`, adjusted for how useful the sentence is as a quotation. */
  score: number;
}

function areAdjacent(
  { segment: a }: CandidateSentence,
  { segment: b }: CandidateSentence,
): boolean {
  if (a.conversationId !== b.conversationId) return false;
  if (!a.spokenAt || !b.spokenAt) return a === b;
  return Math.abs(Date.parse(a.spokenAt) - Date.parse(b.spokenAt)) <= CONTEXT_DURATION_MS;
}

function computeMismatchFactor({ segment, text }: CandidateSentence, query: SentenceQuery): number {
  const isOtherSpeaker =
    query.speakers.length > 0 &&
    !query.speakers.some((name) => name === segment.speaker || mentionsName(text, name));
  const lacksValue = asksForValue(query.question) && !statesValue(text);
  return (isOtherSpeaker ? OTHER_SPEAKER_FACTOR : 1) * (lacksValue ? MISSING_VALUE_FACTOR : 1);
}

function computeUsefulness(
  { text, words, isDecision }: CandidateSentence,
  question: string,
): number {
  const prefersDecision = detectInsightKind(question) === 'decision' || asksForValue(question);
  if (asksForReason(question) ? statesReason(text) : isDecision && prefersDecision)
    return PREFERRED_FACTOR;
  if (isQuestion(text)) return QUESTION_FACTOR;
  return words.length < 3 ? FRAGMENT_FACTOR : 1;
}

export function scoreSentences(
  sentences: CandidateSentence[],
  query: SentenceQuery,
): ScoredSentence[] {
  const { matcher } = query;
  const contextMatchesBySegment = new Map<string, number[]>();
  return sentences.map((sentence) => {
    const { segment } = sentence;
    const contextMatches =
      contextMatchesBySegment.get(segment.id) ??
      matcher.matchTerms([
        ...extractTopicWords(segment.title),
        ...new Set(
          sentences.filter((other) => areAdjacent(sentence, other)).flatMap(({ words }) => words),
        ),
      ]);
    contextMatchesBySegment.set(segment.id, contextMatches);
    const termMatches = matcher
      .matchTerms(sentence.words)
      .map((match, index) => Math.max(match, CONTEXT_WEIGHT * (contextMatches[index] ?? 0)));
    const relevance = matcher.computeCoverage(termMatches) * computeMismatchFactor(sentence, query);
    return {
      ...sentence,
      relevance,
      score: relevance * computeUsefulness(sentence, query.question),
    };
  });
}
