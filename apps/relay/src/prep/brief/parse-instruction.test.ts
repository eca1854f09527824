import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseInstruction } from './parse-instruction';

test.each([
  ['shorter', [{ kind: 'shorten' }]],
  ['Can you make it a bit shorter, please?', [{ kind: 'shorten' }]],
  ['More detail', [{ kind: 'lengthen' }]],
  ['more detail on security', [{ kind: 'focus', topic: 'security' }]],
  ['Don’t mention the outage', [{ kind: 'exclude', topic: 'the outage' }]],
  ['leave the part about pricing out', [{ kind: 'exclude', topic: 'pricing' }]],
  ['leave out $96,000', [{ kind: 'exclude', topic: '$96,000' }]],
  ['shorter, and focus on pricing', [{ kind: 'shorten' }, { kind: 'focus', topic: 'pricing' }]],
  [
    'focus on pricing and security',
    [
      { kind: 'focus', topic: 'pricing' },
      { kind: 'focus', topic: 'security' },
    ],
  ],
])('parses "%s"', (instruction, expectedOperations) => {
  expect(parseInstruction(instruction)).toEqual(expectedOperations);
});

test.each(['make it funnier', 'shorter and in German', 'do not make it shorter', 'please'])(
  'rejects "%s"',
  (instruction) => {
    expect(parseInstruction(instruction)).toBeUndefined();
  },
);

test('never returns an empty list of operations', () => {
  fc.assert(
    fc.property(fc.string(), (instruction) => {
      expect(parseInstruction(instruction)).not.toEqual([]);
    }),
    { seed: 1 },
  );
});
