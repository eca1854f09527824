import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { AppError, normalizeError } from '../errors/app-error';
import type { ProcessingQueue } from '../queue/processing-queue';
import type { ProcessingServices } from '../services';
import { readPreferences } from '../settings/preferences';
import { RecordingSession } from './recording-session';
import { deleteOrphanedParts, openRecordedAudio, saveRecording } from './save-recording';
import { CRITICAL_STORAGE_BYTES, getStorageLevel } from './storage-level';

/** Owns the one active session, which outlives any screen, and saves each recording that ends. */
export class Recorder {
  readonly state = createStore<{ session: RecordingSession | null }>(() => ({ session: null }));

  private readonly services: ProcessingServices;
  private readonly queue: ProcessingQueue;
  private readonly mutex = new Mutex();
  private recoveryPromise: Promise<unknown> = Promise.resolve();

  constructor(services: ProcessingServices, queue: ProcessingQueue) {
    this.services = services;
    this.queue = queue;
  }

  /** Starts to save the recordings of a killed process. Must resolve before any capture starts. */
  async startRecovery(): Promise<void> {
    await deleteOrphanedParts(this.services);
    const ids = await this.services.stores.recordings.listUnfinishedIds();
    // Hours of audio take seconds to encrypt, which must not delay the launch.
    this.recoveryPromise = Promise.allSettled(ids.map((id) => this.saveAndQueue(id)));
  }

  /** Resolves with the active session if there is one. Analysis replaces `placeholderTitle`. */
  startRecording(placeholderTitle: string): Promise<RecordingSession> {
    return this.mutex.runExclusive(async () => {
      const session = this.state.getState().session ?? (await this.startSession(placeholderTitle));
      this.state.setState({ session });
      return session;
    });
  }

  stopRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { session } = this.state.getState();
      if (!session) return;
      await session.stop();
      // If even the failure cannot be written, the next launch recovers the recording.
      const isKept = await this.saveAndQueue(session.conversationId).catch(() => true);
      session.state.setState({ outcome: isKept ? 'kept' : 'discarded' });
      this.state.setState({ session: null });
    });
  }

  /** Ends the conversation's session, if it is active, and deletes its plaintext parts. */
  discardRecording(conversationId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { session } = this.state.getState();
      if (session?.conversationId === conversationId) {
        await session.stop();
        session.state.setState({ outcome: 'discarded' });
        this.state.setState({ session: null });
      }
      const audio = await openRecordedAudio(this.services, conversationId);
      await audio.deleteParts();
    });
  }

  /** Resolves once no recording is being started, saved or recovered. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all([this.recoveryPromise, this.mutex.waitForUnlock()]);
  }

  async close(): Promise<void> {
    await this.stopRecording();
    await this.waitUntilIdle();
  }

  private async startSession(title: string): Promise<RecordingSession> {
    const { device, stores } = this.services;
    if ((await getStorageLevel(device.fileSystem, 0)) === 'critical') {
      throw new AppError('storage_low', `Free storage is under ${CRITICAL_STORAGE_BYTES} bytes`);
    }
    const session = new RecordingSession(this.services, {
      conversationId: device.cryptography.generateUuid(),
      allowsBackground: await device.microphone.requestBackgroundPermission(),
      onStopRequired: () => void this.stopRecording(),
    });
    await stores.conversations.insertConversation({
      id: session.conversationId,
      title,
      createdAt: device.clock.getCurrentTime(),
      source: 'live',
      format: device.microphone.format,
      status: 'recording',
      noteStyle: (await readPreferences(device.preferences)).defaultNoteStyle,
    });
    try {
      await session.start();
      return session;
    } catch (error) {
      await stores.conversations.deleteConversation(session.conversationId);
      throw error;
    }
  }

  /** Resolves with whether the conversation exists. After a failure, Retry saves it again. */
  private async saveAndQueue(conversationId: string): Promise<boolean> {
    try {
      const isSaved = await saveRecording(this.services, conversationId);
      this.queue.resumeProcessing();
      return isSaved;
    } catch (error) {
      const { code, message } = normalizeError(error);
      await this.services.stores.conversations.updateConversation(conversationId, {
        status: 'failed',
        errorCode: code,
        errorMsg: message,
      });
      return true;
    }
  }
}
