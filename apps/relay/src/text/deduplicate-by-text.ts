/** Keeps the first entry that has each key. */
export function deduplicateBy<Entry>(entries: Entry[], getKey: (entry: Entry) => string): Entry[] {
  const entryByKey = new Map<string, Entry>();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!entryByKey.has(key)) entryByKey.set(key, entry);
  }
  return [...entryByKey.values()];
}

export function deduplicateByText<Entry extends { text: string }>(entries: Entry[]): Entry[] {
  return deduplicateBy(entries, ({ text }) => text);
}
