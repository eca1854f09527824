import { type AppDependencies, createApp } from './create-app';
import { closeEngines } from './engines/create-engines';
import { logEngineStates } from './engines/log-engine-states';
import { createMeetingServices, type MeetingOptions } from './meetings/meeting-services';
import { createTextWorkerClient } from './prep/text-worker-client';
import { type RunningServer, startServer } from './start-server';

interface RelayDependencies extends Omit<AppDependencies, 'meetings' | 'textWorker'> {
  meetingOptions?: MeetingOptions;
}

async function startServerAndBots(dependencies: RelayDependencies): Promise<RunningServer> {
  const { config, logger, meetingOptions } = dependencies;
  const meetings = await createMeetingServices(config, logger, meetingOptions);
  const textWorker = createTextWorkerClient();
  const app = createApp({ ...dependencies, meetings, textWorker });
  const server = await startServer(app.fetch, config);
  meetings.scheduler.startScheduling();
  return {
    port: server.port,
    async close(gracePeriodMs) {
      await Promise.all([server.close(gracePeriodMs), meetings.scheduler.close()]);
      await textWorker.close();
    },
  };
}

/** Serves the app, and closes `dependencies.engines` when the server closes or fails to start. */
export async function startRelay(dependencies: RelayDependencies): Promise<RunningServer> {
  const { config, engines, logger } = dependencies;
  const server = await startServerAndBots(dependencies).catch(async (error: unknown) => {
    await closeEngines(engines);
    throw error;
  });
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
