import type { TranscribeResponse, TranscriptSegment } from '@saidso/contracts/transcribe';
import { createStore } from 'zustand/vanilla';

import { AppError, assertNotAborted } from '../errors/app-error';
import type { ProcessingServices } from '../services';
import type { CapturedAudio, CapturedChunk } from './capture/captured-audio';
import { startPolling, type StopPolling } from './start-polling';

/** From the start of one request to the start of the next. */
const LIVE_INTERVAL_MS = 500;
export const LIVE_RETRY_DELAY_MS = 2_000;
const MAX_LIVE_CHUNK_MS = 30_000;
const MIN_NEW_AUDIO_MS = 100;

export interface LiveTranscript {
  /** Final text, which covers the audio before `finalizedMs`. */
  segments: TranscriptSegment[];
  /** Provisional text of the audio after `finalizedMs`. */
  partial: string;
  finalizedMs: number;
  isCatchingUp: boolean;
  /** Why the last request failed. */
  errorCode: string | null;
}

/**
 * Produces text for display while audio is captured, and stores nothing. Each request resends the
 * audio after `finalizedMs`, so the relay chooses every boundary and can place it between words.
 */
export class LiveTranscriber {
  readonly state = createStore<LiveTranscript>(() => ({
    segments: [],
    partial: '',
    finalizedMs: 0,
    isCatchingUp: false,
    errorCode: null,
  }));

  private readonly services: ProcessingServices;
  private readonly audio: CapturedAudio;
  private stopPolling: StopPolling | undefined;
  private speakerState: string | undefined;
  private detectedLanguage: string | undefined;
  private sentMs = 0;

  constructor(services: ProcessingServices, audio: CapturedAudio) {
    this.services = services;
    this.audio = audio;
  }

  /** Continues from `finalizedMs`, so no audio is skipped after `stopUpdates`. */
  startUpdates(): void {
    const { clock } = this.services.device;
    this.stopPolling ??= startPolling(clock, {
      runStep: async (signal) => {
        const dueTimeMs = clock.getCurrentTime().getTime() + LIVE_INTERVAL_MS;
        await this.transcribeTail(signal);
        if (this.state.getState().isCatchingUp) return 0;
        const remainingMs = dueTimeMs - clock.getCurrentTime().getTime();
        return Math.min(Math.max(remainingMs, 0), LIVE_INTERVAL_MS);
      },
      handleError: (error) => {
        this.state.setState({ errorCode: error.code, isCatchingUp: false });
        return error.retryAfterMs ?? LIVE_RETRY_DELAY_MS;
      },
    });
  }

  stopUpdates(): void {
    void this.stopPolling?.();
    this.stopPolling = undefined;
  }

  /** Keeps a multilingual model from detecting the language again in every short chunk. */
  setDetectedLanguage(language: string): void {
    this.detectedLanguage = language;
  }

  /** Skips ahead to a transcript that covers more of the audio than the live one does. */
  adoptTranscript(segments: TranscriptSegment[], transcribedMs: number): void {
    if (transcribedMs <= this.state.getState().finalizedMs) return;
    this.sentMs = transcribedMs;
    this.state.setState({ segments, partial: '', finalizedMs: transcribedMs });
  }

  private async transcribeTail(signal: AbortSignal): Promise<void> {
    const { agent, device, stores } = this.services;
    if (!(await device.network.isOnline())) throw new AppError('offline', 'No network connection');
    const { durationMs } = await this.audio.scanParts();
    const { finalizedMs } = this.state.getState();
    this.state.setState({ isCatchingUp: durationMs - finalizedMs > MAX_LIVE_CHUNK_MS });
    const endMs = Math.min(durationMs, finalizedMs + MAX_LIVE_CHUNK_MS);
    if (endMs - this.sentMs < MIN_NEW_AUDIO_MS) {
      this.state.setState({ errorCode: null, isCatchingUp: false });
      return;
    }

    const { speechLanguage, vocabulary } = await stores.settings.getSettings();
    const chunk = await this.audio.readChunk(finalizedMs, endMs);
    const response = await agent.transcribeAudio(
      {
        audio: chunk,
        live: true,
        skipMs: finalizedMs - chunk.startMs,
        language: speechLanguage ?? this.detectedLanguage,
        vocabulary,
        speakerState: this.speakerState,
      },
      { signal },
    );
    assertNotAborted(signal);
    const hasSkippedAhead = this.state.getState().finalizedMs !== finalizedMs;
    if (!hasSkippedAhead) this.applyResponse(chunk, response);
  }

  private applyResponse(
    { startMs, durationMs }: CapturedChunk,
    response: TranscribeResponse,
  ): void {
    const newSegments = response.segments.map((segment) => ({
      ...segment,
      startMs: startMs + segment.startMs,
      endMs: startMs + segment.endMs,
    }));
    this.sentMs = startMs + durationMs;
    this.speakerState = response.speakerState ?? this.speakerState;
    this.state.setState(({ segments, finalizedMs }) => ({
      segments: newSegments.length > 0 ? [...segments, ...newSegments] : segments,
      partial: response.partial ?? '',
      finalizedMs: Math.max(finalizedMs, startMs + (response.finalizedMs ?? durationMs)),
      errorCode: null,
    }));
  }
}
