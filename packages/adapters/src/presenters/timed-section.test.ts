import { formatTimestamp } from '@saidso/contracts/timestamp';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseTimedSection } from './timed-section';

test('chapters have a time, a title and optional text', () => {
  expect(
    parseTimedSection('## Chapters\n\n- 00:01 **Intro**: Why 5 \\* 3.\n- 1:02:03 **End**'),
  ).toEqual({
    heading: 'Chapters',
    items: [
      { startMs: 1_000, title: 'Intro', text: 'Why 5 * 3.', speaker: null },
      { startMs: 3_723_000, title: 'End', text: '', speaker: null },
    ],
  });
});

test.each([
  ['> “Go — now.” — Reece, Psy.D, 11:09', 'Reece, Psy.D'],
  ['> “Go — now.” — 11:09', null],
])('%s has the speaker %s', (quote, speaker) => {
  expect(parseTimedSection(`## Quotes\n\n${quote}`).items).toEqual([
    { startMs: 669_000, title: null, text: '“Go — now.”', speaker },
  ]);
});

test.each([
  '## Chapters',
  '## Chapters\n\n- 00:01 **Intro**\n- Thanks to our sponsor',
  '## Chapters\n\n- 00:01 **Intro**\n  - A nested remark',
  '## Chapters\n\n- 00:01 **Intro**\n\nA closing remark.',
])('%j is not a timed section', (markdown) => {
  expect(parseTimedSection(markdown)).toBeNull();
});

test('a formatted timestamp is parsed to its whole seconds', () => {
  fc.assert(
    fc.property(fc.nat(86_400), (seconds) => {
      const { items } = parseTimedSection(`## C\n\n- ${formatTimestamp(seconds * 1000)} **T**`);
      expect(items[0].startMs).toBe(seconds * 1000);
    }),
    { seed: 1 },
  );
});
