import model from 'wink-eng-lite-web-model';
import winkNLP, { type WinkMethods } from 'wink-nlp';

import { STOP_WORDS } from '../engines/glove/stop-words';

export interface Token {
  /** As written. */
  text: string;
  /** Lowercase, with contractions expanded: "'ll" becomes "will". */
  normal: string;
  lemma: string;
  /** A Universal Dependencies part of speech, such as `NOUN`. */
  tag: string;
}

const CONTENT_TAGS = new Set(['NOUN', 'PROPN', 'ADJ', 'VERB', 'NUM']);

/** The tokenizer's time is quadratic in the length of a run without whitespace. */
const OVERLONG_WORD_PATTERN = /(\S{64})\S+/g;

/** A tagger caches every unknown word, such as a name, so it must not outlive its requests. */
const TAGGER_LIFETIME_MS = 60_000;

/** Each `model.metaCER()` call doubles the size of its result, so all taggers share the first. */
// @ts-expect-error -- The model declares its loader functions as `unknown`.
const entityMetaModel: unknown = model.metaCER();

let cachedTagger: WinkMethods | undefined;

export function createTagger(): WinkMethods {
  return winkNLP({ ...model, metaCER: () => entityMetaModel }, ['pos']);
}

function getTagger(): WinkMethods {
  if (!cachedTagger) {
    cachedTagger = createTagger();
    setTimeout(() => (cachedTagger = undefined), TAGGER_LIFETIME_MS).unref();
  }
  return cachedTagger;
}

/** Tokenizes English `text`, and tags each token with its part of speech. */
export function tagTokens(text: string, tagger: WinkMethods = getTagger()): Token[] {
  const tokens = tagger.readDoc(text.replace(OVERLONG_WORD_PATTERN, '$1')).tokens();
  // oxlint-disable-next-line typescript/unbound-method -- wink-nlp compares its helpers by identity.
  const { normal, lemma, pos } = tagger.its;
  const normals = tokens.out(normal);
  // @ts-expect-error -- wink-nlp declares `lemma` with a signature that its own `out` rejects.
  const lemmas = tokens.out(lemma);
  const tags = tokens.out(pos);
  return tokens.out().map((tokenText, index) => ({
    text: tokenText,
    normal: String(normals[index]),
    lemma: String(lemmas[index]),
    tag: String(tags[index]),
  }));
}

export function isContentToken(token: Token): boolean {
  return CONTENT_TAGS.has(token.tag) && !STOP_WORDS.has(token.normal);
}

export function isNounToken(token: Token): boolean {
  return (token.tag === 'NOUN' || token.tag === 'PROPN') && !STOP_WORDS.has(token.normal);
}
