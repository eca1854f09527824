export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The ellipsis counts towards `maxLength`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Removes the partial last word or, in text without spaces, half of a surrogate pair.
  const prefix = text.slice(0, maxLength - 1).replace(/\s+\S{0,30}$|\p{Cs}$/u, '');
  return `${prefix}…`;
}
