import type { CalendarDate } from '../time/calendar-date';

export const TASK_PRIORITIES = ['low', 'medium', 'high', 'urgent'] as const;
export const TASK_STATUSES = ['todo', 'in_progress', 'done', 'cancelled'] as const;

export type TaskPriority = (typeof TASK_PRIORITIES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];

export interface Task {
  id: string;
  conversationId: string | null;
  insightId: string | null;
  segmentId: string | null;
  title: string;
  owner: string | null;
  deadline: CalendarDate | null;
  priority: TaskPriority;
  status: TaskStatus;
  createdAt: Date;
  completedAt: Date | null;
}

/** The statuses in which a task can be overdue and has a reminder. */
export const OPEN_TASK_STATUSES: readonly TaskStatus[] = ['todo', 'in_progress'];

export type TaskProgress = Pick<Task, 'status' | 'completedAt'>;

export function isTaskOpen({ status }: Pick<Task, 'status'>): boolean {
  return OPEN_TASK_STATUSES.includes(status);
}

export function isTaskOverdue(
  task: Pick<Task, 'deadline' | 'status'>,
  today: CalendarDate,
): boolean {
  return isTaskOpen(task) && task.deadline !== null && task.deadline < today;
}

/** A task that was already done keeps its `previousCompletedAt`. */
export function getCompletedAt(
  status: TaskStatus,
  previousCompletedAt: Date | null,
  now: Date,
): Date | null {
  return status === 'done' ? (previousCompletedAt ?? now) : null;
}
