import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import type { RelayConfig } from './config';

/** Speaker state and vocabulary travel in headers and exceed Node's default of 16 KiB. */
const MAX_HEADER_BYTES = 128 * 1024;

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

export async function startServer(
  handleRequest: (request: Request) => Response | Promise<Response>,
  config: Pick<RelayConfig, 'HOST' | 'PORT'>,
): Promise<RunningServer> {
  const server = createServer(
    { maxHeaderSize: MAX_HEADER_BYTES },
    getRequestListener(handleRequest),
  );
  server.listen(config.PORT, config.HOST);
  await once(server, 'listening');
  const address = server.address();
  return {
    port: typeof address === 'object' && address !== null ? address.port : config.PORT,
    async close() {
      server.close();
      await once(server, 'close');
    },
  };
}
