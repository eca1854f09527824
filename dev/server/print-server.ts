import { serve } from '@hono/node-server';
import { findChromium } from '@saidso/relay/meetings/meet/find-chromium';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { csrf } from 'hono/csrf';
import { chromium } from 'playwright-core';

import { PREVIEW_ORIGINS } from './run-expo';

export async function printInChromium(html: string): Promise<Uint8Array<ArrayBuffer>> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return new Uint8Array(await page.pdf());
  } finally {
    await browser.close();
  }
}

/** Does expo-print's job for the preview, because a web page cannot print to a file. */
export const printApp = new Hono()
  .use('/print', cors({ origin: PREVIEW_ORIGINS }), csrf({ origin: PREVIEW_ORIGINS }))
  .post('/print', async (context) => context.body(await printInChromium(await context.req.text())));

/** Resolves with the URL of `/print` on a loopback port. The server does not keep the process alive. */
export function startPrintServer(): Promise<string> {
  return new Promise((resolve) => {
    serve({ fetch: printApp.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) =>
      resolve(`http://127.0.0.1:${port}/print`),
    ).unref();
  });
}
