import { isTopicToken } from '../../analysis/extractive/topic-words';
import { countSharedTerms } from '../../analysis/insights/claim-terms';
import { isNounToken, tagTokens, type Token } from '../../text/tag-tokens';
import { extractTerms } from '../terms';

const MAX_PHRASE_TOKEN_COUNT = 4;
const DETERMINERS = new Set(['the', 'a', 'an', 'any', 'my', 'our', 'your', 'their', 'its']);

/** "An 8% discount" keeps its determiner across the figure. */
const MODIFIER_TAGS = new Set(['NUM', 'SYM', 'ADJ', 'NOUN']);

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
      const keepsDeterminer: boolean = run.hasDeterminer && MODIFIER_TAGS.has(token.tag);
      run = { tokens: [], hasDeterminer: DETERMINERS.has(token.normal) || keepsDeterminer };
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
  const text = joinTokens(best.phrase);
  // "Customer data is…" starts with a capital only because it starts the sentence.
  const isSentenceCase = sentence.startsWith(text) && /^.[^\p{Lu}]+$/u.test(text);
  return `${best.phrase.hasDeterminer ? 'the ' : ''}${isSentenceCase ? text.toLowerCase() : text}`;
}
