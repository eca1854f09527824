import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseNumbers } from './parse-numbers';
import { convertToWrittenForm } from './written-form';

test.each([
  ['We open nine thirty a m to five p m.', 'We open 9:30 am to 5 pm.'],
  ['Come at one oh five p.m. on Monday.', 'Come at 1:05 pm on Monday.'],
  ['Come at one p.m.', 'Come at 1 pm.'],
  ['It is a hundred and seventeen dollars.', 'It is $117.'],
  ['Costs rose thirty-five per cent.', 'Costs rose 35%.'],
  ['We save twelve to fifteen percent.', 'We save 12 to 15%.'],
  ['Revenue was four point two million euros.', 'Revenue was €4.2 million.'],
  ['We shipped eighteen thousand units.', 'We shipped 18,000 units.'],
  ['It opened in nineteen ninety one.', 'It opened in 1991.'],
  ['It is due on March twenty first.', 'It is due on March 21st.'],
  ['Send it to-morrow.', 'Send it tomorrow.'],
])('converts "%s"', (text, expected) => {
  expect(convertToWrittenForm(text)).toBe(expected);
});

test.each([
  ['a small number', 'The little one has three cats.'],
  ['digits read in groups', 'I live at two seventeen Main Street.'],
  ['a range with one scale', 'We need twenty to thirty thousand.'],
  ['a fraction', 'Raise twelve and a half million.'],
  ['a fraction without an integer', 'It grew point five percent.'],
  ['a vague amount', 'It costs a few hundred thousand dollars.'],
  ['a duration in seconds', 'Make a thirty second video.'],
  ['numerals', 'Room 0012 costs 1,250.50 dollars.'],
])('keeps %s', (_name, text) => {
  expect(convertToWrittenForm(text)).toBe(text);
});

function listValues(text: string) {
  return parseNumbers(text).map(({ value }) => value);
}

test('never changes the value of a figure', () => {
  const words = fc.constantFrom(
    ...'two seven twelve forty ninety hundred thousand million and to chairs'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(words), (phrase) => {
      const text = phrase.join(' ');
      expect(listValues(convertToWrittenForm(text))).toEqual(listValues(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});
