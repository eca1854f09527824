import type { Printer } from '@saidso/core/ports/printer';

/** Returns the HTML in place of a PDF, so that a test can read what was printed. */
export const fakePrinter: Printer = {
  printToPdf: async (html) => new TextEncoder().encode(html),
};
