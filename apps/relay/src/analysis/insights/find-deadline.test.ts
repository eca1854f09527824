import { expect, test } from 'vitest';

import { createAnalyseRequest } from '../../../../../test/support/analyse-request';
import { EvidenceIndex } from './evidence-index';
import { findDeadline } from './find-deadline';

test.each([
  ['Sure, by Friday.', '2027-03-05'],
  ["Yeah, she's in tomorrow.", null],
  ["Okay, and I'll book the big room on Friday.", null],
  ["No, I can't before Friday.", null],
])('the reply "%s" gives a request the deadline %s', (reply, expected) => {
  const request = createAnalyseRequest(['Ana: Can you ask Dana?', `Ben: ${reply}`]);
  const match = new EvidenceIndex(request.segments).findEvidence('Can you ask Dana?', 0)!;
  expect(findDeadline(match, { owner: 'Ben' }, request)).toBe(expected);
});
