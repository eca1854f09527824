import { openAsBlob } from 'node:fs';

import { createScriptedAgentService } from '../../dev/scripted/scripted-agent-service';
import { startLoopbackServer } from './loopback-server';

/** Discards every upload. It hears no speech, and converts any file to the one at `convertedPath`. */
export async function startDiscardingRelay(convertedPath: string) {
  const health = await createScriptedAgentService().getHealth();
  const responsesByPath: Record<string, unknown> = {
    '/health': health,
    '/embed': { model: 'scripted', vectors: [] },
    '/convert/parts': { uploadId: crypto.randomUUID() },
    '/transcribe': {
      language: 'en',
      durationMs: health.limits.maxChunkSeconds * 1000,
      segments: [],
    },
  };
  return startLoopbackServer(async (request) => {
    await request.body?.pipeTo(new WritableStream());
    const { pathname } = new URL(request.url);
    if (pathname === '/convert') return new Response(await openAsBlob(convertedPath));
    return Response.json(responsesByPath[pathname]);
  });
}
