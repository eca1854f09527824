import { parseISO } from 'date-fns/parseISO';

import type { Clock } from '../ports/clock';
import type { LocalNotification } from '../ports/notifications';
import type { UpcomingTask } from '../tasks/task-store';
import type { CalendarDate } from '../time/calendar-date';
import { addCalendarDays, getLocalInstantMs, getToday } from '../time/local-time';
import type { TimeZone } from '../time/time-zone';

const REMINDER_HOUR = 9;
const REMINDER_BODY = 'Due today';
const REMINDER_ID_PREFIX = 'task';

/** Returns null for the notifications of other features. */
export function parseReminderId(id: string): { taskId: string; deadline: CalendarDate } | null {
  const [prefix, taskId, deadline] = id.split(':');
  return prefix === REMINDER_ID_PREFIX && taskId && deadline ? { taskId, deadline } : null;
}

export function createTaskReminder(task: UpcomingTask, timeZone: TimeZone): LocalNotification {
  const date = parseISO(task.deadline);
  return {
    id: [REMINDER_ID_PREFIX, task.id, task.deadline].join(':'),
    title: task.title,
    body: REMINDER_BODY,
    route: `/tasks/${task.id}`,
    deliveryTimeMs: getLocalInstantMs(task.deadline, REMINDER_HOUR, timeZone),
    floatingTime: {
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: REMINDER_HOUR,
      minute: 0,
    },
  };
}

/** Returns the earliest deadline whose reminder time is in the future. */
export function getFirstReminderDate(clock: Clock): CalendarDate {
  const today = getToday(clock);
  const reminderTimeMs = getLocalInstantMs(today, REMINDER_HOUR, clock.getTimeZone());
  return clock.getCurrentTime().getTime() < reminderTimeMs ? today : addCalendarDays(today, 1);
}
