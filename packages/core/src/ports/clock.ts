import type { TimeZone } from '../time/time-zone';

export interface Clock {
  getCurrentTime(): Date;
  /** Returns the device's zone at the time of the call. */
  getTimeZone(): TimeZone;
  /** Returns a function that cancels the callback. */
  scheduleCallback(delayMs: number, callback: () => void): () => void;
}
