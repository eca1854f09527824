import { describe, expect, test } from 'vitest';

import { addTask } from '../../../../test/support/task-fixtures';
import { createScopedTestDevice, startTestServices } from '../../../../test/support/test-services';
import { isTaskOverdue } from '../tasks/task';
import { addCalendarDays, getToday } from '../time/local-time';

async function addTaskDueTomorrow(timeZoneName: string, createdAt: string) {
  const device = createScopedTestDevice();
  const { clock, notifications } = device;
  clock.timeZoneName = timeZoneName;
  clock.setCurrentTime(new Date(createdAt));
  notifications.permission = 'granted';
  const services = await startTestServices({ device });
  const { id } = await addTask(services, { deadline: addCalendarDays(getToday(clock), 1) });

  async function listDeliveryTimes() {
    await services.reminders.waitUntilIdle();
    return [...notifications.pending.values()].map(
      ({ deliveryTimeMs }) => new Date(deliveryTimeMs),
    );
  }

  return { device, task: (await services.stores.tasks.getTask(id))!, listDeliveryTimes };
}

describe.each([
  ['Asia/Bangkok', '2030-06-01T23:30+07:00', '2030-06-02', '+07:00'],
  ['America/Los_Angeles', '2030-06-01T23:30-07:00', '2030-06-02', '-07:00'],
  ['Pacific/Kiritimati', '2030-06-01T23:30+14:00', '2030-06-02', '+14:00'],
  ['America/Los_Angeles', '2030-03-09T23:30-08:00', '2030-03-10', '-07:00'],
  ['America/Los_Angeles', '2030-11-02T23:30-07:00', '2030-11-03', '-08:00'],
  // Santiago's clocks skip midnight.
  ['America/Santiago', '2024-09-07T23:30-04:00', '2024-09-08', '-03:00'],
])('a task due tomorrow, made in %s at %s', (timeZoneName, createdAt, deadline, deadlineOffset) => {
  test('has the next local date as its deadline', async () => {
    const { task } = await addTaskDueTomorrow(timeZoneName, createdAt);

    expect(task.deadline).toBe(deadline);
  });

  test('has its reminder at 09:00 local time', async () => {
    const { listDeliveryTimes } = await addTaskDueTomorrow(timeZoneName, createdAt);

    expect(await listDeliveryTimes()).toEqual([new Date(`${deadline}T09:00${deadlineOffset}`)]);
  });

  test('becomes overdue at the local midnight after its deadline', async () => {
    const { device, task } = await addTaskDueTomorrow(timeZoneName, createdAt);
    device.clock.setCurrentTime(new Date(`${deadline}T23:59:59.999${deadlineOffset}`));
    expect(isTaskOverdue(task, getToday(device.clock))).toBe(false);

    device.clock.advanceTime(1);

    expect(isTaskOverdue(task, getToday(device.clock))).toBe(true);
  });
});

async function moveToLondon() {
  const context = await addTaskDueTomorrow('Asia/Bangkok', '2030-06-01T12:00+07:00');
  await context.listDeliveryTimes();
  context.device.clock.timeZoneName = 'Europe/London';
  return context;
}

describe('after a move from Bangkok to London', () => {
  const expectedTime = new Date('2030-06-02T09:00+01:00');

  test('the reminder moves when the app enters the foreground', async () => {
    const { device, listDeliveryTimes } = await moveToLondon();

    device.lifecycle.enterForeground();

    expect(await listDeliveryTimes()).toEqual([expectedTime]);
  });

  test('the reminder moves within a minute while the app is open', async () => {
    const { device, listDeliveryTimes } = await moveToLondon();

    device.clock.advanceTime(60_000);

    expect(await listDeliveryTimes()).toEqual([expectedTime]);
  });
});
