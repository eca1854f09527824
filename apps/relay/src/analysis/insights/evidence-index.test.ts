import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAnalyseRequest, getSegmentId } from '../../../../../test/support/analyse-request';
import { countWords } from '../../text/split-words';
import { EvidenceIndex } from './evidence-index';

function findEvidence(lines: string[], quotedText: string, segmentIndex = 0) {
  return new EvidenceIndex(createAnalyseRequest(lines).segments).findEvidence(
    quotedText,
    segmentIndex,
  );
}

test("returns the segment's own spelling and punctuation", () => {
  expect(
    findEvidence(['Well, we’ll open the Café, today.'], "we'll open the cafe today")?.evidence,
  ).toBe('we’ll open the Café, today.');
});

test('does not match a quotation that omits a word', () => {
  expect(findEvidence(['We will not ship.'], 'We will ship')).toBeUndefined();
});

test('does not match part of a word', () => {
  expect(findEvidence(["We can't ship."], 'We can')).toBeUndefined();
});

test('prefers the named segment among repeats', () => {
  expect(findEvidence(['Ship it.', 'Ship it.'], 'ship it', 1)?.segment.id).toBe(getSegmentId(1));
});

test('attributes words that span segments to the segment with most of them', () => {
  expect(
    findEvidence(['Fine. We will', 'move the launch.'], 'We will move the launch'),
  ).toMatchObject({
    segment: { id: getSegmentId(1) },
    evidence: 'move the launch.',
    passage: 'We will move the launch.',
  });
});

test('matches inside text that has no spaces', () => {
  expect(findEvidence(['では発売を延期します。'], '発売を延期')?.evidence).toBe('発売を延期');
});

test('evidence is a substring of its segment for any text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' }), { minLength: 1 }), (lines) => {
      fc.pre(countWords(lines.join(' ')) > 0);
      const match = findEvidence(lines, lines.join(' '))!;
      expect(match.segment.text).toContain(match.evidence);
    }),
    { seed: 1 },
  );
});
