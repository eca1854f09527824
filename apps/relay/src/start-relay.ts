import { type AppDependencies, createApp } from './create-app';
import { closeEngines } from './engines/create-engines';
import { logEngineStates } from './engines/log-engine-states';
import { type RunningServer, startServer } from './start-server';

/** Serves the app, and closes `dependencies.engines` when the server closes or fails to start. */
export async function startRelay(dependencies: AppDependencies): Promise<RunningServer> {
  const { config, engines, logger } = dependencies;
  const server = await startServer(createApp(dependencies).fetch, config).catch(
    async (error: unknown) => {
      await closeEngines(engines);
      throw error;
    },
  );
  logger.info({ host: config.HOST, port: server.port }, 'listening');
  const stopLogging = logEngineStates(engines, logger);
  return {
    port: server.port,
    async close(gracePeriodMs) {
      await server.close(gracePeriodMs);
      stopLogging();
      await closeEngines(engines);
    },
  };
}
