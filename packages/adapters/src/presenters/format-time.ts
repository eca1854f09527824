import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Omits the year if it is the current one. */
export function formatDate(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

export function formatDateTime(date: Date, now: Date): string {
  return `${formatDate(date, now)}, ${format(date, 'p')}`;
}
