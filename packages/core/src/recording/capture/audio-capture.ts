import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../errors/app-error';
import type { Device } from '../../ports/device';
import {
  type FileRecorder,
  type FileRecorderStatus,
  SILENCE_DECIBELS,
} from '../../ports/microphone';
import { CapturedAudio } from './captured-audio';

export const STATUS_INTERVAL_MS = 100;
export const RESTART_INTERVAL_MS = 2_000;
export const SILENT_INPUT_TIMEOUT_MS = 5_000;

/** If the clock outruns the recorder by this much between two polls, the system paused it. */
const MAX_CLOCK_DRIFT_MS = 2_000;

/** The decibels below full scale that map to a level of 0. */
const LEVEL_RANGE_DECIBELS = 60;

export type CapturePhase = 'recording' | 'paused' | 'interrupted' | 'stopped';

interface CaptureState {
  phase: CapturePhase;
  /** Excludes pauses and interruptions. */
  elapsedMs: number;
  /** From 0 to 1. */
  level: number;
  /** Android does not interrupt a recorder during a call; it supplies zeros. */
  isInputSilent: boolean;
}

interface CaptureOptions {
  allowsBackground: boolean;
  /** A part whose path is not persisted here is deleted at the next launch. */
  onPartStart?: (path: string) => Promise<void>;
  onInterruption?: (offsetMs: number) => void;
  /** The user stopped the capture from a system notification. */
  onExternalStop?: () => void;
}

/**
 * Captures the microphone to plaintext part files, across pauses and interruptions. It knows no
 * conversation: the caller reads `audio`, and calls `audio.deleteParts` when it has finished.
 */
export class AudioCapture {
  readonly audio: CapturedAudio;
  readonly state = createStore<CaptureState>(() => ({
    phase: 'paused',
    elapsedMs: 0,
    level: 0,
    isInputSilent: false,
  }));

  private readonly device: Device;
  private readonly options: CaptureOptions;
  private readonly mutex = new Mutex();
  private recorder: FileRecorder | undefined;
  private cancelTimer: (() => void) | undefined;
  private partStartMs = 0;
  private lastSignalMs = 0;
  private lastPollTimeMs = 0;

  constructor(device: Device, options: CaptureOptions) {
    this.device = device;
    this.options = options;
    this.audio = new CapturedAudio(device);
  }

  /** Starts or resumes. Rejects with `microphone_unavailable`. */
  startCapture(): Promise<void> {
    return this.runTransition(['paused', 'interrupted'], () => this.startPart());
  }

  pauseCapture(): Promise<void> {
    return this.runTransition(['recording', 'interrupted'], () => this.closePart('paused'));
  }

  stopCapture(): Promise<void> {
    return this.mutex.runExclusive(() => this.closePart('stopped'));
  }

  /** Runs transitions one at a time, and skips one that an earlier transition made obsolete. */
  private runTransition(
    fromPhases: CapturePhase[],
    transition: () => Promise<void>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (fromPhases.includes(this.state.getState().phase)) await transition();
    });
  }

  private async startPart(): Promise<void> {
    const { durationMs } = await this.audio.scanParts();
    const recorder = await this.device.microphone
      .startRecorder({
        allowsBackground: this.options.allowsBackground,
        onStateChange: () => this.pollRecorder(),
      })
      .catch((cause: unknown) => {
        throw new AppError('microphone_unavailable', `startRecorder failed: ${String(cause)}`, {
          cause,
        });
      });
    try {
      await this.options.onPartStart?.(recorder.path);
    } catch (error) {
      await recorder.stop();
      await this.device.fileSystem.deleteFile(recorder.path);
      throw error;
    }
    this.audio.addPart(recorder.path);
    this.recorder = recorder;
    this.partStartMs = durationMs;
    this.lastSignalMs = durationMs;
    this.lastPollTimeMs = this.device.clock.getCurrentTime().getTime();
    this.state.setState({ phase: 'recording', elapsedMs: durationMs });
    this.pollRecorder();
  }

  /** A merely paused iOS recorder would restart by itself when a call ends. */
  private async closePart(phase: CapturePhase): Promise<void> {
    const { recorder } = this;
    this.recorder = undefined;
    this.cancelTimer?.();
    await recorder?.stop();
    this.state.setState({ phase, level: 0, isInputSilent: false });
  }

  private pollRecorder(): void {
    const status = this.recorder?.getStatus();
    if (!status) return;
    if (status.state === 'recording') {
      this.publishStatus(status);
      this.setTimer(STATUS_INTERVAL_MS, () => this.pollRecorder());
    } else if (status.state === 'stopped') {
      void this.stopCapture().then(this.options.onExternalStop);
    } else {
      void this.runTransition(['recording'], async () => {
        await this.closePart('interrupted');
        const elapsedMs = Math.max(
          this.state.getState().elapsedMs,
          this.partStartMs + status.durationMs,
        );
        this.state.setState({ elapsedMs });
        this.options.onInterruption?.(elapsedMs);
        this.scheduleRestart();
      });
    }
  }

  private publishStatus({ durationMs, decibels }: FileRecorderStatus): void {
    const timeMs = this.device.clock.getCurrentTime().getTime();
    const previousElapsedMs = this.state.getState().elapsedMs;
    const elapsedMs = this.partStartMs + durationMs;
    const driftMs = timeMs - this.lastPollTimeMs - (elapsedMs - previousElapsedMs);
    if (driftMs > MAX_CLOCK_DRIFT_MS) this.options.onInterruption?.(previousElapsedMs);
    this.lastPollTimeMs = timeMs;
    if (decibels > SILENCE_DECIBELS) this.lastSignalMs = elapsedMs;
    this.state.setState({
      elapsedMs,
      level: Math.min(Math.max(1 + decibels / LEVEL_RANGE_DECIBELS, 0), 1),
      isInputSilent: elapsedMs - this.lastSignalMs >= SILENT_INPUT_TIMEOUT_MS,
    });
  }

  private scheduleRestart(): void {
    this.setTimer(RESTART_INTERVAL_MS, () => {
      void this.runTransition(['interrupted'], () =>
        this.startPart().catch(() => this.scheduleRestart()),
      );
    });
  }

  private setTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.device.clock.scheduleCallback(delayMs, callback);
  }
}
