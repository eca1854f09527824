import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitTextByMatches } from './find-in-transcript';

test.each([
  ['case and accents', 'Die Überprüfung', 'uberprufung', ['Überprüfung']],
  ['the kind of apostrophe', "We don't", 'don’t', ["don't"]],
  ['pattern syntax', 'C++ or C (c++)', 'c++', ['C++', 'c++']],
  ['a letter that lengthens in lower case', 'İzmir office', 'office', ['office']],
])('matching is unaffected by %s', (_case, text, query, expectedMatches) => {
  const matches = splitTextByMatches(text, query).filter((part) => part.isMatch);

  expect(matches.map((part) => part.text)).toEqual(expectedMatches);
});

test('the parts of any text join to that text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const parts = splitTextByMatches(text, text.slice(2, 4));

      expect(parts.map((part) => part.text).join('')).toBe(text);
    }),
    { seed: 14 },
  );
});
