import type { Clock } from '@saidso/core/ports/clock';
import { createTimeZone } from '@saidso/core/time/time-zone';

export class FakeClock implements Clock {
  /** Defaults to the zone of the test process. */
  timeZoneName: string | undefined;
  private timeMs = new Date('2030-03-06T10:00:00').getTime();
  private readonly timers = new Set<{ dueMs: number; callback: () => void }>();

  getCurrentTime() {
    return new Date(this.timeMs);
  }

  getTimeZone() {
    return createTimeZone(this.timeZoneName);
  }

  scheduleCallback(delayMs: number, callback: () => void) {
    const timer = { dueMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Moves the clock without running timers, as when the app is suspended. */
  setCurrentTime(time: Date) {
    this.timeMs = time.getTime();
  }

  /** Moves the clock and runs the timers that were due by then. */
  advanceTime(durationMs: number) {
    this.timeMs += durationMs;
    const dueTimers = [...this.timers].filter((timer) => timer.dueMs <= this.timeMs);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }
}
