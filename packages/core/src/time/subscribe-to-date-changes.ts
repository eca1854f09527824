import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '../ports/clock';
import type { Device } from '../ports/device';
import type { Unsubscribe } from '../ports/unsubscribe';
import { getToday } from './local-time';

function getDateAndOffset(clock: Clock): string {
  const offsetMs = clock.getTimeZone().getUtcOffsetMs(clock.getCurrentTime().getTime());
  return `${getToday(clock)} ${offsetMs}`;
}

/**
 * Calls `listener` when the local date or the UTC offset changes. It checks at the start of each
 * minute, because a single timer set for midnight would be wrong after a time-zone change.
 */
export function subscribeToDateChanges(
  { clock, lifecycle }: Pick<Device, 'clock' | 'lifecycle'>,
  listener: () => void,
): Unsubscribe {
  let previousValue = getDateAndOffset(clock);
  let cancelTimer = scheduleNextCheck();

  function scheduleNextCheck(): () => void {
    const elapsedMs = clock.getCurrentTime().getTime() % millisecondsInMinute;
    return clock.scheduleCallback(millisecondsInMinute - elapsedMs, checkForChange);
  }

  function checkForChange(): void {
    cancelTimer();
    cancelTimer = scheduleNextCheck();
    const currentValue = getDateAndOffset(clock);
    if (currentValue === previousValue) return;
    previousValue = currentValue;
    listener();
  }

  const unsubscribeFromForeground = lifecycle.subscribeToForeground(checkForChange);
  return () => {
    cancelTimer();
    unsubscribeFromForeground();
  };
}
