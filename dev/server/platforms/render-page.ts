import { html } from 'hono/html';

export type Markup = ReturnType<typeof html>;

export function renderPage(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>${title}</title>
      <style>
        body {
          font: 16px/1.5 system-ui;
          max-width: 40rem;
          margin: auto;
          padding: 1rem;
        }
        button,
        input {
          font: inherit;
          min-height: 44px;
          margin: 0.25rem 0;
          padding: 0 0.75rem;
        }
        input:not([type='hidden']) {
          display: block;
          box-sizing: border-box;
          width: 100%;
        }
      </style>
      <h1>${title}</h1>
      ${content}
    </html>`;
}
