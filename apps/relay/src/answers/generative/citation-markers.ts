const MARKER_PATTERN = / ?\[(\d{1,2}(?:, ?\d{1,2})*)\]/g;

/** The end of a streamed text that may still become a marker. */
const INCOMPLETE_MARKER_PATTERN = / ?(?:\[[\d, ]*)?$/;

/** Returns the source numbers of markers such as `[1]` and `[2, 5]`, in order. */
export function listCitedNumbers(text: string): number[] {
  return [...text.matchAll(MARKER_PATTERN)].flatMap(([, numbers = '']) =>
    numbers.split(',').map(Number),
  );
}

export function removeMarkers(text: string): string {
  return text.replace(MARKER_PATTERN, '');
}

/** Returns a prefix of what `removeMarkers` gives for any continuation of `partialText`. */
export function removeMarkersFromPrefix(partialText: string): string {
  return removeMarkers(partialText.replace(INCOMPLETE_MARKER_PATTERN, ''));
}
