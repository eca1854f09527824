/** Splits text at line breaks and commas, and removes empty and repeated terms. */
export function parseVocabulary(text: string): string[] {
  const terms = text.split(/[\r\n,]/).map((term) => term.trim());
  return [...new Set(terms)].filter((term) => term !== '');
}
