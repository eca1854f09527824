import { createStore } from 'zustand/vanilla';

import type { AppError } from '../errors/app-error';
import { getWaitReason } from '../queue/wait-reason';
import type { ProcessingServices } from '../services';
import { AudioCapture } from './capture/audio-capture';
import { LiveTranscriber } from './live-transcriber';
import type { MarkKind } from './mark';
import { startPolling, type StopPolling } from './start-polling';
import { getStorageLevel, type StorageLevel } from './storage-level';
import { MIN_BATCH_MS, transcribeBatch } from './transcribe-batch';

export const MAINTENANCE_INTERVAL_MS = 5_000;

interface SessionState {
  storageLevel: StorageLevel;
  /** The speech model lacks the language of the last batch, so live text would be invented. */
  isLanguageUnsupported: boolean;
  /** Whether the conversation still exists, once the session has ended. */
  outcome: 'kept' | 'discarded' | null;
}

interface SessionOptions {
  conversationId: string;
  allowsBackground: boolean;
  /** The session cannot continue, so its owner must stop and save it. */
  onStopRequired: () => void;
}

/** One conversation that is being recorded, and the work that runs beside its capture. */
export class RecordingSession {
  readonly conversationId: string;
  readonly allowsBackground: boolean;
  readonly capture: AudioCapture;
  readonly liveTranscriber: LiveTranscriber;
  readonly state = createStore<SessionState>(() => ({
    storageLevel: 'sufficient',
    isLanguageUnsupported: false,
    outcome: null,
  }));

  private readonly services: ProcessingServices;
  private readonly onStopRequired: () => void;
  private stopCallbacks: StopPolling[] = [];

  constructor(services: ProcessingServices, options: SessionOptions) {
    this.services = services;
    this.conversationId = options.conversationId;
    this.allowsBackground = options.allowsBackground;
    this.onStopRequired = options.onStopRequired;
    this.capture = new AudioCapture(services.device, {
      allowsBackground: options.allowsBackground,
      onPartStart: (path) => services.stores.recordings.insertPart(this.conversationId, path),
      onInterruption: (offsetMs) => void this.addSystemMark('interruption', offsetMs),
      onExternalStop: options.onStopRequired,
    });
    this.liveTranscriber = new LiveTranscriber(services, this.capture.audio);
  }

  async start(): Promise<void> {
    await this.capture.startCapture();
    this.stopCallbacks = [
      startPolling(this.services.device.clock, {
        runStep: () => this.checkStorage().then(() => MAINTENANCE_INTERVAL_MS),
        handleError: () => MAINTENANCE_INTERVAL_MS,
      }),
      startPolling(this.services.device.clock, {
        runStep: (signal) => this.transcribeNextBatch(signal),
        handleError: (error) => this.handleBatchError(error),
      }),
    ];
  }

  /** Resolves once the last part is closed and no write of this session is in flight. */
  async stop(): Promise<void> {
    this.liveTranscriber.stopUpdates();
    await Promise.all([this.capture.stopCapture(), ...this.stopCallbacks.map((stop) => stop())]);
  }

  addBookmark(): Promise<void> {
    return this.addMark('bookmark', this.capture.state.getState().elapsedMs);
  }

  /** Resolves with the delay before the next batch. */
  private async transcribeNextBatch(signal: AbortSignal): Promise<number> {
    const { services, conversationId } = this;
    const transcribedMs = await transcribeBatch(
      services,
      conversationId,
      this.capture.audio,
      signal,
    );
    if (transcribedMs === null) return MAINTENANCE_INTERVAL_MS;
    const segments = await services.stores.segments.listSegments(conversationId);
    this.liveTranscriber.adoptTranscript(segments, transcribedMs);
    const conversation = await services.stores.conversations.getConversation(conversationId);
    if (conversation?.language) this.liveTranscriber.setDetectedLanguage(conversation.language);
    this.state.setState({ isLanguageUnsupported: false });
    return 0;
  }

  private handleBatchError({ code, retryAfterMs }: AppError): number {
    if (code === 'unsupported_language') this.state.setState({ isLanguageUnsupported: true });
    return retryAfterMs ?? (getWaitReason(code) ? MAINTENANCE_INTERVAL_MS : MIN_BATCH_MS);
  }

  private async checkStorage(): Promise<void> {
    const { sizeBytes, durationMs } = await this.capture.audio.scanParts();
    const storageLevel = await getStorageLevel(this.services.device.fileSystem, sizeBytes);
    this.state.setState({ storageLevel });
    if (storageLevel !== 'critical') return;
    await this.addSystemMark('low_storage', durationMs);
    this.onStopRequired();
  }

  /** A mark that cannot be written must not affect the audio. */
  private addSystemMark(kind: MarkKind, offsetMs: number): Promise<void> {
    return this.addMark(kind, offsetMs).catch(() => {});
  }

  private addMark(kind: MarkKind, offsetMs: number): Promise<void> {
    const { device, stores } = this.services;
    return stores.marks.insertMark({
      id: device.cryptography.generateUuid(),
      conversationId: this.conversationId,
      kind,
      offsetMs: Math.round(offsetMs),
    });
  }
}
