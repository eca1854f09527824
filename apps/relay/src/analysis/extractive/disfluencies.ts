const DETERMINER = 'the|an?|our|my|your|their';
const SUBJECT = 'I|we|you|they|it|he|she';

const DISFLUENCY_PATTERNS = [
  // A word fragment: "be m hidden", "targ targeting".
  /(?<=^| )(?:[b-z@]|[Tt]h|wh)(?<!\d [gklmpx])(?= |\.$)/g,
  /(?<= )(?!(?:the|a[nst]|and|for|to|in|be|we|is|so|no|do|on|of|or|me|us|all|can|you|her|use)\b)([a-z]{2,5}) \1[a-z]+/g,
  /^[B-HJ-Z] (?!is|has)|\b\w{1,2}-(?:but|and|so)\b/g,
  // A phrase that is abandoned after its determiner: "the we", "a the", "their and".
  new RegExp(
    String.raw`\b(?:The|${DETERMINER})(?:,| (?:${DETERMINER}|${SUBJECT}|and|so|but|that|this|what|in|on|is)(?![\w-]))`,
    'g',
  ),
  // A phrase that is interrupted by a dash: "which is - which does".
  new RegExp(String.raw`\b(?:${DETERMINER}|I|we|they|is|are|was|of|to|that|this) --? `, 'gi'),
  // A clause that is abandoned after its subject: "we they are", "it's that's".
  new RegExp(
    String.raw`\b(?:I|[Ww]e|[Tt]hey|(?:${SUBJECT})'(?:s|re|ve|ll|m|d)) (?:(?:I|we|they|he|she)\b|(?:it|that|there)'s)`,
    'g',
  ),
  // A clause that starts again within a few words: "we have to make we have to sell".
  /\b((?:I|we|you|it|they)(?:'\w+| \w+)) (?!and|but|or|if|that)(?:(?!and|but|or|if|that|because|when|what)\w+ ){1,2}\1\b/gi,
  // A new sentence that starts inside an unfinished one.
  /(?<=[a-z,] )(?:And|But|So|Because|If|There|This|That|We|You|It|Let|Oh|When|With|What|Just)\b(?! [A-Z])/g,
  // A filler that could not be removed safely.
  /\b(?:yeah|okay|OK|I mean|(?<!let )you know|dunno)\b|(?<!as )\bwell,/gi,
  // A last word that cannot end a sentence.
  new RegExp(
    String.raw`\b(?:${DETERMINER}|of|I|we|so|because|if|or|so that|that's|it's)[.?]$`,
    'g',
  ),
  // A quotation that opens or closes in another sentence.
  /^[^"]*"(?:[^"]*"[^"]*")*[^"]*$/g,
];

/** Counts the false starts and unfinished phrases that remain in a sentence without fillers. */
export function countDisfluencies(text: string): number {
  return DISFLUENCY_PATTERNS.reduce((sum, pattern) => sum + (text.match(pattern)?.length ?? 0), 0);
}
