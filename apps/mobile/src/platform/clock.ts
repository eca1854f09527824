import type { Clock } from '@saidso/core/ports/clock';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  scheduleCallback(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
