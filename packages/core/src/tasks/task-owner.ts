/** Names that differ only in letter case, whitespace or Unicode form have the same key. */
export function getOwnerKey(owner: string): string {
  return owner.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}
