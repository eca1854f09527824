import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import type { Clock } from '../ports/clock';
import { type CalendarDate, getCalendarDate } from './calendar-date';
import type { TimeZone } from './time-zone';

/** Unlike `getCalendarDate`, this follows a time-zone change while the app is running. */
export function getLocalDate(instant: Date, timeZone: TimeZone): CalendarDate {
  const wallClockMs = instant.getTime() + timeZone.getUtcOffsetMs(instant.getTime());
  return new Date(wallClockMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getToday(clock: Clock): CalendarDate {
  return getLocalDate(clock.getCurrentTime(), clock.getTimeZone());
}

/** Returns the instant at which `hour` starts on `date` in `timeZone`. */
export function getLocalInstantMs(date: CalendarDate, hour: number, timeZone: TimeZone): number {
  const wallClockMs = Date.parse(`${date}T00:00:00Z`) + hour * millisecondsInHour;
  // The first offset can be from the other side of a clock change.
  const estimatedMs = wallClockMs - timeZone.getUtcOffsetMs(wallClockMs);
  return wallClockMs - timeZone.getUtcOffsetMs(estimatedMs);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(parseISO(date), dayCount));
}
