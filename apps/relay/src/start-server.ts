import { once } from 'node:events';
import { createServer, type Server, type ServerOptions } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { ConfigError, type RelayConfig } from './config';

const SERVER_OPTIONS: ServerOptions = {
  // Speaker state and vocabulary travel in headers and exceed Node's default of 16 KiB.
  maxHeaderSize: 128 * 1024,
  // Node's default of 5 minutes is too short to upload 500 MB from a phone.
  requestTimeout: 60 * 60_000,
  // Exceeds a proxy's idle timeout, so that the proxy never reuses a closed connection.
  keepAliveTimeout: 150_000,
  // TCP probes free the queue slot of a phone that lost its network.
  keepAlive: true,
  keepAliveInitialDelay: 30_000,
};

const IDLE_CONNECTION_POLL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops listening, lets requests finish for `gracePeriodMs`, then disconnects the rest. */
  close(gracePeriodMs?: number): Promise<void>;
}

async function closeServer(server: Server, gracePeriodMs: number): Promise<void> {
  // `close` leaves a keep-alive connection open if it becomes idle later.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(
  handleRequest: (request: Request) => Response | Promise<Response>,
  { HOST, PORT }: Pick<RelayConfig, 'HOST' | 'PORT'>,
): Promise<RunningServer> {
  // Cleanup disconnects an upload 500 ms after an early response. A client that reads only after
  // uploading would then see a network error instead of the 403 or 429.
  const listener = getRequestListener(handleRequest, { autoCleanupIncoming: false });
  const server = createServer(SERVER_OPTIONS, listener);
  server.listen(PORT, HOST);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${error.code}`);
  });
  const address = server.address();
  return {
    port: typeof address === 'object' && address !== null ? address.port : PORT,
    close: (gracePeriodMs = 0) => closeServer(server, gracePeriodMs),
  };
}
