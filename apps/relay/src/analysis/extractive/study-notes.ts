import { deduplicateBy } from '../../text/deduplicate-by-text';
import { capitalizeText } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import type { StudyNotes } from '../notes/note-schemas';
import { createClozeQuestion, type ReviewQuestion } from './cloze-question';
import { countDisfluencies } from './disfluencies';
import { measureRelevance, type NoteLine, sortInSpokenOrder } from './note-lines';
import { type Definition, parseDefinition } from './parse-definition';
import { rankLines } from './rank-lines';
import type { ScoredSentence } from './scored-sentence';
import { listTopicLines, type Topic } from './split-topics';

const DEFINITION_THRESHOLD = 0.07;
const MAX_DEFINITION_WORD_COUNT = 28;
const MAX_DEFINITION_QUESTION_COUNT = 8;
const MIN_POINTS_PER_TOPIC = 3;
const MIN_TOTAL_POINT_COUNT = 6;
const MIN_POINT_QUALITY = 0.35;
const MIN_POINT_RELEVANCE = 0.24;

/** A phrase that is less likely to be a title is not worth recalling. */
const MIN_ANSWER_PROBABILITY = 0.3;

function findDefinition({ getProbability, cleanText }: ScoredSentence): Definition | undefined {
  if (getProbability('definition') < DEFINITION_THRESHOLD) return undefined;
  const result = parseDefinition(cleanText);
  if (!result) return undefined;
  const isConcise = countWords(result.definition) <= MAX_DEFINITION_WORD_COUNT;
  return isConcise && countDisfluencies(result.definition) === 0 ? result : undefined;
}

/** Keeps the first definition of each term. */
function listDefinitions(topics: readonly Topic[]): StudyNotes['definitions'] {
  const definitions = topics
    .flatMap((topic) => topic.sentences)
    .flatMap((sentence) => {
      const result = findDefinition(sentence);
      if (!result) return [];
      return { ...result, term: capitalizeText(result.term), segmentIndex: sentence.segmentIndex };
    });
  return deduplicateBy(definitions, ({ term }) => term.toLowerCase());
}

function isMostlyDefinition(sentence: ScoredSentence): boolean {
  return (findDefinition(sentence)?.definition.length ?? 0) > sentence.cleanText.length / 2;
}

function rankPoints(topic: Topic, lines: readonly NoteLine[], count: number): NoteLine[] {
  const candidates = listTopicLines(topic, lines).filter(
    ({ sentence }) =>
      measureRelevance(sentence) >= MIN_POINT_RELEVANCE && !isMostlyDefinition(sentence),
  );
  return rankLines(candidates, count, MIN_POINT_QUALITY);
}

function listClozeQuestions(
  topics: readonly Topic[],
  lines: readonly NoteLine[],
): ReviewQuestion[] {
  return topics.flatMap((topic) => {
    const terms = topic.keyPhrases
      .filter(({ probability }) => probability >= MIN_ANSWER_PROBABILITY)
      .map(({ text }) => text);
    const points = rankPoints(topic, lines, MIN_POINTS_PER_TOPIC).map(({ text }) => text);
    return createClozeQuestion(points, terms) ?? [];
  });
}

/** A section draws on `unusedLines`, unless its topic would then be missing from the outline. */
export function composeStudyNotes(
  topics: readonly Topic[],
  lines: readonly NoteLine[],
  unusedLines: readonly NoteLine[],
): StudyNotes {
  const pointCount = Math.max(MIN_POINTS_PER_TOPIC, MIN_TOTAL_POINT_COUNT / topics.length);
  const sections = topics.map((topic) => {
    const unusedPoints = rankPoints(topic, unusedLines, pointCount);
    const points =
      unusedPoints.length > 0 || topics.length === 1
        ? unusedPoints
        : rankPoints(topic, lines, pointCount);
    return {
      heading: topic.title,
      points: sortInSpokenOrder(points).map(({ text, sentence }) => ({
        text,
        segmentIndex: sentence.segmentIndex,
      })),
    };
  });

  const definitions = listDefinitions(topics);
  const reviewQuestions = [
    ...definitions.slice(0, MAX_DEFINITION_QUESTION_COUNT).map(({ term, definition }) => ({
      question: `What is meant by “${term}”?`,
      answer: definition,
    })),
    ...listClozeQuestions(topics, lines),
  ];
  return { sections, definitions, reviewQuestions };
}
