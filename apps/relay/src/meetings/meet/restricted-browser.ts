import { once } from 'node:events';
import { createServer } from 'node:net';

import type { Browser, Page } from 'playwright-core';
import { z } from 'zod';

import { createChildEnvironment } from '../../child-environment';
import type { MeetEndpoints } from '../platform-endpoints';

export interface BrowserOptions {
  executablePath: string;
  endpoints: MeetEndpoints;
}

async function launchBrowser(
  { executablePath, endpoints }: BrowserOptions,
  proxyPort: number,
): Promise<Browser> {
  // Loading Playwright costs time and memory that a relay without Meet calls should not pay.
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath,
    // Chromium refuses to start its sandbox as root.
    chromiumSandbox: process.getuid?.() !== 0,
    env: createChildEnvironment(),
    // The relay closes the browser itself, after it has saved the last audio.
    handleSIGINT: false,
    handleSIGTERM: false,
    ignoreDefaultArgs: ['--mute-audio'],
    args: [
      '--auto-accept-this-tab-capture',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-background-networking',
      // The proxy does not carry WebRTC's UDP. This keeps a public page from local addresses.
      '--enable-features=LocalNetworkAccessChecksWebRTC',
      '--lang=en-US',
      `--proxy-server=127.0.0.1:${proxyPort}`,
      // `<-loopback>` removes Chromium's implicit exception for local addresses.
      `--proxy-bypass-list=${['<-loopback>', ...endpoints.allowedAddresses].join(';')}`,
      ...(endpoints.browserArguments ?? []),
    ],
  });
}

/**
 * Runs `operation` on a page that can load only `endpoints.allowedAddresses`. Every other request
 * goes to a proxy that drops it. Unlike Playwright's routes, this also covers redirects.
 */
export async function runInRestrictedPage<Result>(
  options: BrowserOptions,
  operation: (page: Page) => Promise<Result>,
): Promise<Result> {
  const proxy = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  let browser: Browser | undefined;
  try {
    await once(proxy, 'listening');
    const { port } = z.object({ port: z.number() }).parse(proxy.address());
    browser = await launchBrowser(options, port);
    const page = await browser.newPage({
      locale: 'en-US',
      acceptDownloads: false,
      permissions: options.endpoints.browserPermissions,
    });
    return await operation(page);
  } finally {
    await browser?.close();
    proxy.close();
  }
}
