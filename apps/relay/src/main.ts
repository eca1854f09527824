import { pino } from 'pino';

import { assertFfmpegInstalled } from './assert-ffmpeg-installed';
import { ConfigError, parseConfig, type RelayConfig } from './config';
import { createEngines } from './engines/create-engines';
import { printPairingLink } from './print-pairing-link';
import { redactError } from './redact-error';
import { startRelay } from './start-relay';

/** Shorter than the 30 s that Kubernetes allows before it sends SIGKILL. */
const SHUTDOWN_GRACE_PERIOD_MS = 25_000;

async function runRelay(config: RelayConfig): Promise<void> {
  assertFfmpegInstalled();
  const logger = pino({ level: config.LOG_LEVEL, base: null });
  // npm and the terminal each deliver the same signal, so the listeners must outlast the first.
  const shutdownSignal = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  const relay = await startRelay({ config, logger, engines: createEngines(config, logger) });
  // Node's default handler prints the message.
  process.on('uncaughtException', (error) => {
    logger.fatal(redactError(error), 'uncaught exception');
    process.exit(1);
  });
  await printPairingLink({ ...config, PORT: relay.port }, process);

  await shutdownSignal;
  logger.info({ gracePeriodMs: SHUTDOWN_GRACE_PERIOD_MS }, 'shutting down');
  await relay.close(SHUTDOWN_GRACE_PERIOD_MS);
}

async function runPairCommand(config: RelayConfig): Promise<void> {
  const wasPrinted = await printPairingLink(config, process);
  if (!wasPrinted) throw new ConfigError('--pair needs an interactive terminal');
}

try {
  const runCommand = process.argv.includes('--pair') ? runPairCommand : runRelay;
  await runCommand(parseConfig(process.env));
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
