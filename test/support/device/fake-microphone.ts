import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type {
  FileRecorderOptions,
  FileRecorderStatus,
  Microphone,
} from '@saidso/core/ports/microphone';

import { createWavSignal } from './capture-signals';

/** Writes real files, in the format of `signal`, whenever a test calls `captureAudio`. */
export class FakeMicrophone implements Microphone {
  readonly directory = 'recordings';
  signal = createWavSignal();
  isPermissionGranted = true;
  isBackgroundPermissionGranted = true;
  isAvailable = true;
  decibels = -20;
  settingsOpenCount = 0;
  /** The total over all recorders, which is also the offset in `signal`. */
  capturedMs = 0;

  private readonly rootDirectory: string;
  private recorder:
    | (FileRecorderOptions & { path: string; status: FileRecorderStatus })
    | undefined;

  constructor(rootDirectory: string) {
    this.rootDirectory = rootDirectory;
  }

  get format() {
    return this.signal.format;
  }

  get isRecording() {
    return this.recorder?.status.state === 'recording';
  }

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async requestBackgroundPermission() {
    return this.isBackgroundPermissionGranted;
  }

  async openPermissionSettings() {
    this.settingsOpenCount += 1;
  }

  async startRecorder(options: FileRecorderOptions) {
    if (!this.isAvailable || this.recorder) throw new Error('The microphone is in use');
    const path = `${this.directory}/${randomUUID()}.${this.format}`;
    const status: FileRecorderStatus = { state: 'recording', durationMs: 0, decibels: 0 };
    mkdirSync(join(this.rootDirectory, this.directory), { recursive: true });
    appendFileSync(join(this.rootDirectory, path), this.signal.header);
    this.recorder = { ...options, path, status };
    return {
      path,
      getStatus: () => ({ ...status, decibels: this.decibels }),
      stop: async () => void (this.recorder = undefined),
    };
  }

  /** Does nothing unless a recorder is running. */
  captureAudio(durationMs: number) {
    if (!this.recorder || !this.isRecording) return;
    const bytes = this.signal.readBytes(this.capturedMs, this.capturedMs + durationMs);
    appendFileSync(join(this.rootDirectory, this.recorder.path), bytes);
    this.capturedMs += durationMs;
    this.recorder.status.durationMs += durationMs;
  }

  /** Interrupts the recorder without an event, as iOS does. */
  startCall() {
    this.isAvailable = false;
    if (this.recorder) this.recorder.status.state = 'interrupted';
  }

  endCall() {
    this.isAvailable = true;
  }

  pressNotificationStop() {
    this.recorder!.status.state = 'stopped';
    this.recorder!.onStateChange();
  }
}
