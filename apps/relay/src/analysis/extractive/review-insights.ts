import type { InsightKind } from '@saidso/contracts/analyse';

import { isFigureWord } from '../../text/parse-numbers';
import { TIME_WORDS } from '../../text/time-words';
import { parseCommitments } from '../insights/parse-commitments';
import { countDisfluencies } from './disfluencies';
import { isCourtesy } from './remove-courtesies';
import { isAnswered } from './replies';
import type { ScoredSentence } from './scored-sentence';
import { isPastTense } from './sentence-grammar';

const MIN_INSIGHT_QUALITY = 0.35;

/** In direct business speech, the classifier's key points need little filtering. */
const MIN_DIRECT_INSIGHT_QUALITY = 0.15;
const MAX_DIRECT_SPONTANEITY = 0.2;

const EMPHASIS_PATTERN =
  /n't\b|\b(?:not|no|cannot|never|always|every|nobody|nothing|only|than|too|matters)\b|, but\b/i;

/** A shorter sentence is still clear despite a false start or a recognition error. */
const MIN_RAMBLING_TOKEN_COUNT = 25;

const RESOLUTION_PATTERN =
  /\b(?:decid|decision|agree|approv|settl|resolv|conclud|confirm|cho[os]|pick|select|vote|opt|accept|reject|cancel|sign|okayed|yes|said|went (?:with|for)|so\b)/i;

/** What a listener does at once ("Can you repeat that?"), and states, which nobody can carry out. */
const NON_TASK_PATTERN =
  /^(?:repeat|spell|hear|hold on|hang on|bear with|speak up|have an? (?!look|go|think|word|chat|call|draft))/;

/** The sentence asks what to do, or reports a wish or finished work. */
const NON_COMMITMENT_PATTERN =
  /^(?:(?:What|Where|How|Why) [^,]*\?|I(?: wanted|(?:'ve| have)(?: just| already)? (?!promised|agreed|offered)\w+ed) (?!.*(?:'ll|will|going to)\b).*)$/;

/** A quote stays verbatim, so it must be a whole sentence in one segment that needs no editing. */
function isQuotable({ text, cleanText, spansSegments }: ScoredSentence): boolean {
  const spokenText = text.replaceAll('’', "'").replace(/^(?:And|But|So) /, '');
  return (
    !spansSegments &&
    spokenText.toLowerCase() === cleanText.toLowerCase() &&
    /^\p{Lu}[^"“”]*$/u.test(text)
  );
}

/** A memorable sentence makes a general claim, with a contrast, a comparison or an absolute. */
function isMemorable({ quality, cleanText, tokens }: ScoredSentence): boolean {
  return (
    quality >= MIN_INSIGHT_QUALITY &&
    !isPastTense(tokens) &&
    !tokens.slice(1).some(({ tag }) => tag === 'PROPN') &&
    EMPHASIS_PATTERN.test(cleanText)
  );
}

/** Whether a question, insight or quote can be understood without the transcript. */
export function isWorthReading(kind: InsightKind, sentence: ScoredSentence): boolean {
  if (kind === 'quote') return isQuotable(sentence) && isMemorable(sentence);
  if (kind === 'question') return countDisfluencies(sentence.cleanText) === 0;
  const isDirect = sentence.getProbability('spontaneous') < MAX_DIRECT_SPONTANEITY;
  return sentence.quality >= (isDirect ? MIN_DIRECT_INSIGHT_QUALITY : MIN_INSIGHT_QUALITY);
}

/** "Churn dropped to 3%" reports an event, whereas "We agreed on 3%" reports a decision. */
function canBeDecision({ text, cleanText, tokens }: ScoredSentence): boolean {
  const isReport = isPastTense(tokens) && !RESOLUTION_PATTERN.test(text);
  const isBareFigure =
    tokens.filter(({ normal }) => isFigureWord(normal)).length > tokens.length / 2;
  const isRambling = tokens.length >= MIN_RAMBLING_TOKEN_COUNT && countDisfluencies(cleanText) > 0;
  return !isReport && !isBareFigure && !isRambling;
}

function canBeTask({ text, cleanText, tokens }: ScoredSentence): boolean {
  if (isCourtesy(cleanText) || NON_COMMITMENT_PATTERN.test(cleanText)) return false;
  const hasDeadline = tokens.some(({ normal }) => TIME_WORDS.has(normal));
  return hasDeadline || !NON_TASK_PATTERN.test(parseCommitments(text)[0]?.action ?? '');
}

/** Checks the classifier against the sentence's grammar. An insight that fails is only suggested. */
export function hasExpectedForm(
  kind: InsightKind,
  sentence: ScoredSentence,
  sentences: readonly ScoredSentence[],
): boolean {
  switch (kind) {
    case 'decision':
      return canBeDecision(sentence);
    case 'followup':
      return canBeTask(sentence);
    case 'question':
      return !isAnswered(sentence, sentences);
    case 'insight':
    case 'quote':
      return true;
  }
}
