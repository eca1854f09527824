import { expect, test } from 'vitest';

import { WordVectors } from '../../../engines/glove/word-vectors';
import { editSentences } from '../edited-sentence';
import { PhraseCandidateFinder } from './phrase-candidates';

function listCandidates(...texts: string[]) {
  const sentences = editSentences(texts.map((text) => ({ speaker: 'Ana Ruiz', text })));
  const wordVectors = new WordVectors(new Map(), new Float32Array());
  return new PhraseCandidateFinder(sentences, wordVectors).listCandidates();
}

test('the inflections of a verb phrase count towards its gerund', () => {
  expect(listCandidates('We need to raise money.', 'We are raising money.')).toContainEqual(
    expect.objectContaining({ text: 'raising money', occurrenceCount: 2 }),
  );
});

test.each([
  ['a verb phrase without a gerund', 'We need to raise money.', 'raise money'],
  ["a speaker's name", 'The plan is with Ana Ruiz.', 'Ana Ruiz'],
  ['a part of a hyphenated word', 'We teach low-level skills.', 'level skills'],
])('%s is no candidate', (_name, sentence, phrase) => {
  expect(listCandidates(sentence).map(({ text }) => text)).not.toContain(phrase);
});

test('a hyphenated word stays whole', () => {
  expect(listCandidates('We teach low-level skills.').map(({ text }) => text)).toContain(
    'low-level skills',
  );
});
