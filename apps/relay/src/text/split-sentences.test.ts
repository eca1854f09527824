import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitSentences } from './split-sentences';

test.each([
  ['at terminal punctuation', 'Ready? Yes! We start.', ['Ready?', 'Yes!', 'We start.']],
  ['before a lowercase letter', 'it works. so we ship', ['it works.', 'so we ship']],
  ['after a closing quote', 'She said "no." We left.', ['She said "no."', 'We left.']],
  ['Japanese text', '会議です。はい。', ['会議です。', 'はい。']],
  ['after a final initialism', 'Come at 3 p.m. Bring it.', ['Come at 3 p.m.', 'Bring it.']],
])('splits %s', (_name, text, expected) => {
  expect(splitSentences(text)).toEqual(expected);
});

test.each(['Ask Dr. Okafor.', 'Come at 3 p.m. on Friday.', 'It costs $4.50 each.'])(
  'keeps "%s" whole',
  (text) => {
    expect(splitSentences(text)).toEqual([text]);
  },
);

test('loses only whitespace', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', 'Dr', ' ', '.', '?', '\n', '。', '"') });
  fc.assert(
    fc.property(texts, (text) => {
      expect(splitSentences(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 1 },
  );
});
