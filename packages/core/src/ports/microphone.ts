export const CAPTURE_SAMPLE_RATE = 16_000;

/** The level of an input whose samples are all zero. */
export const SILENCE_DECIBELS = -160;

/** Mono 16-bit PCM, or mono AAC in ADTS frames. Unlike M4A, both are readable if never closed. */
export type CaptureFormat = 'wav' | 'aac';

export interface FileRecorderStatus {
  /** `stopped`: the user ended the recording outside the app, from a system notification. */
  state: 'recording' | 'interrupted' | 'stopped';
  durationMs: number;
  decibels: number;
}

/** Appends plaintext audio to one file as it is captured, whether or not JavaScript is running. */
export interface FileRecorder {
  /** A `FileSystem` path inside `Microphone.directory`. */
  path: string;
  getStatus(): FileRecorderStatus;
  /** Closes the file and releases the microphone. Never rejects. */
  stop(): Promise<void>;
}

export interface FileRecorderOptions {
  /** Requires that `requestBackgroundPermission` resolved with true. */
  allowsBackground: boolean;
  /** Called when `state` may have changed, even while timers are suspended. */
  onStateChange: () => void;
}

export interface Microphone {
  format: CaptureFormat;
  directory: string;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Resolves with whether a recorder can run while the screen is locked. */
  requestBackgroundPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Rejects, leaving no file, if the microphone is unavailable. */
  startRecorder(options: FileRecorderOptions): Promise<FileRecorder>;
}
