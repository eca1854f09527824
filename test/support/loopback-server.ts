import { type RunningServer, startServer } from '@saidso/relay/start-server';

interface LoopbackServer extends RunningServer {
  url: string;
}

export async function startLoopbackServer(
  handleRequest: (request: Request) => Response | Promise<Response>,
): Promise<LoopbackServer> {
  const server = await startServer(handleRequest, { HOST: '127.0.0.1', PORT: 0 });
  return { ...server, url: `http://127.0.0.1:${server.port}` };
}
