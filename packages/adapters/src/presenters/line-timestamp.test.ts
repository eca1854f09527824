import { formatTimestamp } from '@saidso/contracts/timestamp';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseTimestampedLine } from './line-timestamp';

test.each([
  ['study', 'Sleep helps. (12:34)', 'Sleep helps.'],
  ['study', 'Sleep helps (12:34).', 'Sleep helps.'],
  ['study', 'Sleep helps. (12:34) On the exam!', 'Sleep helps. On the exam!'],
  ['study', '10:30 is too late. (12:34)', '10:30 is too late.'],
  ['show', '12:34 **intro**: We start at 9:30.', '**intro**: We start at 9:30.'],
  ['show', '12:34 Intro', 'Intro'],
  ['show', '12:34 - Intro', 'Intro'],
  ['show', '“Go — now.” — Ana, 12:34', '“Go — now.”'],
  ['show', '"Go." — Ana, 12:34 (for the trailer)', '"Go." (for the trailer)'],
] as const)('in %s notes, %j plays from 12:34', (noteStyle, line, markdown) => {
  expect(parseTimestampedLine(line, noteStyle)).toMatchObject({ startMs: 754_000, markdown });
});

test.each([
  ['“Go.” — Reece, Psy.D, 11:09', 'Reece, Psy.D'],
  ['“Go.” — 11:09', null],
])('%j has the speaker %j', (line, speaker) => {
  expect(parseTimestampedLine(line, 'show')).toMatchObject({ speaker });
});

test.each([
  ['study', 'The exam starts at 9:30'],
  ['study', 'The exam is early (9:30 am)'],
  ['study', 'The first sitting (9:30) is full.'],
  ['show', '9:30 am is when we record'],
  ['show', '9:30 P.M. Live stream'],
  ['show', '9:30 suits everyone'],
  ['show', '9:30 - 10:00 Breakfast'],
  ['show', 'Next episode — Monday, 9:30'],
  ['show', 'Join “The Late Show” — Monday, 9:30 pm'],
  ['general', 'We meet at the usual time (9:30)'],
  ['followup', '10:00 Demo'],
] as const)('in %s notes, %j has no timestamp', (noteStyle, line) => {
  expect(parseTimestampedLine(line, noteStyle)).toBeNull();
});

test.each([
  ['study', 'Text. (TIME)'],
  ['show', 'TIME **Title**'],
  ['show', '“Text.” — Ana, TIME'],
] as const)('in %s notes, any formatted timestamp in %j is parsed', (noteStyle, template) => {
  fc.assert(
    fc.property(fc.nat(86_400), (seconds) => {
      const line = template.replace('TIME', formatTimestamp(seconds * 1000));
      expect(parseTimestampedLine(line, noteStyle).startMs).toBe(seconds * 1000);
    }),
    { seed: 1 },
  );
});
