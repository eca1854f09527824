import type { AskSegment } from '@saidso/contracts/ask';
import {
  detectInsightKind,
  extractTopicWords,
  mentionsName,
} from '@saidso/contracts/question-terms';

import { compareLatestFirst } from '../answerer';
import {
  asksForReason,
  asksForValue,
  listImpliedWords,
  listValues,
  statesReason,
} from './answer-type';
import { type CandidateSentence, isQuestion } from './candidate-sentence';
import type { ParaphraseMatcher } from './paraphrase-matcher';
import type { TopicMatcher } from './topic-matcher';

/** The credit for a term that only the title contains. It is enough on its own. */
const TITLE_WEIGHT = 0.65;

/** The credit for a term that only a nearby sentence contains. It is not. */
const CONTEXT_WEIGHT = 0.6;
const CONTEXT_DURATION_MS = 20_000;

/** The credit for a term in what a sentence replies to, or gives the reason for. */
const REPLY_WEIGHT = 0.8;

/** Enough to be quoted, but not beside a sentence that has all the question's own words. */
const PARAPHRASE_COVERAGE = 0.72;

const OTHER_SPEAKER_FACTOR = 0.7;
const MISSING_VALUE_FACTOR = 0.75;
const QUESTION_FACTOR = 0.85;
const FRAGMENT_FACTOR = 0.8;
const PREFERRED_FACTOR = 1.3;

export interface SentenceQuery {
  /** As the user typed it. */
  question: string;
  matcher: TopicMatcher;
  paraphraseMatcher: ParaphraseMatcher;
  /** The speakers that the question names. */
  speakers: string[];
}

export interface ScoredSentence extends CandidateSentence {
  /** Whether the sentence answers the question, from 0 to 1. */
  relevance: number;
  /** `relevance`, adjusted for how useful the sentence is as a quotation. */
  score: number;
}

function areAdjacent(a: AskSegment, b: AskSegment): boolean {
  if (a.conversationId !== b.conversationId) return false;
  if (!a.spokenAt || !b.spokenAt) return a === b;
  return Math.abs(Date.parse(a.spokenAt) - Date.parse(b.spokenAt)) <= CONTEXT_DURATION_MS;
}

function computeMismatchFactor({ segment, text }: CandidateSentence, query: SentenceQuery): number {
  const isOtherSpeaker =
    query.speakers.length > 0 &&
    !query.speakers.some((name) => name === segment.speaker || mentionsName(text, name));
  const lacksValue = asksForValue(query.question) && listValues(text).length === 0;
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

/** Maps each sentence that directly follows a question to the words of that question. */
function mapRepliesToQuestions(sentences: CandidateSentence[]): Map<CandidateSentence, string[]> {
  const spoken = sentences.toSorted((first, second) =>
    compareLatestFirst(second.segment, first.segment),
  );
  const wordsByReply = new Map<CandidateSentence, string[]>();
  for (const [index, sentence] of spoken.entries()) {
    const next = spoken[index + 1];
    if (next && isQuestion(sentence.text) && areAdjacent(sentence.segment, next.segment)) {
      wordsByReply.set(next, sentence.words);
    }
  }
  return wordsByReply;
}

function listContextWords(segment: AskSegment, sentences: CandidateSentence[]): string[] {
  const nearby = sentences.filter((sentence) => areAdjacent(segment, sentence.segment));
  return [...new Set(nearby.flatMap(({ words }) => words))];
}

export function scoreSentences(
  sentences: CandidateSentence[],
  query: SentenceQuery,
): ScoredSentence[] {
  const { matcher, paraphraseMatcher } = query;
  const questionWordsByReply = mapRepliesToQuestions(sentences);
  const segments = new Set(sentences.map(({ segment }) => segment));
  const contextMatchesBySegment = new Map(
    Array.from(segments, (segment) => [
      segment,
      matcher.matchTerms(listContextWords(segment, sentences)),
    ]),
  );
  return sentences.map((sentence) => {
    const contextMatches = contextMatchesBySegment.get(sentence.segment) ?? [];
    const questionMatches = matcher.matchTerms(questionWordsByReply.get(sentence) ?? []);
    const titleMatches = matcher.matchTerms(extractTopicWords(sentence.segment.title));
    const isReason = asksForReason(query.question) && statesReason(sentence.text);
    const termMatches = matcher
      .matchTerms([...sentence.words, ...listImpliedWords(sentence.text)])
      .map((match, index) =>
        Math.max(
          match,
          REPLY_WEIGHT * (questionMatches[index] ?? 0),
          TITLE_WEIGHT * (titleMatches[index] ?? 0),
          (isReason ? REPLY_WEIGHT : CONTEXT_WEIGHT) * (contextMatches[index] ?? 0),
        ),
      );
    const isParaphrase =
      !isQuestion(sentence.text) && paraphraseMatcher.isParaphrase(sentence.words);
    const coverage = Math.max(
      matcher.computeCoverage(termMatches),
      isParaphrase ? PARAPHRASE_COVERAGE : 0,
    );
    const relevance = coverage * computeMismatchFactor(sentence, query);
    return {
      ...sentence,
      relevance,
      score: relevance * computeUsefulness(sentence, query.question),
    };
  });
}
