import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addCalendarDays, getLocalDate, getLocalInstantMs } from './local-time';
import { createTimeZone } from './time-zone';

const zoneNameArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instantArbitrary = fc.date({
  min: new Date('2025-01-01'),
  max: new Date('2035-01-01'),
  noInvalidDate: true,
});
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

/** The Swedish locale formats as `YYYY-MM-DD HH:mm:ss`. */
function formatLocalTime(instant: Date, timeZone: string) {
  return instant.toLocaleString('sv', { timeZone });
}

test('getLocalDate agrees with Intl in every zone', () => {
  const property = fc.property(zoneNameArbitrary, instantArbitrary, (zoneName, instant) => {
    expect(getLocalDate(instant, createTimeZone(zoneName))).toBe(
      formatLocalTime(instant, zoneName).slice(0, 10),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('getLocalInstantMs agrees with Intl in every zone', () => {
  const property = fc.property(zoneNameArbitrary, instantArbitrary, (zoneName, instant) => {
    const date = instant.toISOString().slice(0, 10);
    const instantMs = getLocalInstantMs(date, 9, createTimeZone(zoneName));
    expect(formatLocalTime(new Date(instantMs), zoneName)).toBe(`${date} 09:00:00`);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('addCalendarDays crosses the end of a year', () => {
  expect(addCalendarDays('2030-12-28', 7)).toBe('2031-01-04');
});
