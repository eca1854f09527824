import * as fc from 'fast-check';
import { marked } from 'marked';
import { expect, test } from 'vitest';

import { escapeMarkdown } from './markdown';

const MARKUP = [
  '![a](b)',
  '<img src=x>',
  '&amp;',
  '1.',
  '2)',
  '---',
  '\n',
  '    ',
  'word',
  ...'\\`*_[]<>|~#-+=!& '.split(''),
];

test('escaped text renders as one paragraph with exactly that text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...MARKUP) }), (text) => {
      fc.pre(text.trim() !== '');
      const expectedHtml = text
        .trim()
        .replace(/\s+/g, ' ')
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;');
      expect(marked.parse(escapeMarkdown(text))).toBe(`<p>${expectedHtml}</p>\n`);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('ordinary punctuation stays readable for someone who edits the notes', () => {
  const text = "R&D's follow-up costs $4.50 (about 10%)!";
  expect(escapeMarkdown(text)).toBe(text);
});
