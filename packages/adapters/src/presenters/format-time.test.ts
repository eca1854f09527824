import { expect, test } from 'vitest';

import { getDurationLabel } from './format-time';

test.each([
  [46, { unit: 'seconds', seconds: 46 }],
  [1_087, { unit: 'minutes', minutes: 18 }],
  [3_599, { unit: 'hours', hours: 1, minutes: 0 }],
  [5_302, { unit: 'hours', hours: 1, minutes: 28 }],
])('%i seconds are labelled %o', (durationSec, expectedLabel) => {
  expect(getDurationLabel(durationSec)).toEqual(expectedLabel);
});
