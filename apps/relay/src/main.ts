import { pino } from 'pino';

import { ConfigError, parseConfig } from './config';
import { createApp } from './create-app';
import { closeEngines, createEngines } from './engines/create-engines';
import { startServer } from './start-server';

async function runRelay(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL, base: null });
  const engines = createEngines(config, logger);
  const server = await startServer(createApp({ config, logger, engines }).fetch, config);
  logger.info({ host: config.HOST, port: server.port }, 'listening');

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await server.close();
  await closeEngines(engines);
}

try {
  await runRelay();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
