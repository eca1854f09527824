import { capitalizeText } from '../../text/remove-fillers';
import type { StudyNotes } from '../notes/note-schemas';
import type { KeyPhrase } from './key-phrases';
import { type Definition, parseDefinition } from './parse-definition';
import { rankImportantSentences } from './pick-summary';
import { type ScoredSentence, sortInSpokenOrder } from './scored-sentence';
import type { Topic } from './split-topics';

const DEFINITION_THRESHOLD = 0.1;
const POINTS_PER_TOPIC = 3;
const MAX_DEFINITION_QUESTION_COUNT = 8;
const BLANK = '(…)';

type ReviewQuestion = StudyNotes['reviewQuestions'][number];

function findDefinition({ getProbability, cleanText }: ScoredSentence): Definition | undefined {
  return getProbability('definition') >= DEFINITION_THRESHOLD
    ? parseDefinition(cleanText)
    : undefined;
}

/** Blanks out a key phrase in one of the points, if possible a term of several words. */
function createClozeQuestion(
  points: readonly string[],
  keyPhrases: readonly KeyPhrase[],
): ReviewQuestion | undefined {
  const terms = keyPhrases.filter(({ lemmas }) => lemmas.length > 1);
  for (const { text } of [...terms, ...keyPhrases]) {
    // A key phrase holds only letters, digits, hyphens and spaces, so it needs no escaping.
    const pattern = new RegExp(String.raw`(?<!\p{L})${text}(?!\p{L})`, 'giu');
    const point = points.find((candidate) => candidate.search(pattern) !== -1);
    if (point)
      return {
        question: `What is missing? “${point.replace(pattern, BLANK)}”`,
        answer: capitalizeText(text),
      };
  }
  return undefined;
}

export function composeStudyNotes(topics: readonly Topic[]): StudyNotes {
  const definitionByTerm = new Map<string, Definition>();
  for (const definition of topics
    .flatMap((topic) => topic.sentences)
    .flatMap((sentence) => findDefinition(sentence) ?? [])) {
    const key = definition.term.toLowerCase();
    if (!definitionByTerm.has(key)) definitionByTerm.set(key, definition);
  }
  const definitions = [...definitionByTerm.values()];

  const sections = topics.map(({ title, sentences, keyPhrases }) => {
    const otherSentences = sentences.filter((sentence) => !findDefinition(sentence));
    const points = sortInSpokenOrder(rankImportantSentences(otherSentences, POINTS_PER_TOPIC)).map(
      (sentence) => sentence.cleanText,
    );
    return { heading: title, points, clozeQuestion: createClozeQuestion(points, keyPhrases) };
  });

  return {
    sections,
    definitions: definitions.map(({ term, definition }) => ({
      term: capitalizeText(term),
      definition,
    })),
    reviewQuestions: [
      ...definitions.slice(0, MAX_DEFINITION_QUESTION_COUNT).map(({ term, definition }) => ({
        question: `What is meant by “${term}”?`,
        answer: definition,
      })),
      ...sections.flatMap((section) => section.clozeQuestion ?? []),
    ],
  };
}
