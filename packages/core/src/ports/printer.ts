/** Android takes page margins from the HTML's `@page` rule, and iOS from the print options. */
export const PAGE_MARGIN_POINTS = 54;

export interface Printer {
  printToPdf(html: string): Promise<Uint8Array>;
}
