import { PAGE_TERMINATOR } from '@saidso/contracts/extract';

import type { Brief } from './brief';
import type { BriefStore } from './brief-store';

export interface SkippedPages {
  fileName: string;
  pageNumbers: number[];
}

/** Lists the pages of each extracted document that have no text, such as scanned ones. */
export async function listSkippedPages(
  store: BriefStore,
  { documents }: Brief,
): Promise<SkippedPages[]> {
  const entries: SkippedPages[] = [];
  for (const { id, name } of documents) {
    const text = await store.getDocumentText(id);
    const pages = text?.split(PAGE_TERMINATOR).slice(0, -1) ?? [];
    const pageNumbers = pages.flatMap((page, index) => (/\S/.test(page) ? [] : [index + 1]));
    if (pageNumbers.length > 0) entries.push({ fileName: name, pageNumbers });
  }
  return entries;
}
