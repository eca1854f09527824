import type { Printer } from '@saidso/core/ports/printer';

export function createPreviewPrinter(printUrl: string): Printer {
  return {
    async printToPdf(html) {
      const response = await fetch(printUrl, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`POST ${printUrl} returned status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
