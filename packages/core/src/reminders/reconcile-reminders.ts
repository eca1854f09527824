import { type LocalNotification, MAX_PENDING_NOTIFICATIONS } from '../ports/notifications';
import type { ProcessingServices } from '../services';
import { isTaskOpen } from '../tasks/task';
import type { TaskStore } from '../tasks/task-store';
import type { CalendarDate } from '../time/calendar-date';
import { getToday } from '../time/local-time';
import { createTaskReminder, getFirstReminderDate, parseReminderId } from './task-reminder';

/** Left free, so that another feature can schedule a notification between reconciliations. */
const RESERVED_NOTIFICATION_COUNT = 4;

/** Returns false for the notifications of other features. */
async function isObsoleteReminder(tasks: TaskStore, notificationId: string): Promise<boolean> {
  const reminder = parseReminderId(notificationId);
  if (!reminder) return false;
  const task = await tasks.getTask(reminder.taskId);
  return !task || !isTaskOpen(task) || task.deadline !== reminder.deadline;
}

/**
 * Returns the pending reminders that may be replaced or cancelled. This excludes a valid reminder
 * that was due earlier today, because Android can deliver an alarm late.
 */
async function listReplaceableReminders(
  { device, stores }: ProcessingServices,
  pendingNotifications: LocalNotification[],
  firstDate: CalendarDate,
): Promise<LocalNotification[]> {
  const today = getToday(device.clock);
  const reminders: LocalNotification[] = [];
  for (const notification of pendingNotifications) {
    const reminder = parseReminderId(notification.id);
    if (!reminder) continue;
    const isLate = reminder.deadline === today && today < firstDate;
    if (!isLate || (await isObsoleteReminder(stores.tasks, notification.id))) {
      reminders.push(notification);
    }
  }
  return reminders;
}

function isSameReminder(first: LocalNotification, second: LocalNotification): boolean {
  return (
    first.id === second.id &&
    first.title === second.title &&
    first.deliveryTimeMs === second.deliveryTimeMs
  );
}

/** Makes the system's task reminders match the open tasks that are due soonest. */
export async function reconcileReminders(services: ProcessingServices): Promise<void> {
  const { clock, notifications } = services.device;
  const { tasks } = services.stores;
  const firstDate = getFirstReminderDate(clock);
  const timeZone = clock.getTimeZone();

  const pendingNotifications = await notifications.listPendingNotifications();
  const currentReminders = await listReplaceableReminders(
    services,
    pendingNotifications,
    firstDate,
  );
  const retainedCount = pendingNotifications.length - currentReminders.length;
  const capacity = MAX_PENDING_NOTIFICATIONS - RESERVED_NOTIFICATION_COUNT - retainedCount;
  const canSchedule = capacity > 0 && (await notifications.getPermission()) === 'granted';
  const upcomingTasks = canSchedule ? await tasks.listUpcomingTasks(firstDate, capacity) : [];
  const expectedReminders = upcomingTasks.map((task) => createTaskReminder(task, timeZone));

  const expectedIds = new Set(expectedReminders.map(({ id }) => id));
  for (const { id } of currentReminders) {
    if (!expectedIds.has(id)) await notifications.cancelNotification(id);
  }
  for (const expected of expectedReminders) {
    const isScheduled = currentReminders.some((current) => isSameReminder(current, expected));
    if (!isScheduled) await notifications.scheduleNotification(expected);
  }
  for (const id of await notifications.listDeliveredIds()) {
    if (await isObsoleteReminder(tasks, id)) await notifications.cancelNotification(id);
  }
}
