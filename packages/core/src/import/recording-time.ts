import { getDayOfYear } from 'date-fns/getDayOfYear';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

import { parseFileNameTimestamp } from './file-name-timestamp';

/** A clock that was never set counts from 1904, 1970, 1980 or 2000. */
const MIN_YEAR = 2001;

/** For a date without a time. Noon stays on the same day in most other time zones. */
const DEFAULT_HOUR = 12;

/** January 1 is what a reset clock gives, and a tag that holds only a year. */
function isPlausible(time: Date, now: Date): boolean {
  return time <= now && time.getFullYear() >= MIN_YEAR && getDayOfYear(time) > 1;
}

/**
 * Returns when a file was recorded, or `now` if it does not say. The name decides the day before
 * `metadataTimestamps` do, because editing or converting a file rewrites its metadata.
 */
export function resolveRecordingTime(
  fileName: string,
  metadataTimestamps: string[],
  now: Date,
): Date {
  const candidates = [parseFileNameTimestamp(fileName), ...metadataTimestamps]
    .filter((timestamp) => timestamp !== null)
    .map((timestamp) => ({ time: parseISO(timestamp), hasTime: timestamp.includes('T') }))
    .filter(({ time }) => isPlausible(time, now));
  const day = candidates[0]?.time ?? now;
  const exactCandidate = candidates.find(({ time, hasTime }) => hasTime && isSameDay(time, day));
  if (exactCandidate) return exactCandidate.time;
  return isSameDay(day, now) ? now : setHours(day, DEFAULT_HOUR);
}
