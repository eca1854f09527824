import { STOP_WORDS } from '../../engines/glove/stop-words';
import { isNumberWord } from '../../text/number-words';
import { tagTokens } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';

/** The source of a pattern for capitalized words that may be a name. `parseName` decides. */
export const NAME = String.raw`(?<name>(?:(?:Dr|Mrs?|Ms|Prof)\.? )?\p{Lu}[\p{L}-]+(?: (?:and )?\p{Lu}[\p{L}-]+)?)`;

/** Indefinite pronouns, gerunds, interjections and forms of address. */
const NON_NAME_PATTERN =
  /^(?:(?:some|every|any|no)(?:one|body|thing)|\w{4,}(?<!market|engineer|account)ing|thanks|sorry|please|team|note|action|homework|next|last|listen|look|wait|remember|see|hey|hi|hello|good|great|fine|sure|cool|perfect|nice|excellent|awesome|amazing|fantastic|grand|super|sweet|god|wonderful|lovely|brilliant|understood|gotcha|beautiful|true|easy|course|righto|none|people|man|mate|sir)$/;

/** The tagger reads names such as Sue and Rob as verbs. */
const NAME_TAGS = new Set(['PROPN', 'NOUN', 'VERB']);

const VOCATIVE_PATTERN = new RegExp(`(?<=^|, (?:(?:and|so|but) )?)${NAME}(?=,|[.?!]$)`, 'gu');

/** After a person or another name, a name is in apposition or in a list: "our lawyer, Sam,". */
const APPOSITION_PREFIX_PATTERN =
  /(?:\b(?:my|our|your|their|his|her)(?: \w+){1,2}|\w{3}(?:er|or|ist|ant|ent|ian|lord)|man|guy|lady| \p{Lu}\p{L}+(?<!day)), $/u;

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
  // An inflected word, such as "Invoices", is capitalized only because it starts the sentence.
  const isInflected = tagTokens(normal)
    .slice(0, 1)
    .some(({ lemma, text }) => lemma !== text && /^[a-z]+$/.test(text));
  return !isInflected && NAME_TAGS.has(tagTokens(word)[0]?.tag ?? '');
}

/** Returns the name at the end of a run of capitalized words: "Tomorrow Dana" gives "Dana". */
export function parseName(capitalizedText: string | undefined): string | undefined {
  const words = capitalizedText?.split(' ') ?? [];
  const startIndex = words.findIndex(canBeName);
  return startIndex === -1 ? undefined : words.slice(startIndex).join(' ');
}

/** Returns the name by which `sentence` addresses someone: "Call them, Tom, before noon." */
export function findAddressee(sentence: string): string | undefined {
  return Array.from(sentence.matchAll(VOCATIVE_PATTERN))
    .filter(({ index }) => !APPOSITION_PREFIX_PATTERN.test(sentence.slice(0, index)))
    .map(([name]) => parseName(name))
    .find((name) => name !== undefined);
}
