export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

export function getTimeMs(clock: Clock): number {
  return clock.getCurrentTime().getTime();
}
