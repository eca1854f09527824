/** Matches whole words in any script. */
function createWordPattern(alternatives: string): string {
  return String.raw`(?<![\p{L}\p{N}'’-])(?:${alternatives})(?![\p{L}\p{N}'’-])`;
}

/** Matches a phrase only between pauses: "it was, like, fine", and not "I like it". */
function createParentheticalPattern(alternatives: string): string {
  return String.raw`(?<=^|[,.!?…] )(?:${alternatives})(?=[,.?…]|$)`;
}

const PATTERNS_BY_LANGUAGE = new Map([
  [
    'en',
    [
      createWordPattern(String.raw`u+h+m*|u+m+|erm|(?<!the )er|ah|hm+|basically`),
      createParentheticalPattern('like|you know|i mean|sort of|kind of|i guess'),
    ],
  ],
  // German "um" and "er", and Portuguese "um", are ordinary words.
  [
    'de',
    [
      createWordPattern('ä+h+m*|öh+m*|ehm|hm+|sozusagen|quasi'),
      createParentheticalPattern('also|na ja|halt'),
    ],
  ],
  [
    'es',
    [createWordPattern('e+h+m*|em+'), createParentheticalPattern('este|o sea|pues|bueno|en plan')],
  ],
  [
    'fr',
    [
      createWordPattern('h?eu+h+|heu|bah|hum'),
      createParentheticalPattern('ben|genre|du coup|tu vois|quoi'),
    ],
  ],
  [
    'it',
    [createWordPattern('e+h+m*|uhm'), createParentheticalPattern('cioè|tipo|insomma|diciamo')],
  ],
  ['nl', [createWordPattern('e+h+m*|u+h+m*'), createParentheticalPattern('zeg maar|nou|weet je')]],
  ['pt', [createWordPattern('h?ã+h*|ahn|hum+'), createParentheticalPattern('tipo|né|sabe')]],
  ['ru', [createWordPattern('э+(?:-э+)*м*'), createParentheticalPattern('ну|типа|как бы|короче')]],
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
