import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Omits the year if it is the current one. */
export function formatDate(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

export function formatTime(date: Date): string {
  return format(date, 'p');
}

export function formatDateTime(date: Date, now: Date): string {
  return `${formatDate(date, now)}, ${formatTime(date)}`;
}

type DurationLabel =
  | { unit: 'seconds'; seconds: number }
  | { unit: 'minutes'; minutes: number }
  | { unit: 'hours'; hours: number; minutes: number };

/** For a duration beside a time of day, where "18:07" would read as another one. */
export function getDurationLabel(durationSec: number): DurationLabel {
  if (durationSec < 60) return { unit: 'seconds', seconds: durationSec };
  const minutes = Math.round(durationSec / 60);
  if (minutes < 60) return { unit: 'minutes', minutes };
  return { unit: 'hours', hours: Math.floor(minutes / 60), minutes: minutes % 60 };
}
