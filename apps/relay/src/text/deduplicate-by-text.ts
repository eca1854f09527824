/** Keeps the first entry that has each text. */
export function deduplicateByText<Entry extends { text: string }>(entries: Entry[]): Entry[] {
  const entryByText = new Map<string, Entry>();
  for (const entry of entries) if (!entryByText.has(entry.text)) entryByText.set(entry.text, entry);
  return [...entryByText.values()];
}
