import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_EMBEDDING_INPUT_BYTES, splitEmbeddingInput } from './split-embedding-input';

const textArbitrary = fc
  .array(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }))
  .map((words) => ['first', ...words].join(' '));

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

test('keeps every input within the byte limit', () => {
  fc.assert(
    fc.property(textArbitrary, (text) =>
      splitEmbeddingInput(text).every(
        (input) => Buffer.byteLength(input) <= MAX_EMBEDDING_INPUT_BYTES,
      ),
    ),
    { seed: 1 },
  );
});

test('loses no character other than whitespace', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const decodedInputs = splitEmbeddingInput(text).map((input) => Buffer.from(input).toString());
      expect(removeWhitespace(decodedInputs.join(''))).toBe(removeWhitespace(text));
    }),
    { seed: 1 },
  );
});

test('splits between words', () => {
  const words = ['a'.repeat(300), 'b'.repeat(300)];

  expect(splitEmbeddingInput(words.join(' '))).toEqual(words);
});
