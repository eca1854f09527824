import { expect, test } from 'vitest';

import { hasInventedFigure } from './has-invented-figure';

const SOURCE_TEXT = 'The price is $96,000 a year for 240 seats, fixed for two years.';

test.each([
  'They pay $96k for 240 seats.',
  'It is fixed for 2 years.',
  'Der Preis ist 96.000 $.',
  'Le prix est de 96 000 $.',
])('accepts "%s"', (text) => {
  expect(hasInventedFigure(text, SOURCE_TEXT)).toBe(false);
});

test.each(['They pay $69,000.', 'They pay $240,000.', 'They pay $96 million.', 'They pay $96.'])(
  'rejects "%s"',
  (text) => {
    expect(hasInventedFigure(text, SOURCE_TEXT)).toBe(true);
  },
);
