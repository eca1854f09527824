import type { AgentService } from './agent/agent-service';
import type { AudioSplitter } from './audio/audio-splitter';
import type { BackupWriter } from './backup/backup';
import type { ChangeFeed } from './change-feed';
import type { DocxEncoder } from './export/document';
import type { FileStore } from './files/file-store';
import type { ImportQueue } from './import/import-queue';
import type { BotTracker } from './meetings/bot-tracker';
import type { PlatformConnections } from './meetings/platform-connections';
import type { Device } from './ports/device';
import type { ProcessingQueue } from './queue/processing-queue';
import type { ReminderScheduler } from './reminders/reminder-scheduler';
import type { Recorder } from './recording/recorder';
import type { RelaySettings } from './settings/relay-settings';
import type { Stores } from './stores';

/** The dependencies of the queue and of other long-lived services. */
export interface ProcessingServices {
  agent: AgentService;
  audioSplitter: AudioSplitter;
  changes: ChangeFeed;
  device: Device;
  files: FileStore;
  stores: Stores;
}

/** The dependencies of use cases and screens. */
export interface Services extends ProcessingServices {
  backupWriter: BackupWriter;
  bots: BotTracker;
  connections: PlatformConnections;
  docxEncoder: DocxEncoder;
  imports: ImportQueue;
  queue: ProcessingQueue;
  recorder: Recorder;
  relay: RelaySettings;
  reminders: ReminderScheduler;
  /** Cancels the launch's deletion of unreferenced files, or waits for it if it has started. */
  stopStorageCleanup(): Promise<void>;
  /** Stops background work and closes the database. */
  close(): Promise<void>;
}
