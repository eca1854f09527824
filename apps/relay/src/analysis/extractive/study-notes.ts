import { deduplicateBy } from '../../text/deduplicate-by-text';
import { capitalizeText } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import type { StudyNotes } from '../notes/note-schemas';
import { createClozeQuestion, type ReviewQuestion } from './cloze-question';
import { countDisfluencies } from './disfluencies';
import { isTerm, type KeyPhrase } from './key-phrases';
import { type Definition, parseDefinition } from './parse-definition';
import { rankImportantSentences } from './rank-sentences';
import { type ScoredSentence, sortInSpokenOrder } from './scored-sentence';
import type { Topic } from './split-topics';

const DEFINITION_THRESHOLD = 0.1;
const MAX_DEFINITION_WORD_COUNT = 28;
const MAX_DEFINITION_QUESTION_COUNT = 8;
const MIN_POINTS_PER_TOPIC = 3;
const MIN_TOTAL_POINT_COUNT = 6;
const MIN_POINT_QUALITY = 0.33;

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

function listTexts(sentences: readonly ScoredSentence[]): string[] {
  return sentences.map(({ cleanText }) => cleanText);
}

function rankPoints(sentences: readonly ScoredSentence[], count: number): ScoredSentence[] {
  const statements = sentences.filter((sentence) => !findDefinition(sentence));
  return rankImportantSentences(statements, count, MIN_POINT_QUALITY);
}

function listClozeQuestions(
  topics: readonly Topic[],
  isAnswer: (phrase: KeyPhrase) => boolean,
): ReviewQuestion[] {
  return topics.flatMap(({ sentences, keyPhrases }) => {
    const terms = keyPhrases.filter(isAnswer).map(({ text }) => text);
    return createClozeQuestion(listTexts(rankPoints(sentences, MIN_POINTS_PER_TOPIC)), terms) ?? [];
  });
}

/** The sections draw only on `unusedSentences`. The questions may ask about any sentence. */
export function composeStudyNotes(
  topics: readonly Topic[],
  unusedSentences: ReadonlySet<ScoredSentence>,
): StudyNotes {
  const pointCount = Math.max(MIN_POINTS_PER_TOPIC, MIN_TOTAL_POINT_COUNT / topics.length);
  const sections = topics.map(({ title, sentences }) => {
    const candidates = sentences.filter((sentence) => unusedSentences.has(sentence));
    const points = sortInSpokenOrder(rankPoints(candidates, pointCount)).map(
      ({ cleanText, segmentIndex }) => ({ text: cleanText, segmentIndex }),
    );
    return { heading: title, points };
  });

  const definitions = listDefinitions(topics);
  const questions = [
    ...definitions.slice(0, MAX_DEFINITION_QUESTION_COUNT).map(({ term, definition }) => ({
      question: `What is meant by “${term}”?`,
      answer: definition,
    })),
    ...listClozeQuestions(topics, isTerm),
  ];
  const reviewQuestions = questions.length > 0 ? questions : listClozeQuestions(topics, () => true);
  return { sections, definitions, reviewQuestions };
}
