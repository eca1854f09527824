import { STOP_WORDS } from '../../engines/glove/stop-words';
import { isNumberWord } from '../../text/number-words';
import { tagTokens } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';

const NON_NAME_PATTERN =
  /^(?:(?:some|every|any|no)(?:one|body|thing)|\w{4,}(?<!market|engineer|account)ing|thanks|sorry|team|note|action|next|last|listen|wait|remember|see|nice|excellent|sweet|god|wonderful|lovely|brilliant|understood|man)$/;

/** In lowercase, the tagger reads names such as Mark, Sue and Frank as these parts of speech. */
const NAME_TAGS = new Set(['PROPN', 'NOUN', 'VERB', 'ADJ']);

function canBeName(word: string): boolean {
  const normal = word.toLowerCase();
  if (normal === 'will') return true;
  if (
    STOP_WORDS.has(normal) ||
    TIME_WORDS.has(normal) ||
    isNumberWord(normal) ||
    NON_NAME_PATTERN.test(normal)
  )
    return false;
  const [token] = tagTokens(normal);
  // An inflected word, such as "Invoices", is capitalized only because it starts the sentence.
  return token !== undefined && NAME_TAGS.has(token.tag) && token.lemma === token.normal;
}

/** Returns the name at the end of a run of capitalized words: "Tomorrow Dana" gives "Dana". */
export function parseName(capitalizedText: string | undefined): string | undefined {
  const words = capitalizedText?.split(' ') ?? [];
  const startIndex = words.findIndex(canBeName);
  return startIndex === -1 ? undefined : words.slice(startIndex).join(' ');
}
