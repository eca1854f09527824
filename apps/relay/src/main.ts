import { pino } from 'pino';

import { ConfigError, parseConfig } from './config';
import { createEngines } from './engines/create-engines';
import { startRelay } from './start-relay';

/** Shorter than the 30 s that Kubernetes allows before it sends SIGKILL. */
const SHUTDOWN_GRACE_PERIOD_MS = 25_000;

async function runRelay(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL, base: null });
  const relay = await startRelay({ config, logger, engines: createEngines(config, logger) });

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  logger.info({ gracePeriodMs: SHUTDOWN_GRACE_PERIOD_MS }, 'shutting down');
  await relay.close(SHUTDOWN_GRACE_PERIOD_MS);
}

try {
  await runRelay();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
