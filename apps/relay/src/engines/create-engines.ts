import type { Logger } from 'pino';

import type { RelayConfig } from '../config';
import type { Engine } from './engine';

export type Engines = Record<string, Engine>;

export function createEngines(_config: RelayConfig, _logger: Logger): Engines {
  return {};
}

export async function closeEngines(engines: Engines): Promise<void> {
  await Promise.all(Object.values(engines).map((engine) => engine.close()));
}
