import { describe, expect, test } from 'vitest';

import { getCompletedAt, isTaskOverdue } from './task';

test.each([
  ['todo', '2030-03-05', true],
  ['in_progress', '2030-03-05', true],
  ['done', '2030-03-05', false],
  ['cancelled', '2030-03-05', false],
  ['todo', '2030-03-06', false],
  ['todo', null, false],
] as const)('on 2030-03-06, a %s task due %s is overdue: %s', (status, deadline, expected) => {
  expect(isTaskOverdue({ status, deadline }, '2030-03-06')).toBe(expected);
});

describe('getCompletedAt', () => {
  const earlier = new Date('2030-03-01T08:00Z');
  const now = new Date('2030-03-06T10:00Z');

  test('is the current time when a task becomes done', () => {
    expect(getCompletedAt('done', null, now)).toBe(now);
  });

  test('is unchanged for a task that stays done', () => {
    expect(getCompletedAt('done', earlier, now)).toBe(earlier);
  });

  test.each(['todo', 'in_progress', 'cancelled'] as const)(
    'is cleared by a move to %s',
    (status) => {
      expect(getCompletedAt(status, earlier, now)).toBeNull();
    },
  );
});
