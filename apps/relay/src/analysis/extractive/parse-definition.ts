import { STOP_WORDS } from '../../engines/glove/stop-words';
import { capitalizeText } from '../../text/remove-fillers';

const TERM = String.raw`(?:an? |the )?["“]?(?<term>[\p{L}\p{N}'-]+(?: [\p{L}\p{N}'-]+){0,3}?)["”]?`;
const TERM_END = String.raw`(?=[,.;:]| -| (?:and|which|where|because)\b)`;

/** Where a pattern has no `definition` group, the whole sentence is the definition. */
const DEFINITION_PATTERNS = [
  `^(?:By|When (?:I|we) say) ${TERM},? (?:I|we) (?:just |simply )?mean (?<definition>.+)`,
  `^(?:We|I) define ${TERM} as (?<definition>.+)`,
  String.raw`\b(?:called|known as|referred to as|calls?(?: this| that| it| these| them)?) ${TERM}${TERM_END}`,
  `^${TERM},? (?:is defined as|refers to|(?:just |simply )?means(?: that)?|stands for|is|are) (?:just |simply |basically |essentially )?(?<definition>.+)`,
].map((pattern) => new RegExp(pattern, 'iu'));

export interface Definition {
  term: string;
  definition: string;
}

/** Finds the term in a sentence that the classifier has labelled as a definition. */
export function parseDefinition(sentence: string): Definition | undefined {
  for (const pattern of DEFINITION_PATTERNS) {
    const { term, definition = sentence } = pattern.exec(sentence)?.groups ?? {};
    const hasStopWord = term
      ?.toLowerCase()
      .split(/[ ']/)
      .some((word) => word !== 'of' && STOP_WORDS.has(word));
    if (term && !hasStopWord) return { term, definition: capitalizeText(definition) };
  }
  return undefined;
}
