import { cleanSentence, punctuateSentence } from '../../text/remove-fillers';
import { convertToWrittenForm } from '../../text/written-form';
import { removeCourtesies } from './remove-courtesies';

/** They link a sentence to the one before it, which the notes do not show. */
const CONNECTIVE_PATTERN =
  /^(?:(?:then|also|again|actually|on the other hand|in fact|of course|for (?:example|instance)|in other words|after all),? |(?:however|instead|meanwhile|finally|overall|remember|you see|(?:bear|keep) in mind|lastly|more specifically), |(?:now|however) (?=(?:the|there|if)\b)|- |because (?!.*, (?:I|we|you|they|it|the)\b)|because (?=remember))+/i;

/** Only announces the statement that follows: "The takeaway here is that", "What we found is that". */
const FRAMING_CLAUSE_PATTERN = new RegExp(
  `^(?:${[
    String.raw`(?:The|One|Another|My|Our) (?:\w+ ){0,2}(?:takeaway|point|thing|tip|lesson|news|finding|message|bottom line)(?: [\w']+){0,4}? (?:is|was),?`,
    String.raw`What (?:we|I) (?:\w+ )?(?:found|find|saw|learned|noticed)(?: \w+){0,3}? (?:is|was),?`,
    String.raw`(?:To me )?(?:This|That) (?:\w+ )?(?:is|highlights|shows|says|tells us)`,
    String.raw`(?:This|That) (?:\w+ ){2,5}(?:tip|point|lesson), which is`,
    String.raw`(?:Keep|Bear(?:ing)?) in mind`,
  ].join('|')}) that,? (?!(?:is|was|will|would|can|has|does)\\b)`,
  'i',
);

/** The false starts that `removeFillers` leaves: a long repeated phrase, "we we're" and "the, all the". */
const FALSE_START_PATTERN =
  /\b((?:[\p{L}']+ ){4,7})(?=\1)|\b(I|we|you|it|they),? (?=\2')|\b(?:the|an), /giu;

/** These add nothing in writing. "Kind of" is no filler in "this kind of error". */
const WEAK_ADVERB_PATTERN =
  /(?<=\b(\w+))(?:, (?=\w+[,.])| )(?:actually|basically|essentially)\b(?! \1\b)|(?<=\b(?:is|are|was|were|has|have|I|we|you|they|it|to|can|will|just|also)|'s|'re|'m) (?:(?:kind|sort) of|kinda|sorta)(?= )/g;

/** Turns a spoken sentence into a line of notes. It only deletes words, and writes figures in digits. */
export function editSentence(spokenText: string): string {
  const cleanText = cleanSentence(spokenText);
  const statement = cleanSentence(removeCourtesies(cleanText) || cleanText)
    .replace(CONNECTIVE_PATTERN, '')
    .replace(FRAMING_CLAUSE_PATTERN, '')
    .replace(CONNECTIVE_PATTERN, '')
    .replace(FALSE_START_PATTERN, '')
    .replace(WEAK_ADVERB_PATTERN, '')
    .replace(/^\.{3}|\.{3}$|,? and then\.$/g, '')
    .replace(/(?<!\p{L})'cause\b/giu, 'because');
  return punctuateSentence(convertToWrittenForm(statement));
}
