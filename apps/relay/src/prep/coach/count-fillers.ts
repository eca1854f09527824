/** Matches whole words in any script. */
function matchWords(alternatives: string): string {
  return String.raw`(?<![\p{L}\p{N}'’-])(?:${alternatives})(?![\p{L}\p{N}'’-])`;
}

/** Matches a phrase only between pauses: "it was, like, fine", and not "I like it". */
function matchParenthetical(alternatives: string): string {
  return String.raw`(?<=^|[,.!?…] )(?:${alternatives})(?=[,.?…]|$)`;
}

const PATTERNS_BY_LANGUAGE = new Map([
  [
    'en',
    [
      matchWords(String.raw`u+h+m*|u+m+|erm|(?<!the )er|ah|hm+|basically`),
      matchParenthetical('like|you know|i mean|sort of|kind of|i guess'),
    ],
  ],
  // German "um" and "er", and Portuguese "um", are ordinary words.
  [
    'de',
    [matchWords('ä+h+m*|öh+m*|ehm|hm+|sozusagen|quasi'), matchParenthetical('also|na ja|halt')],
  ],
  ['es', [matchWords('e+h+m*|em+'), matchParenthetical('este|o sea|pues|bueno|en plan')]],
  ['fr', [matchWords('h?eu+h+|heu|bah|hum'), matchParenthetical('ben|genre|du coup|tu vois|quoi')]],
  ['it', [matchWords('e+h+m*|uhm'), matchParenthetical('cioè|tipo|insomma|diciamo')]],
  ['nl', [matchWords('e+h+m*|u+h+m*'), matchParenthetical('zeg maar|nou|weet je')]],
  ['pt', [matchWords('h?ã+h*|ahn|hum+'), matchParenthetical('tipo|né|sabe')]],
  ['ru', [matchWords('э+(?:-э+)*м*'), matchParenthetical('ну|типа|как бы|короче')]],
  ['ja', ['え[ーえっ]+と|えー+|あのー+|そのー+']],
  ['zh', ['[嗯呃]+']],
]);

export interface FillerCount {
  fillerCount: number | null;
  fillerWords: string[];
}

/** The count is null for a language without a filler list, because 0 would claim a clean answer. */
export function countFillers(transcript: string, language: string): FillerCount {
  const patterns = PATTERNS_BY_LANGUAGE.get(language);
  if (!patterns) return { fillerCount: null, fillerWords: [] };
  const fillers = transcript.toLowerCase().match(new RegExp(patterns.join('|'), 'gu')) ?? [];
  const countByWord = new Map<string, number>();
  for (const word of fillers) countByWord.set(word, (countByWord.get(word) ?? 0) + 1);
  const fillerWords = [...countByWord]
    .sort(([, first], [, second]) => second - first)
    .map(([word]) => word);
  return { fillerCount: fillers.length, fillerWords };
}
