import { lightFormat } from 'date-fns/lightFormat';

/** `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;

/** Returns the date of `instant` in the device's time zone. */
export function getCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}
