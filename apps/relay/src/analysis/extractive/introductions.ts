import { deduplicateBy } from '../../text/deduplicate-by-text';
import { tagTokens } from '../../text/tag-tokens';
import type { EditedSentence } from './edited-sentence';

/** People who are described later are usually not present. */
const OPENING_SENTENCE_COUNT = 60;

const NAME_WORD = String.raw`(?:O')?\p{Lu}\p{Ll}[\p{L}-]*`;

export const SPEAKER_LABEL_PATTERN = /^Speaker \d+$/;

/** After "I'm", one capitalized word may be an adjective: "I'm Irish". */
const SELF_INTRODUCTION_PATTERN = new RegExp(
  String.raw`\b(?:[Mm]y name(?: is|'s)|I(?: am|'m)(?: your host(?: today)?,?)?(?= \S+ \p{Lu})) (${NAME_WORD}(?: ${NAME_WORD}){0,2})(?=[,.;!]| and\b)`,
  'u',
);

/** "Ana Ruiz, the founder of Acme", "Ana Ruiz, who is a chef", "Ana is now a professor at Yale". */
const DESCRIPTION_PATTERN = new RegExp(
  String.raw`(${NAME_WORD}(?: ${NAME_WORD}){0,2})(?:,? who(?: is|'s)|,| is)(?: now| currently)? (?=(.+?)(?:[,.;:!](?: |$)| -| (?:who|which|here|and (?:I|we|he|she|today))\b))`,
  'gu',
);

const OCCUPATION = String.raw`(?:co-?)?founder|C[A-Z]O|VP|president|director|head|manager|owner|partner|author|creator|maintainer|engineer|developer|designer|architect|researcher|professor|lecturer|teacher|doctor|lawyer|coach|consultant|advocate|investor|editor|writer|producer|chef|\w{3,}(?:ist|cian)`;
const OCCUPATION_PATTERN = new RegExp(
  String.raw`^(?:(?:an?|the|senior|principal|chief|lead) (?:(?!of )\S+ ){0,3})?(?:${OCCUPATION})(?: (?:of|at|for|in|with|from|on|and) |$)`,
  'i',
);

const WELCOME_PATTERN =
  /\b(?:(?:talk|speak|chatt)ing (?:with|to)|joined by|guest(?: today)?(?: is)?|with (?:us|me)(?: today)?(?: is)?|welcome),? $/i;
const HOST_PATTERN = /host,? $/;

export type SpokenSentence = Pick<EditedSentence, 'speaker' | 'text' | 'cleanText' | 'index'>;

interface Guest {
  name: string;
  /** As spoken: "the founder of Acme". */
  role: string;
  /** The sentence that introduces the guest. */
  sentenceIndex: number;
}

/** Replaces a label such as "Speaker 2" with the name that its speaker gives: "I'm Ana Ruiz". */
export function getSpeakerName(speaker: string, sentences: readonly SpokenSentence[]): string {
  if (!SPEAKER_LABEL_PATTERN.test(speaker)) return speaker;
  const names = sentences
    .slice(0, OPENING_SENTENCE_COUNT)
    .filter((sentence) => sentence.speaker === speaker)
    .flatMap(({ text }) => SELF_INTRODUCTION_PATTERN.exec(text)?.[1] ?? []);
  return names[0] ?? speaker;
}

/** In "Ana, the head of sales wants a report", the words after the name are a clause. */
function isRole(description: string): boolean {
  return (
    OCCUPATION_PATTERN.test(description) &&
    !tagTokens(description).some(
      ({ tag, text }) =>
        ['VERB', 'AUX'].includes(tag) && !/^\p{Lu}|ing$|^(?:called|based)$/u.test(text),
    )
  );
}

function parseGuests({ cleanText, index }: SpokenSentence, speakers: readonly string[]): Guest[] {
  return Array.from(cleanText.matchAll(DESCRIPTION_PATTERN)).flatMap((match) => {
    const [, spokenName = '', description = ''] = match;
    const prefix = cleanText.slice(0, match.index);
    const speaker = speakers.find((name) => `${name} `.startsWith(`${spokenName} `));
    const isWelcomed = WELCOME_PATTERN.test(prefix) && spokenName.includes(' ');
    const isGuest = (speaker !== undefined || isWelcomed) && !HOST_PATTERN.test(prefix);
    if (!isGuest || !isRole(description)) return [];
    return { name: speaker ?? spokenName, role: description, sentenceIndex: index };
  });
}

/** Returns the `speakers`, and the other people who are welcomed, whose occupation is stated. */
export function listGuests(
  speakers: readonly string[],
  sentences: readonly SpokenSentence[],
): Guest[] {
  const guests = sentences
    .slice(0, OPENING_SENTENCE_COUNT)
    .flatMap((sentence) => parseGuests(sentence, speakers));
  return deduplicateBy(guests, ({ name }) => name);
}
