import type { HealthResponse } from '@saidso/contracts/health';
import { MAX_CHUNK_BYTES, MAX_CHUNK_SECONDS } from '@saidso/contracts/limits';
import type { Handler } from 'hono';

import type { Engine } from '../engines/engine';

export function createHealthHandler(engines: Record<string, Engine>): Handler {
  return (context) => {
    const statuses = Object.entries(engines).map(
      ([name, engine]) => [name, engine.getStatus()] as const,
    );
    return context.json({
      ready: statuses.every(([, status]) => status.state === 'ready'),
      engines: Object.fromEntries(statuses),
      limits: { maxChunkBytes: MAX_CHUNK_BYTES, maxChunkSeconds: MAX_CHUNK_SECONDS },
    } satisfies HealthResponse);
  };
}
