import type { Clock } from '@saidso/core/ports/clock';
import { createTimeZone } from '@saidso/core/time/time-zone';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  getTimeZone: () => createTimeZone(),
  scheduleCallback(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
