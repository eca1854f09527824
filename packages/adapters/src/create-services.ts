import type { AgentService } from '@saidso/core/agent/agent-service';
import { ImportQueue } from '@saidso/core/import/import-queue';
import { BotTracker } from '@saidso/core/meetings/bot-tracker';
import { PlatformConnections } from '@saidso/core/meetings/platform-connections';
import type { Device } from '@saidso/core/ports/device';
import { ProcessingQueue } from '@saidso/core/queue/processing-queue';
import { ReminderScheduler } from '@saidso/core/reminders/reminder-scheduler';
import { Recorder } from '@saidso/core/recording/recorder';
import { startBackgroundIndexer } from '@saidso/core/search/background-indexer';
import type { ProcessingServices, Services } from '@saidso/core/services';
import type { RelayConnection } from '@saidso/core/settings/relay-connection';
import { RelaySettings } from '@saidso/core/settings/relay-settings';

import { audioSplitter } from './audio/audio-splitter';
import { createBackupWriter } from './backup/backup-writer';
import { docxEncoder } from './export/docx-encoder';
import { createEncryptedFileStore } from './files/encrypted-file-store';
import { createStores } from './persistence/create-stores';
import type { Database } from './persistence/database';
import { openDatabase } from './persistence/open-database';
import { createLoggingRelayClient } from './relay/logging-relay-client';
import type { RelayClient } from './relay/relay-client';
import { scheduleStorageCleanup } from './schedule-storage-cleanup';

export interface ServiceOptions {
  device: Device;
  createAgentService: (client: RelayClient) => AgentService;
  /** Used until the user saves a relay in Settings. */
  defaultRelay?: RelayConnection;
}

async function startServices(
  { device, createAgentService, defaultRelay }: ServiceOptions,
  database: Database,
): Promise<Services> {
  const stores = createStores(database);
  const files = createEncryptedFileStore(device);

  function createAgent(getConnection: () => RelayConnection | null): AgentService {
    return createAgentService(createLoggingRelayClient(device, stores.requestLog, getConnection));
  }
  const relay = new RelaySettings({
    secureStore: device.secureStore,
    createAgent: (connection) => createAgent(() => connection),
    defaultRelay: defaultRelay ?? null,
  });
  await relay.loadConnection();
  const processingServices: ProcessingServices = {
    agent: createAgent(() => relay.state.getState().connection),
    audioSplitter,
    changes: database,
    device,
    files,
    stores,
  };

  const connections = new PlatformConnections(processingServices);
  await connections.loadStatuses();
  const queue = new ProcessingQueue(processingServices);
  const recorder = new Recorder(processingServices, queue);
  await recorder.startRecovery();
  const imports = new ImportQueue({ ...processingServices, queue });
  void imports.importSharedFiles();
  const subscriptions = [
    device.lifecycle.subscribeToForeground(() => void imports.importSharedFiles()),
    relay.state.subscribe(() => queue.resumeProcessing()),
    device.network.subscribe(() => queue.resumeProcessing()),
    device.lifecycle.subscribeToForeground(() => queue.resumeProcessing()),
  ];
  queue.resumeProcessing();
  const reminders = new ReminderScheduler(processingServices);
  reminders.startScheduling();
  const stopStorageCleanup = scheduleStorageCleanup(processingServices, database.reader);
  const stopIndexer = startBackgroundIndexer(processingServices);
  const bots = new BotTracker({ ...processingServices, connections, queue });
  bots.startTracking();

  return {
    ...processingServices,
    backupWriter: createBackupWriter(processingServices, database),
    bots,
    connections,
    docxEncoder,
    imports,
    queue,
    recorder,
    relay,
    reminders,
    stopStorageCleanup,
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await bots.stopTracking();
      await imports.cancelImports();
      await queue.stopProcessing();
      await recorder.close();
      await reminders.stopScheduling();
      await stopStorageCleanup();
      await stopIndexer();
      await database.close();
    },
  };
}

/** Opens storage, removes what an earlier process left behind, and starts background work. */
export async function createServices(options: ServiceOptions): Promise<Services> {
  await options.device.fileSystem.deleteTemporaryFiles();
  const database = await openDatabase(options.device);
  try {
    return await startServices(options, database);
  } catch (error) {
    // An open connection would prevent erasing or restoring the database.
    await database.close();
    throw error;
  }
}
