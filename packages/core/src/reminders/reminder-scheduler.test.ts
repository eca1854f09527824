import { describe, expect, test, vi } from 'vitest';

import { addTask, editTask } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import type { NotificationPermission } from '../ports/notifications';
import { changeTaskStatus } from '../tasks/change-task-status';
import { deleteTask } from '../tasks/delete-task';
import { addCalendarDays } from '../time/local-time';

/** The fake clock starts at 10:00 on this date. */
const TODAY = '2030-03-06';
const TOMORROW = '2030-03-07';

const MEETING_NOTIFICATION = {
  id: 'meeting:1',
  title: 'Meeting',
  body: '',
  route: '/',
  deliveryTimeMs: 0,
};

async function startServices(permission: NotificationPermission = 'granted') {
  const services = await startTestServices();
  const { notifications } = services.device;
  notifications.permission = permission;

  async function listPending() {
    await services.reminders.waitUntilIdle();
    return [...notifications.pending.values()];
  }

  return { services, notifications, listPending };
}

async function startWithReminder() {
  const context = await startServices();
  const task = await addTask(context.services, { deadline: TOMORROW });
  expect(await context.listPending()).toHaveLength(1);
  return { ...context, task };
}

test('schedules a reminder that opens the task at 09:00 on its deadline', async () => {
  const { task, listPending } = await startWithReminder();

  expect(await listPending()).toMatchObject([
    {
      title: task.title,
      route: `/tasks/${task.id}`,
      floatingTime: { year: 2030, month: 3, day: 7, hour: 9, minute: 0 },
    },
  ]);
});

test('moves the reminder when the deadline is edited', async () => {
  const { services, task, listPending } = await startWithReminder();

  await editTask(services, task.id, { deadline: '2030-03-20' });

  expect(await listPending()).toMatchObject([{ deliveryTimeMs: Date.parse('2030-03-20T09:00') }]);
});

test('updates the reminder when the title is edited', async () => {
  const { services, task, listPending } = await startWithReminder();

  await editTask(services, task.id, { title: 'Renamed' });

  expect(await listPending()).toMatchObject([{ title: 'Renamed' }]);
});

test.each([null, TODAY])('cancels the reminder when the deadline becomes %s', async (deadline) => {
  const { services, task, listPending } = await startWithReminder();

  await editTask(services, task.id, { deadline });

  expect(await listPending()).toEqual([]);
});

test.each(['done', 'cancelled'] as const)('cancels the reminder of a %s task', async (status) => {
  const { services, task, listPending } = await startWithReminder();

  await changeTaskStatus(services, task, status);

  expect(await listPending()).toEqual([]);
});

test('cancels the reminder of a deleted task', async () => {
  const { services, task, listPending } = await startWithReminder();

  await deleteTask(services, task.id);

  expect(await listPending()).toEqual([]);
});

test.each([
  ['in_progress', 1],
  ['done', 0],
] as const)('after a move to %s, %i delivered reminders remain', async (status, expectedCount) => {
  const { services, notifications, task } = await startWithReminder();
  services.device.clock.setCurrentTime(new Date(`${TOMORROW}T09:05`));
  notifications.deliverPendingNotifications();

  await changeTaskStatus(services, task, status);
  await services.reminders.waitUntilIdle();

  expect(notifications.deliveredIds.size).toBe(expectedCount);
});

test('keeps a reminder that the system is late to deliver', async () => {
  const { services, listPending } = await startWithReminder();
  services.device.clock.setCurrentTime(new Date(`${TOMORROW}T09:05`));

  services.device.lifecycle.enterForeground();

  expect(await listPending()).toHaveLength(1);
});

test('does not reschedule an unchanged reminder', async () => {
  const { services, notifications } = await startWithReminder();
  const scheduleSpy = vi.spyOn(notifications, 'scheduleNotification');

  await services.reminders.updateReminders();

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test("leaves another feature's notification pending", async () => {
  const { services, notifications, listPending } = await startServices();
  await notifications.scheduleNotification(MEETING_NOTIFICATION);

  await services.reminders.updateReminders();

  expect(await listPending()).toEqual([MEETING_NOTIFICATION]);
});

test('reports a scheduling failure in its state', async () => {
  const { services, notifications } = await startServices();
  vi.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('Scheduling failed'));

  await addTask(services, { deadline: TOMORROW });
  await services.reminders.waitUntilIdle();

  expect(services.reminders.state.getState().status).toBe('failed');
});

async function startWithManyTasks() {
  const context = await startServices();
  for (let day = 70; day >= 1; day -= 1) {
    await addTask(context.services, {
      title: String(day),
      deadline: addCalendarDays(TODAY, day),
    });
  }
  const listPendingDays = async () =>
    (await context.listPending())
      .map(({ title }) => Number(title))
      .sort((first, second) => first - second);
  return { ...context, listPendingDays };
}

describe('with one task due on each of the next 70 days', () => {
  test('schedules the 60 that are due soonest', async () => {
    const { listPendingDays } = await startWithManyTasks();

    expect(await listPendingDays()).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
  });

  test('schedules later tasks as earlier deadlines pass', async () => {
    const { services, listPendingDays } = await startWithManyTasks();
    services.device.clock.setCurrentTime(new Date(`${addCalendarDays(TODAY, 11)}T08:00`));

    services.device.lifecycle.enterForeground();

    expect(await listPendingDays()).toEqual(Array.from({ length: 60 }, (_, index) => index + 11));
  });

  test("counts other features' notifications toward the limit", async () => {
    const { services, notifications, listPending } = await startWithManyTasks();
    await notifications.scheduleNotification(MEETING_NOTIFICATION);

    await services.reminders.updateReminders();

    expect(await listPending()).toHaveLength(60);
  });
});

describe('permission', () => {
  test('nothing is scheduled without it', async () => {
    const { services, listPending } = await startServices('denied');

    await addTask(services, { deadline: TOMORROW });

    expect(await listPending()).toEqual([]);
  });

  test('granting it schedules the reminders of existing tasks', async () => {
    const { services, listPending } = await startServices('undetermined');
    await addTask(services, { deadline: TOMORROW });

    await services.reminders.requestPermission();

    expect(await listPending()).toHaveLength(1);
  });

  test.each(['granted', 'denied'] as const)(
    'is not requested once it is %s',
    async (permission) => {
      const { services, notifications } = await startServices(permission);

      await services.reminders.requestPermission();

      expect(notifications.promptCount).toBe(0);
    },
  );
});
