const SUBJECT = String.raw`(?:I|we|you|they|he|she|it|that|there|this|if|now|then|so)\b`;

/** What precedes and what follows these can each be a statement. A bare comma is not enough. */
const CLAUSE_BOUNDARY = [
  String.raw`(?:[;:]|\.{3}| -{1,2}| —) `,
  String.raw`, (?:and|but|so(?! that)|because|whereas) |, (?=which )`,
  String.raw` (?:and|but|so(?! that)|because) (?=${SUBJECT})`,
  // After "and", these more often continue a list.
  String.raw` (?:but|so|because) (?=(?:the|our|my|your|people|most)\b)`,
].join('|');

/** Only these assert what follows them. "Their accusation is that" and "We must show that" do not. */
const ASSERTION = [
  String.raw`\b(?:[Rr]esearch|[Ss]tud(?:y|ies)|data|results?|[Tt]his) (?:ha(?:s|ve) )?(?:found|shows?|shown|showed|means) that,? `,
  String.raw`\b(?:[Ww]e|I)(?:'ve| have)? (?:also )?(?:found|know|learned|reali[sz]ed) that,? `,
  String.raw`\b(?:problem|issue|point|takeaway|lesson|tip|finding|truth|reality|fact|thing|news) is(?: that,?|,) `,
  // A figure after "I think" is an estimate.
  String.raw`\bI (?:\w+ly |do |just )?(?:think|believe|feel like|would say)(?: that)?,? (?!.*\d)`,
].join('|');

/** What follows these is conditional, denied or someone else's view, so it is not true alone. */
const SCOPE_OPENER = [
  String.raw`if|unless|when\w*|once|until|without|as (?:long|soon) as|provided|otherwise|whether`,
  String.raw`suppos\w+|imagine|assum\w+|pretend|maybe|perhaps|either|doubt\w*|wish|hop(?:e|ing)\w*`,
  String.raw`(?<!would )says?|said|saying|told|tells?|claim\w*|promis\w+|according to|thought`,
  String.raw`(?<!I (?:\w+ly |do |just )?)(?:think|believe)s?`,
  String.raw`myth|rumou?r|misconception|mistake|wrong|worry|fear|risk|danger|concern|argument|hypothesis|theory`,
  String.raw`option|alternative|possibility|idea|goal|plan|proposal|suggestion|scenario|case|guess|perception`,
  String.raw`not (?:that|true|sure|like)|(?:\w+n't|not|never) (?:\w+ )?(?:mean|know|shown?|found)|no (?:research|stud\w+|data)`,
].join('|');

/** What precedes these is qualified, corrected or completed by what follows, so no span ends there. */
const CONTINUATION = [
  String.raw`,? (?:but|and then)\b|, and (?!${SUBJECT}|the )| [-—]|:|\.{3}`,
  String.raw`; (?:only|not?|unless|except|provided|as long as|if|when|once|until|sorry|rather|or)\b`,
].join('|');

const BOUNDARY_PATTERN = new RegExp(CLAUSE_BOUNDARY, 'g');
const ASSERTION_PATTERN = new RegExp(ASSERTION, 'g');
const SCOPE_PATTERN = new RegExp(String.raw`["“]|\b(?:${SCOPE_OPENER})\b`, 'i');
const CONTINUATION_PATTERN = new RegExp(`^(?:${CONTINUATION})`);

/** More would cost time, and such a sentence has no readable part. */
const MAX_BOUNDARY_COUNT = 5;

function canEndAt(sentence: string, index: number): boolean {
  const [before, after] = [sentence.slice(0, index), sentence.slice(index)];
  // "We did not fire her because she was late" denies only the reason.
  const deniesReason = after.startsWith(' because') && /n't\b|\b(?:not|never)\b/.test(before);
  return !deniesReason && !CONTINUATION_PATTERN.test(after);
}

/** Returns `sentence`, and each run of its clauses that is true without the others. */
export function listClauseSpans(sentence: string): string[] {
  const boundaries = [...sentence.matchAll(BOUNDARY_PATTERN)].slice(0, MAX_BOUNDARY_COUNT);
  const assertions = [...sentence.matchAll(ASSERTION_PATTERN)].slice(0, MAX_BOUNDARY_COUNT);
  const startIndices = [...boundaries, ...assertions]
    .map((match) => match.index + match[0].length)
    .filter((index) => !SCOPE_PATTERN.test(sentence.slice(0, index)));
  const endIndices = boundaries
    .map(({ index }) => index)
    .filter((index) => canEndAt(sentence, index));
  return [0, ...startIndices].flatMap((startIndex) =>
    [...endIndices, sentence.length]
      .filter((endIndex) => endIndex > startIndex)
      .map((endIndex) => sentence.slice(startIndex, endIndex)),
  );
}
