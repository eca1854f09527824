import { type FeatureVector, FeatureVectorBuilder } from './feature-vector';
import {
  isSubjectToken,
  type SentenceWithSubjects,
  type SubjectMentions,
} from './subject-mentions';
import { isClassifiable, type TaggedSentence } from './tagged-sentence';

const PASSAGE_RADIUS = 5;
const DISCUSSION_RADIUS = 30;

/** Whoever speaks most in this many sentences at each end of a meeting is probably its chair. */
const OPENING_SENTENCE_COUNT = 40;

const EMPHASIS_WORDS = new Set('actually also basically just like really well yeah'.split(' '));

function listLemmas({ tokens }: TaggedSentence): string[] {
  return tokens.map((token) => token.lemma);
}

/** "We'll just use the small green box" becomes "we will use SUBJECT". */
function listFrameTerms({ tokens }: TaggedSentence): string[] {
  return tokens
    .filter(({ normal, tag }) => !EMPHASIS_WORDS.has(normal) && (tag !== 'DET' || normal === 'no'))
    .map((token) => (isSubjectToken(token) || token.tag === 'NUM' ? 'SUBJECT' : token.normal))
    .filter((term, index, terms) => term !== terms[index - 1]);
}

/** The norms grow with the length, so that a cue counts as much in a long sentence as in a short one. */
function addCueFeatures(builder: FeatureVectorBuilder, sentence: TaggedSentence): void {
  const frameTerms = listFrameTerms(sentence);
  const lemmas = listLemmas(sentence);
  builder.addNgrams('frame', frameTerms, 4, 0.27 * Math.sqrt(frameTerms.length + 1));
  builder.addNgrams('lemmas', lemmas, 1, 0.2 * Math.sqrt(lemmas.length));
}

function addSubjectFeatures(
  builder: FeatureVectorBuilder,
  subjects: readonly SubjectMentions[],
): void {
  const sumOverSubjects = (getValue: (subject: SubjectMentions) => number): number =>
    subjects.reduce((sum, subject) => sum + getValue(subject), 0);
  const totals = [
    subjects.length,
    sumOverSubjects(({ earlierCount }) => Number(earlierCount === 0)),
    sumOverSubjects(({ recentCount }) => Math.log1p(recentCount)),
    sumOverSubjects(({ earlierCount, recentCount }) => Math.log1p(earlierCount - recentCount)),
  ];
  builder.addDenseFeatures('subjects', totals.map(Math.log1p), 0.25);
}

function countTokens(sentences: readonly TaggedSentence[]): number {
  return sentences.reduce((sum, { tokens }) => sum + tokens.length, 0);
}

function measureSpeakerShare(speaker: string | null, sentences: readonly TaggedSentence[]): number {
  const ownSentences = sentences.filter((sentence) => sentence.speaker === speaker);
  return countTokens(ownSentences) / (countTokens(sentences) + 1);
}

function addDiscussionFeatures(
  builder: FeatureVectorBuilder,
  { speaker }: TaggedSentence,
  index: number,
  sentences: readonly TaggedSentence[],
): void {
  const listNeighbours = (radius: number): TaggedSentence[] =>
    sentences.slice(Math.max(0, index - radius), index + radius + 1);
  const passageLemmas = new Set(listNeighbours(PASSAGE_RADIUS).flatMap(listLemmas));
  const discussion = listNeighbours(DISCUSSION_RADIUS);
  const opening = sentences.slice(0, OPENING_SENTENCE_COUNT);
  const closing = sentences.slice(-OPENING_SENTENCE_COUNT);
  const speakerShares = [opening, closing, discussion].map((part) =>
    measureSpeakerShare(speaker, part),
  );
  const shortReplies = discussion.filter((neighbour) => !isClassifiable(neighbour));
  builder.addNgrams('passage', [...passageLemmas], 1, 1);
  builder.addDenseFeatures('speaker', speakerShares, 0.5);
  builder.addFeature('short replies', shortReplies.length / discussion.length);
}

/**
 * Extends the `features` of `sentence`, which is `sentences[index]`, with its role in the
 * conversation: who says it, in what context, and how much its subjects have been discussed.
 */
export function extractDecisionFeatures(
  sentence: SentenceWithSubjects,
  index: number,
  sentences: readonly TaggedSentence[],
  features: FeatureVector,
): FeatureVector {
  const builder = new FeatureVectorBuilder(features);
  addCueFeatures(builder, sentence);
  addSubjectFeatures(builder, sentence.subjects);
  addDiscussionFeatures(builder, sentence, index, sentences);
  return builder.build();
}
