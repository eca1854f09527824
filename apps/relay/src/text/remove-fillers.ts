import { collapseWhitespace } from '@saidso/contracts/plain-text';

import { STOP_WORDS } from '../engines/glove/stop-words';

const BACKCHANNEL_PATTERN = /\b(?:mm-?hmm|uh-?huh|mhm)\b/gi;
/** Case-sensitive, so that "ER" and "UM" stay; "mm" after a number is a unit. */
const HESITATION_PATTERN =
  /(?:, )?(?<![\p{L}\p{N}'-])(?:[Uu]h+m*|[Uu]m+|[Ee]rm?|[Ee]h|[Aa]h|[Hh]m+|(?<!\d )[Mm]m+)(?![\p{L}\p{N}'-]),?/gu;
/** These separate two clauses, which need one of the commas. */
const CLAUSE_SEPARATOR_PATTERN =
  /, (?:right|okay)(?=, )|, (?:you know|I mean)(?=, (?:I|we|you|they|it|if|there)\b)/gi;
const PARENTHETICAL_PATTERN =
  /, (?:you know|like|sort of|kind of|basically|I guess|right|okay)(?:,|(?=[.?]?$))/gi;
/** "You know" is a filler unless a word before or after it makes it part of the sentence. */
const UNPUNCTUATED_FILLER_PATTERN =
  /(?<!\b(?:do|did|don't|if|as|let|letting|so|what|who|that|when|once|until|than)) (?:like )?you know,?(?= (?!(?:that|what|who|how|when|where|why|which|if|whether|about|it|them|him|her|me)\b))/gi;
/** What remains of a false start: "the r remote". */
const WORD_FRAGMENT_PATTERN =
  /(?<=^| )(?<!(?:[Vv]itamin|[Pp]lan|[Oo]ption|[Tt]ype) )([b-hj-z]|[stwc]h) (?=\1|the \1)/g;
const REPETITION_PATTERN =
  /(?<![\p{L}'-])([\p{L}']+(?: [\p{L}']+){0,2})(?:(?:,| -{1,2}|\.\.\.)? \1(?![\p{L}'-]))+/giu;
/** Repetition changes the meaning of these: "twenty twenty", "she had had enough". */
const REPEATABLE_PATTERN =
  /\b(?:had|oh|zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|twenty|thirty|forty|fifty)$/i;
const LEADING_MARKER_PATTERN =
  /^(?:(?:okay|ok|yeah|yep|oh|alright|all right|anyway|and|but|basically|I mean|so(?! (?:far|many|much|long)\b))(?![\w'-])[,.]? |(?:well|right|yes|no|now|look|fine|good|great|sure|cool|perfect|like|you know|actually|honestly|also|then|plus|obviously)[,.] |well (?=(?:I|we|you|it|the|a|that|there)\b)|in fact(?:,| -+) )+/i;
const TRAILING_CONJUNCTION_PATTERN = /(?:, so|,? (?:and|but|or)(?: so)?)[,.]*$/;
const UNTERMINATED_END_PATTERN = /(?<=[\p{Script=Latin}\p{N}%])(?:[,;:]|\.\.)?$/u;

export function capitalizeText(text: string): string {
  // The lookahead keeps names such as "iPhone".
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** In "If you buy paint, paint the door", the repeated word ends one clause and starts the next. */
function collapseRepetition(match: string, phrase: string): string {
  const isContentWord = /^\p{L}+$/u.test(phrase) && !STOP_WORDS.has(phrase.toLowerCase());
  const spansClauses = isContentWord && /[,.-]/.test(match);
  return spansClauses || REPEATABLE_PATTERN.test(phrase) ? match : phrase;
}

/** Removes English hesitations, parenthetical fillers and immediately repeated words. */
export function removeFillers(text: string): string {
  const withoutHesitations = collapseWhitespace(text)
    .replaceAll('’', "'")
    .replace(BACKCHANNEL_PATTERN, 'yeah')
    .replace(HESITATION_PATTERN, ' ');
  return collapseWhitespace(withoutHesitations)
    .replace(/, (?:right|you know|okay)\?$/i, '.')
    .replace(CLAUSE_SEPARATOR_PATTERN, '')
    .replace(PARENTHETICAL_PATTERN, '')
    .replace(UNPUNCTUATED_FILLER_PATTERN, '')
    .replace(WORD_FRAGMENT_PATTERN, '')
    .replace(REPETITION_PATTERN, collapseRepetition)
    .replace(/\b(g)onna\b/gi, '$1oing to')
    .replace(/\b(w)anna\b/gi, '$1ant to')
    .replace(/ (?=[,.?!](?: |$))|^(?:[,.?!](?: |$))+/g, '');
}

/** Adds a sentence's capital letter and full stop, where they are missing. */
export function punctuateSentence(text: string): string {
  return capitalizeText(text).replace(UNTERMINATED_END_PATTERN, '.');
}

/** Turns a spoken sentence into a written one: no fillers, no opening "okay, so", a full stop. */
export function cleanSentence(sentence: string): string {
  const text = removeFillers(sentence).replace(LEADING_MARKER_PATTERN, '');
  return punctuateSentence(text.replace(TRAILING_CONJUNCTION_PATTERN, ''));
}
