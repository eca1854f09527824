/** Lowercase English words that place something in time. "May" is too often a verb to be listed. */
export const TIME_WORDS: ReadonlySet<string> = new Set(
  `monday tuesday wednesday thursday friday saturday sunday january february march april june july
  august september october november december today tomorrow tonight noon morning afternoon evening
  week weekend month quarter`.split(/\s+/),
);
