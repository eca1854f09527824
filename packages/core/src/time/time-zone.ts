import { millisecondsInMinute } from 'date-fns/constants';

export interface TimeZone {
  /** Positive east of Greenwich. */
  getUtcOffsetMs(instantMs: number): number;
}

/**
 * Without `name`, returns the zone that the system has now. It reads offsets through `Intl`,
 * because Hermes caches those of `Date` and React Native never resets that cache.
 */
export function createTimeZone(name?: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
  return {
    getUtcOffsetMs(instantMs) {
      const parts = formatter.formatToParts(instantMs);
      const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
        Number(parts.find((part) => part.type === type)?.value);
      // `hour12: false` can format midnight as hour 24.
      const hour = getPart('hour') % 24;
      const wallClockMs = Date.UTC(
        getPart('year'),
        getPart('month') - 1,
        getPart('day'),
        hour,
        getPart('minute'),
      );
      return wallClockMs - (instantMs - (instantMs % millisecondsInMinute));
    },
  };
}
