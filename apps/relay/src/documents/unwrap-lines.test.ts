import { expect, test } from 'vitest';

import { unwrapLines } from './unwrap-lines';

test('removes the hyphen that splits a word', () => {
  expect(unwrapLines('It is in the in-\nvoice.')).toBe('It is in the invoice.');
});

test('keeps the hyphen of a compound', () => {
  expect(unwrapLines('A two-\nyear term has two reviews a year.')).toBe(
    'A two-year term has two reviews a year.',
  );
});

test.each([
  ['a heading', 'Pricing\nSeats cost $380 each.'],
  ['a lettered list', 'Choose one:\na) monthly\nb) yearly'],
])('keeps the line breaks of %s', (_name, text) => {
  expect(unwrapLines(text)).toBe(text);
});
