import { expect, test } from 'vitest';

import { countFillers } from './count-fillers';

test.each([
  ['en', 'Um, it is, like, fine, you know?', 3],
  ['en', 'I like it, and you know the price.', 0],
  ['en', 'What kind of umbrella is in the ER?', 0],
  ['de', 'Er kommt um drei Uhr, um zu helfen.', 0],
  ['de', 'Äh, wir treffen uns, ähm, um drei.', 2],
  ['es', 'Eh, este contrato es, o sea, caro.', 2],
  ['pt', 'Temos um contrato.', 0],
  ['ja', 'えーと、三月です。', 1],
])('counts the fillers in %s "%s"', (language, transcript, expectedCount) => {
  expect(countFillers(transcript, language).fillerCount).toBe(expectedCount);
});

test('lists the most frequent filler first', () => {
  expect(countFillers('Uh, well um we um agree', 'en').fillerWords).toEqual(['um', 'uh']);
});

test('gives no count for a language without a filler list', () => {
  expect(countFillers('Um, tuota, sopimus on valmis.', 'fi').fillerCount).toBeNull();
});
