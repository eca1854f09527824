import type { LabelledUtterance } from './labelled-conversation';
import type { SeededRandom } from './seeded-random';

const DELETION_RATE = 0.03;
const SUBSTITUTION_RATE = 0.1;
const CONFUSION_RATE = 0.25;
const GARBLED_UTTERANCE_RATE = 0.06;
const GARBLED_SUBSTITUTION_RATE = 0.7;
const MISSED_BOUNDARY_RATE = 0.1;
const MISSED_QUESTION_MARK_RATE = 0.3;
const UNFORMATTED_RATE = 0.25;
const MISSING_SPEAKERS_RATE = 0.5;

/** Words that carry a label's meaning, and what a recognizer hears instead. */
const CONFUSIONS = new Map(
  Object.entries({
    "we'll": 'will',
    will: "we'll",
    "i'll": 'all',
    "we're": 'were',
    "we've": 'we',
    "let's": 'lets',
    "i'd": 'I',
    decided: 'decide',
    agreed: 'agree',
    by: 'buy',
    to: 'two',
    for: 'four',
    no: 'know',
    send: 'sent',
    write: 'right',
    our: 'are',
  }),
);

function corruptWords(
  text: string,
  substitutionRate: number,
  vocabulary: readonly string[],
  random: SeededRandom,
): string {
  const words = text.split(' ').flatMap((word) => {
    if (random.nextFloat() < DELETION_RATE) return [];
    if (random.nextFloat() < substitutionRate)
      return vocabulary[random.nextInteger(vocabulary.length)] ?? word;
    return random.nextFloat() < CONFUSION_RATE
      ? (CONFUSIONS.get(word.toLowerCase()) ?? word)
      : word;
  });
  return words.join(' ');
}

/** Corrupts words, punctuation, sentence boundaries and speakers as speech recognition does. */
export function simulateRecognitionErrors(
  utterances: readonly LabelledUtterance[],
  random: SeededRandom,
): LabelledUtterance[] {
  const vocabulary = utterances.flatMap(({ text }) => text.match(/[\w']+/g) ?? []);
  const isUnformatted = random.nextFloat() < UNFORMATTED_RATE;
  const hasSpeakers = random.nextFloat() >= MISSING_SPEAKERS_RATE;
  const results: LabelledUtterance[] = [];
  for (const utterance of utterances) {
    // A garbled utterance no longer states anything, so it loses its labels.
    const isGarbled = random.nextFloat() < GARBLED_UTTERANCE_RATE;
    const labels = isGarbled ? [] : utterance.labels;
    const substitutionRate = isGarbled ? GARBLED_SUBSTITUTION_RATE : SUBSTITUTION_RATE;
    let text = corruptWords(utterance.text, substitutionRate, vocabulary, random);
    if (random.nextFloat() < MISSED_QUESTION_MARK_RATE) text = text.replace(/\?$/, '.');
    if (isUnformatted) text = text.toLowerCase().replace(/[,.?!]/g, '');
    const speaker = hasSpeakers ? utterance.speaker : null;
    const previous = results.at(-1);
    if (previous?.speaker === speaker && random.nextFloat() < MISSED_BOUNDARY_RATE) {
      previous.text = `${previous.text.replace(/[.?!]$/, ',')} ${text}`;
      previous.labels = [...previous.labels, ...labels];
    } else {
      results.push({ ...utterance, speaker, text, labels });
    }
  }
  return results;
}
