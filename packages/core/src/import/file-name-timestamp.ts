/** As in `2030-03-01`, `2030_03_01` and `20300301`. Zoom marks a time in UTC with `GMT`. */
const DATE_PATTERN = /(GMT)?(?<!\d)(20\d\d)([-_.]?)(\d\d)\3(\d\d)/;

/** Sony's and Samsung's recorders write `300301_1430` and `300301_143005`. */
const TWO_DIGIT_YEAR_PATTERN = /(?<!\d)\d{6}_\d{4}(?:\d\d)?(?!\d)/;

const SEPARATED_TIME_PATTERN = /^(?:[-_ T]| at )(\d\d?)[-_.:](\d\d)(?:[-_.:]\d\d)?\s?([ap]m\b)?/i;
const COMPACT_TIME_PATTERN = /^[-_ T]?([01]\d|2[0-3])([0-5]\d)(?:[0-5]\d)?(?!\d)/;

/** Returns the `HH:mm` with which `text` starts, or null. */
function parseLeadingTime(text: string): string | null {
  const match = SEPARATED_TIME_PATTERN.exec(text) ?? COMPACT_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hourText, minuteText, meridiem] = match;
  let hour = Number(hourText);
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** Returns the date in `fileName`, and any time after it, in ISO 8601. It may be out of range. */
export function parseFileNameTimestamp(fileName: string): string | null {
  const name = fileName.replace(TWO_DIGIT_YEAR_PATTERN, (timestamp) => `20${timestamp}`);
  const match = DATE_PATTERN.exec(name);
  if (!match) return null;
  const [dateText, utcPrefix, year, , month, day] = match;
  const date = `${year}-${month}-${day}`;
  const prefix = name.slice(0, match.index);
  const suffix = name.slice(match.index + dateText.length);

  const time = parseLeadingTime(suffix);
  if (time) return `${date}T${time}${utcPrefix ? 'Z' : ''}`;
  const isPartOfNumber = /^\d/.test(suffix);
  // In "Review of the 2029-11-02 outage", the date is the subject's and not the recording's.
  const isPartOfPhrase = /\p{L} $/u.test(prefix) && /^ \p{L}/u.test(suffix);
  return isPartOfNumber || isPartOfPhrase ? null : date;
}
