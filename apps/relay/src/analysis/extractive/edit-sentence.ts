import { cleanSentence, punctuateSentence } from '../../text/remove-fillers';
import { convertToWrittenForm } from '../../text/written-form';
import { removeCourtesies } from './remove-courtesies';

/** They link a sentence to the one before it, which the notes do not show. */
const CONNECTIVE = [
  '(?:then|also|again|actually|on the other hand|in fact|indeed|of course|for (?:example|instance)|in summary|to summari[sz]e),? ',
  '(?:however|instead|meanwhile|finally|lastly|overall|after all|in other words|more specifically), ',
  '(?:because )?(?:remember|you see|(?:bear|keep) in mind), ',
  '(?:now|however) (?=(?:the|there|if) )',
  'because (?!of |.*, (?:I|we|you|they|it|the)\\b)',
].join('|');
const CONNECTIVE_PATTERN = new RegExp(`^(?:${CONNECTIVE})+`, 'i');

// Only listed words may modify the noun: "The wrong lesson is that" does not assert what follows.
const RANK = 'main|key|first|second|third|next|last|final|other|important|big|real|good|bad';
const FRAMING_NOUN = 'takeaway|point|thing|tip|lesson|news|finding|message|bottom line';
const SOURCE = String.raw` here| (?:from|of) (?:this|that|these)(?: \w+)?| I'll \w+(?: about)?`;

/** Only announces the statement that follows: "The takeaway here is that", "What we found is that". */
const FRAMING_CLAUSE = [
  `(?:the|one|another|my|our) (?:(?:${RANK}) ){0,2}(?:${FRAMING_NOUN})(?:${SOURCE})? (?:is|was),?`,
  `this \\w+ (?:us )?to the next (?:${FRAMING_NOUN}), which is`,
  'what (?:we|I) (?:also |did )?(?:found|find|saw|learned|noticed) (?:is|was),?',
  '(?:to me )?(?:this|that) (?:also )?(?:is|highlights|shows|says|tells us)',
  '(?:keep|bear(?:ing)?) in mind',
].join('|');
const FRAMING_CLAUSE_PATTERN = new RegExp(
  `^(?:${FRAMING_CLAUSE}) that,? (?!(?:is|was|will|would|can|has|does)\\b)`,
  'i',
);

const REDUNDANT_TEXT_PATTERNS = [
  // False starts that `removeFillers` leaves: a long repeated phrase, "we we're", "the, all the".
  /\b((?:[\p{L}']+ ){4,7})(?=\1)/giu,
  /\b(I|we|you|it|they),? (?=\1')/gi,
  /\b(?:the|an), /g,
  // An adverb that adds nothing in writing, unless it separates "have actually have".
  /(?<=\b(\w+))(?:, (?=\w+[,.])| )(?:actually|basically|essentially)\b(?! \1\b)/g,
  // "Kind of" is a filler after these words, but not in "this kind of error".
  /(?<=\b(?:is|are|was|were|has|have|I|we|you|they|it|to|can|will)|'s|'re|'m) (?:kind|sort)(?: of|a)(?= )/g,
  // The marks of an interruption.
  /^(?:\.{3}|- )|\.{3}$|,? and then\.$/g,
];

/** Turns a spoken sentence into a line of notes. It only deletes words, and writes figures in digits. */
export function editSentence(spokenText: string): string {
  const cleanText = cleanSentence(spokenText);
  const statement = cleanSentence(removeCourtesies(cleanText) || cleanText)
    .replace(/(?<!\p{L})'cause\b/giu, 'because')
    .replace(CONNECTIVE_PATTERN, '')
    .replace(FRAMING_CLAUSE_PATTERN, '')
    .replace(CONNECTIVE_PATTERN, '');
  const conciseText = REDUNDANT_TEXT_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ''),
    statement,
  );
  return punctuateSentence(convertToWrittenForm(conciseText));
}
