import { join } from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { printApp } from './print-server';
import { PREVIEW_PORT, PREVIEW_URL, runExpo } from './run-expo';

const projectDirectory = join(import.meta.dirname, '..', 'demo');
const outputDirectory = join(projectDirectory, 'dist');

const exitCode = await runExpo(projectDirectory, ['export', '--platform', 'web', '--no-minify']);
if (exitCode !== 0) process.exit(exitCode);

const app = new Hono()
  .route('/', printApp)
  .use(
    serveStatic({ root: outputDirectory }),
    serveStatic({ root: outputDirectory, path: 'index.html' }),
  );
serve({ fetch: app.fetch, hostname: 'localhost', port: Number(PREVIEW_PORT) }, () =>
  console.log(`Saidso demo: ${PREVIEW_URL}`),
);
