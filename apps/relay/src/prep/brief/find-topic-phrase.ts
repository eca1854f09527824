import { isTopicToken } from '../../analysis/extractive/key-phrases';
import { countSharedTerms } from '../../analysis/insights/claim-terms';
import { isNounToken, tagTokens, type Token } from '../../text/tag-tokens';
import { extractTerms } from '../terms';

const MAX_PHRASE_TOKEN_COUNT = 4;
const DETERMINERS = new Set(['the', 'a', 'an', 'our', 'your', 'their', 'its']);

/** The tagger takes any unknown word for a noun, so a sentence must show that it is English. */
const ENGLISH_PATTERN = /\b(?:the|and|of|to|for|with|is|are|be|from|by|at)\b/i;

interface NounPhrase {
  tokens: Token[];
  hasDeterminer: boolean;
}

function listNounPhrases(tokens: Token[]): NounPhrase[] {
  const phrases: NounPhrase[] = [];
  let run: NounPhrase = { tokens: [], hasDeterminer: false };
  for (const token of tokens) {
    if (isTopicToken(token)) {
      if (run.tokens.length === 0) phrases.push(run);
      run.tokens.push(token);
    } else {
      // "A 12% discount" keeps its determiner across the figure.
      const isModifier =
        run.tokens.length === 0 && ['NUM', 'SYM', 'ADJ', 'NOUN', 'PUNCT'].includes(token.tag);
      run = {
        tokens: [],
        hasDeterminer: DETERMINERS.has(token.normal) || (isModifier && run.hasDeterminer),
      };
    }
  }
  return phrases.filter(({ tokens: phraseTokens }) => {
    const head = phraseTokens.at(-1);
    return head && isNounToken(head) && phraseTokens.length <= MAX_PHRASE_TOKEN_COUNT;
  });
}

function joinTokens({ tokens }: NounPhrase): string {
  return tokens.map((token) => token.text).join(' ');
}

/**
 * Returns what `sentence` is about, such as "the renewal price", without its figures. A lone noun
 * is too vague to ask about unless it is one of `goalTerms` or the sentence's subject.
 */
export function findTopicPhrase(sentence: string, goalTerms: Set<string>): string | undefined {
  if (!ENGLISH_PATTERN.test(sentence)) return undefined;
  const tokens = tagTokens(sentence);
  const scoredPhrases = listNounPhrases(tokens)
    .filter(
      (phrase) => phrase.tokens.at(-1)?.tag === 'NOUN' && sentence.includes(joinTokens(phrase)),
    )
    .map((phrase) => {
      const isSubject = phrase.tokens[0] === tokens[phrase.hasDeterminer ? 1 : 0];
      const goalTermCount = countSharedTerms(extractTerms(joinTokens(phrase)), goalTerms);
      const isCompound = phrase.tokens.length > 1;
      return {
        phrase,
        score: 1.5 * Number(isSubject) + Number(isCompound) + Math.min(goalTermCount, 1),
      };
    });
  const [best] = scoredPhrases.sort((first, second) => second.score - first.score);
  if (!best || best.score === 0) return undefined;
  const words = best.phrase.tokens.map((token) =>
    token === tokens[0] && token.tag !== 'PROPN' && /^.\p{Ll}/u.test(token.text)
      ? token.normal
      : token.text,
  );
  return [...(best.phrase.hasDeterminer ? ['the'] : []), ...words].join(' ');
}
