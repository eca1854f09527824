export interface Clock {
  getCurrentTime(): Date;
  /** Returns a function that cancels the callback. */
  scheduleCallback(delayMs: number, callback: () => void): () => void;
}
