const ACKNOWLEDGEMENT = [
  'ok(?:ay)?|yes|yeah|well|right|sure|exactly|absolutely|definitely|of course|wow',
  'fine|good|great|nice|cool|perfect|lovely|wonderful|excellent|brilliant|fantastic|awesome|amazing',
  'agreed|understood|noted|fair enough|no (?:problem|worries)|sounds good|will do|got it',
  '(?:good|great|fair) (?:question|point|idea)',
].join('|');

const GREETING = [
  String.raw`h(?:i|ey|ello)(?: \S+)?|(?:good)?bye(?: now)?|cheers|sorry`,
  String.raw`good (?:morning|afternoon|evening)(?: \S+)?|morning (?:all|every\w+)`,
].join('|');

/** These continue with a few words of the speaker's choice: "thanks for calling us today". */
const FORMULA = [
  String.raw`thanks(?! to)|thank you|(?:I|we) (?:really )?appreciate`,
  String.raw`welcome (?:back|to)|my name(?: is|'s)|how (?:are you|was your|(?:can|may) I help)`,
  String.raw`can (?:you|every\w+) (?:all )?(?:hear|see)|let's (?:begin|get (?:going|started))`,
  String.raw`(?:is there )?anything else (?:that )?I can|that's (?:all|it) for|(?:see|talk to) you`,
  String.raw`have a (?:good|great|nice|lovely|wonderful) (?:day|afternoon|evening|week(?:end)?|one)`,
  String.raw`(?:it(?:'s| was) )?(?:nice|lovely|great|good|a pleasure) (?:talking|speaking|to (?:meet|see|talk))`,
].join('|');

/** Any word that does not start a statement: "thanks we won't renew" is more than thanks. */
const FORMULA_WORD = String.raw`(?!(?:I|we|but|not|will|please)\b|\w+n't)\S+`;

const ASIDE = [
  "if that makes sense|if I remember correctly|by the way|as I said|that's all",
  String.raw`to be (?:\w+ )?(?:honest|fair|transparent)(?: with you)?(?: right now)?`,
  '(?:all of )?that being said',
].join('|');

const ACKNOWLEDGEMENT_PATTERN = new RegExp(`^(?:oh )?(?:${ACKNOWLEDGEMENT})[,.!?]*$`, 'i');
const COURTESY_PATTERN = new RegExp(
  `^(?:(?:and|so|oh) )?(?:${GREETING}|${ASIDE}|(?:${FORMULA})(?: ${FORMULA_WORD}){0,7})[,.!?]*$`,
  'i',
);
const INTRODUCTION_PATTERN = /^I'm \p{Lu}\p{Ll}+\b(?<!ing)/u;
const PHRASE_BOUNDARY_PATTERN = /(?<=,) | (?=and I\b)/;

function hasContent(phrase: string): boolean {
  return !COURTESY_PATTERN.test(phrase);
}

/** Removes greetings, thanks and asides from both ends of a sentence. Nothing may remain. */
export function removeCourtesies(sentence: string): string {
  const phrases = sentence.split(PHRASE_BOUNDARY_PATTERN);
  // At the end, an acknowledgement is the point: "The annual plan, agreed".
  const startIndex = phrases.findIndex(
    (phrase) => hasContent(phrase) && !ACKNOWLEDGEMENT_PATTERN.test(phrase),
  );
  if (startIndex === -1) return '';
  const text = phrases.slice(startIndex, phrases.findLastIndex(hasContent) + 1).join(' ');
  return text.replace(/,$/, '');
}

/** Whether the sentence only greets, thanks or introduces its speaker. */
export function isCourtesy(sentence: string): boolean {
  return removeCourtesies(sentence) === '' || INTRODUCTION_PATTERN.test(sentence);
}
