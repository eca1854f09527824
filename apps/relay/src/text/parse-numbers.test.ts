import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseNumbers } from './parse-numbers';

const parseValues = (text: string) => parseNumbers(text).map(({ value }) => value);

test.each([
  ['$48,000', [48_000]],
  ['forty-eight thousand', [48_000]],
  ['48k', [48_000]],
  ['1.2 million', [1_200_000]],
  ['one point two million', [1_200_000]],
  ['two hundred and forty seats', [240]],
  ['two hundred thousand', [200_000]],
  ['a hundred and twenty thousand', [120_000]],
  ['a million dollars a year', [1_000_000]],
  ['half a million', []],
  ['March fourteenth or the 21st', [14, 21]],
  ['from 9% to four percent', [9, 4]],
  ['two and three', [2, 3]],
  ['5 minutes', [5]],
  ['one of the first tenants', []],
])('parses "%s"', (text, expectedValues) => {
  expect(parseValues(text)).toEqual(expectedValues);
});

test('parses any integer that is written with separators', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (value) => {
      expect(parseValues(`It costs $${value.toLocaleString('en')} a year.`)).toEqual([value]);
    }),
    { seed: 1 },
  );
});

test('keeps "per cent" with its number', () => {
  expect(parseNumbers('ten per cent at most')).toEqual([{ text: 'ten per cent', value: 10 }]);
});
