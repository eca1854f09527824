import type { Logger } from 'pino';

import type { Engine } from './engine';

const POLL_INTERVAL_MS = 1000;

/** Logs each change of an engine's state, and returns a function that stops logging. */
export function logEngineStates(engines: Record<string, Engine>, logger: Logger): () => void {
  const stateByName = new Map<string, string>();
  const timer = setInterval(() => {
    for (const [name, engine] of Object.entries(engines)) {
      const { model, state, error } = engine.getStatus();
      if (stateByName.get(name) === state) continue;
      stateByName.set(name, state);
      const level = state === 'failed' ? 'error' : 'info';
      logger[level]({ engine: name, model, state, error }, 'engine state');
    }
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
