import type { WordVectors } from '../../../engines/glove/word-vectors';
import type { EditedSentence } from '../edited-sentence';
import { isTopicToken } from '../topic-words';
import type { FeatureVector } from './feature-vector';
import { countStems, PhraseFeatureExtractor } from './phrase-features';
import { getStem, groupOccurrences, type PhraseOccurrence } from './phrase-occurrences';

const MIN_PLURAL_FRACTION = 0.3;
const MIN_LOWERCASE_FRACTION = 0.25;

/** Scoring every phrase of a long conversation would cost time, and change nothing. */
const MAX_CANDIDATE_COUNT = 100;
const OPENING_SENTENCE_COUNT = 4;
const DETERMINERS = new Set('a an the this that my our your their'.split(' '));

/** "My name is Ana Ruiz", or "What do you think, Ana?" */
const NAMED_PERSON_PATTERN =
  /(?<=\b[Mm]y name(?: is|'s) )\p{L}+(?: \p{Lu}\p{L}+)?|(?<=, )\p{Lu}\p{Ll}+(?=[.?]$)|(?<=\b(?:Mrs?|Ms|Dr)\.? )\p{L}+|\b(?:sir|madam)\b/u;

export interface PhraseCandidate {
  text: string;
  stems: string[];
  occurrenceCount: number;
  /** In a sentence, it is usually spoken with a determiner: "the budget". */
  needsArticle: boolean;
  features: FeatureVector;
}

/** Returns the matching items if they are at least `minFraction` of `items`, and otherwise the others. */
function preferItems<Item>(
  items: readonly Item[],
  isPreferred: (item: Item) => boolean,
  minFraction: number,
): Item[] {
  const areEnough = items.filter(isPreferred).length >= items.length * minFraction;
  return items.filter((item) => isPreferred(item) === areEnough);
}

/** Prefers the plural, which suits a heading, and lowercase, as a capital may only start a sentence. */
function pickSpelling(occurrences: readonly PhraseOccurrence[]): PhraseOccurrence | undefined {
  const nominals = occurrences.filter(({ pattern }) => !pattern.startsWith('V'));
  const inflections = preferItems(nominals, ({ text }) => text.endsWith('s'), MIN_PLURAL_FRACTION);
  return preferItems(inflections, ({ text }) => /^\p{Ll}/u.test(text), MIN_LOWERCASE_FRACTION)[0];
}

function needsArticle(
  { text }: PhraseOccurrence,
  occurrences: readonly PhraseOccurrence[],
): boolean {
  // In "the insurance company", the article belongs to the next noun.
  const heads = occurrences.filter(
    (occurrence) => occurrence.text === text && occurrence.nextToken?.tag !== 'NOUN',
  );
  const determined = heads.filter(({ previousToken }) =>
    DETERMINERS.has(previousToken?.normal ?? ''),
  );
  return !/[^s]s$/.test(text) && determined.length > heads.length / 2;
}

/** Lists the phrases that could be the title of a conversation, or of a topic in it. */
export class PhraseCandidateFinder {
  private readonly countByStem: ReadonlyMap<string, number>;
  /** The participants are not what a conversation is about. */
  private readonly personWords: ReadonlySet<string>;

  constructor(
    private readonly sentences: readonly EditedSentence[],
    private readonly wordVectors: WordVectors,
  ) {
    this.countByStem = countStems(sentences);
    const names = sentences.flatMap(({ speaker, text }) => [
      speaker,
      NAMED_PERSON_PATTERN.exec(text)?.[0],
    ]);
    this.personWords = new Set(names.join(' ').split(' '));
  }

  listCandidates(topicSentences?: readonly EditedSentence[]): PhraseCandidate[] {
    const sentences = topicSentences ?? this.sentences;
    const scope = topicSentences ? 'topic' : 'conversation';
    const extractor = new PhraseFeatureExtractor(
      sentences,
      this.countByStem,
      this.wordVectors,
      scope,
    );
    const countByStem = countStems(sentences);
    const openingSentences = new Set(sentences.slice(0, OPENING_SENTENCE_COUNT));
    return [...groupOccurrences(sentences).values()]
      .flatMap((occurrences) => {
        const spelling = pickSpelling(occurrences);
        if (!spelling || !this.canBeSubject(spelling)) return [];
        const stems = spelling.contentTokens.map(getStem);
        const isInOpening = occurrences.some(({ sentence }) => openingSentences.has(sentence));
        const frequency = stems.reduce(
          (sum, stem) => sum + Math.log(countByStem.get(stem) ?? 1) / 2,
          occurrences.length + 2 * Number(isInOpening),
        );
        return { spelling, occurrences, stems, frequency };
      })
      .sort((first, second) => second.frequency - first.frequency)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ spelling, occurrences, stems }) => ({
        text: spelling.text,
        stems,
        occurrenceCount: occurrences.length,
        needsArticle: needsArticle(spelling, occurrences),
        features: extractor.extractFeatures(spelling, occurrences),
      }));
  }

  private canBeSubject({ contentTokens, pattern }: PhraseOccurrence): boolean {
    // "The first cost" and "the real difference" only point at a subject.
    const isVague = contentTokens.some(
      (token) => token.tag === 'ADJ' && token.lemma !== 'new' && !isTopicToken(token),
    );
    return (
      !isVague &&
      (pattern.startsWith('G') || contentTokens.some(isTopicToken)) &&
      !contentTokens.some(({ text }) => this.personWords.has(text))
    );
  }
}
