import type { TaskListItem } from '@saidso/core/tasks/task-store';
import { expect, test } from 'vitest';

import { getDeadlineLabel } from './task-deadline';
import { buildTaskListEntries, countTaskProgress } from './task-list';

const TODAY = '2030-03-06';

function createTask(overrides: Partial<TaskListItem>): TaskListItem {
  return {
    id: 'task',
    conversationId: null,
    insightId: null,
    segmentId: null,
    title: 'Send the deck',
    owner: null,
    deadline: null,
    priority: 'medium',
    status: 'todo',
    createdAt: new Date(0),
    completedAt: null,
    conversationTitle: null,
    segmentStartMs: null,
    attachmentCount: 0,
    ...overrides,
  };
}

test('inserts one header before each section', () => {
  const tasks = [
    createTask({ id: '1', deadline: '2030-03-01' }),
    createTask({ id: '2', deadline: '2030-03-05' }),
    createTask({ id: '3', deadline: TODAY }),
    createTask({ id: '4', deadline: '2030-03-07' }),
    createTask({ id: '5' }),
    createTask({ id: '6', deadline: '2030-03-01', status: 'done' }),
  ];

  const keys = buildTaskListEntries(tasks, TODAY).map(({ key }) => key);

  expect(keys.join(' ')).toBe('overdue 1 2 today 3 upcoming 4 undated 5 closed 6');
});

test('progress excludes cancelled tasks', () => {
  const tasks = (['todo', 'in_progress', 'done', 'cancelled'] as const).map((status) =>
    createTask({ status }),
  );

  expect(countTaskProgress(tasks)).toEqual({ doneCount: 1, totalCount: 3 });
});

test.each([
  ['todo', '2030-03-03', { kind: 'overdue', count: 3 }],
  ['done', '2030-03-03', { kind: 'date', date: 'Sun, Mar 3' }],
  ['todo', TODAY, { kind: 'today' }],
  ['todo', '2030-03-07', { kind: 'tomorrow' }],
  ['todo', '2031-01-02', { kind: 'date', date: 'Jan 2, 2031' }],
  ['todo', null, null],
] as const)('a %s task due %s has the deadline label %j', (status, deadline, expected) => {
  expect(getDeadlineLabel(createTask({ status, deadline }), TODAY)).toEqual(expected);
});
