import { SIGN_IN_REDIRECT_URL } from '@saidso/contracts/sign-in';
import type { Hono, MiddlewareHandler } from 'hono';
import { html } from 'hono/html';

import { PREVIEW_ORIGINS } from '../run-expo';
import { type Markup, renderPage } from './render-page';

/** A phone follows the link. The preview, which opened this page as a popup, receives a message. */
function renderRedirectPage(appUrl: string): Markup {
  const content = html`<a href="${appUrl}" data-origins="${PREVIEW_ORIGINS.join(' ')}"
      >Return to Saidso</a
    >
    <script>
      const { href, dataset } = document.querySelector('a');
      if (!window.opener) location.href = href;
      for (const origin of dataset.origins.split(' ')) window.opener?.postMessage(href, origin);
    </script>`;
  return renderPage('Signed in', content);
}

/** Serves the fake platforms' pages at the dev relay's address, which a phone can also reach. */
export function serveFakePages(fakeApp: Hono): MiddlewareHandler {
  return async (context, next) => {
    if (context.req.path.startsWith('/fake/')) return fakeApp.fetch(context.req.raw);
    await next();
    const location = context.res.headers.get('Location');
    if (location?.startsWith(SIGN_IN_REDIRECT_URL)) {
      context.res = await context.html(renderRedirectPage(location), 200);
    }
  };
}
