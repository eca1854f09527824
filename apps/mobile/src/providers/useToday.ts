import type { CalendarDate } from '@saidso/core/time/calendar-date';
import { getToday } from '@saidso/core/time/local-time';
import { subscribeToDateChanges } from '@saidso/core/time/subscribe-to-date-changes';
import { useEffect, useState } from 'react';

import { useServices } from './services-context';

/** Returns the local date, and renders again when it changes. */
export function useToday(): CalendarDate {
  const { device } = useServices();
  const [today, setToday] = useState(() => getToday(device.clock));
  useEffect(() => subscribeToDateChanges(device, () => setToday(getToday(device.clock))), [device]);
  return today;
}
