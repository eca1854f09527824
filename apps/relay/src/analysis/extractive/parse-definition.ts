import { STOP_WORDS } from '../../engines/glove/stop-words';
import { capitalizeText } from '../../text/remove-fillers';
import { tagTokens } from '../../text/tag-tokens';
import { listTopicLemmas } from './topic-words';

const MIN_EXPLAINING_WORD_COUNT = 2;

const TERM = String.raw`(?:an? |the )?["“]?(?<term>[\p{L}\p{N}'-]+(?: [\p{L}\p{N}'-]+){0,3}?)["”]?`;
const TERM_END = String.raw`(?=[,.;:]| -| (?:and|which|where|because)\b)`;

/** Where a pattern has no `definition` group, the sentence itself is the definition. */
const DEFINITION_PATTERNS = [
  `^(?:By|When (?:I|we) say) ${TERM},? (?:I|we) (?:just |simply )?mean (?<definition>.+)`,
  `^(?:We|I) define ${TERM} as (?<definition>.+)`,
  String.raw`\b(?:called|known as|referred to as|calls?(?: this| that| it| these| them)?) ${TERM}${TERM_END}`,
  `^${TERM},? (?:is defined as|refers to|(?:just |simply )?means(?: that)?|stands for) (?<definition>.+)`,
  `^${TERM}(?:, [^,]+,)? (?:is|are) (?:just |simply |basically |essentially )?(?<definition>(?:an?|the|any\\w*|one|when|where|how|what) .+)`,
  String.raw`\b(?:is|and) ${TERM}, which (?:is|means),? (?!why |\w+ing )(?<definition>.+)`,
].map((pattern) => new RegExp(pattern, 'iu'));

/** "The main reason is a lack of time" has the form of a definition, but defines nothing. */
const NON_TERM_PATTERN =
  /^(?:main|major|real|best|big\w*|first|second|next|last|key)\b|\b(?:answer|example|goal|idea|point|problem|question|reason|result|takeaway)$/i;

export interface Definition {
  term: string;
  definition: string;
}

function canBeTerm(text: string): boolean {
  const hasStopWord = text
    .toLowerCase()
    .split(/[ ']/)
    .some((word) => word !== 'of' && STOP_WORDS.has(word));
  const lastToken = tagTokens(`the ${text}`).at(-1);
  const isNounPhrase = lastToken?.tag !== 'ADV' && !/ \w{3,}[^e]ed$/.test(text);
  return isNounPhrase && !hasStopWord && !NON_TERM_PATTERN.test(text);
}

/** "There's a lot of what's called creep" names the term, and says nothing about it. */
function explainsTerm(definition: string, term: string): boolean {
  if (!definition.includes(term)) return true;
  const termLemmas = listTopicLemmas(tagTokens(term));
  const otherLemmas = listTopicLemmas(tagTokens(definition.replace(term, ''))).filter(
    (lemma) => !termLemmas.includes(lemma),
  );
  return otherLemmas.length >= MIN_EXPLAINING_WORD_COUNT;
}

/** Finds the term in a sentence that the classifier has labelled as a definition. */
export function parseDefinition(sentence: string): Definition | undefined {
  for (const pattern of DEFINITION_PATTERNS) {
    const match = pattern.exec(sentence);
    if (!match) continue;
    const sentenceUpToTerm = `${sentence.slice(0, match.index + match[0].length)}.`;
    const isExplainedAfter = /^(?:This|That|These|We|It)\b/.test(sentence);
    const { term, definition = isExplainedAfter ? sentence : sentenceUpToTerm } =
      match.groups ?? {};
    if (term && canBeTerm(term) && explainsTerm(definition, term))
      return { term, definition: capitalizeText(definition) };
  }
  return undefined;
}
