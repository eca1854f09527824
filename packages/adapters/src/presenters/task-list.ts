import { isTaskOpen, isTaskOverdue, type Task, type TaskStatus } from '@saidso/core/tasks/task';
import type { TaskListItem } from '@saidso/core/tasks/task-store';
import type { CalendarDate } from '@saidso/core/time/calendar-date';

type TaskSection = 'overdue' | 'today' | 'upcoming' | 'undated' | 'closed';

export type TaskListEntry =
  | { type: 'header'; key: TaskSection }
  | { type: 'task'; key: string; task: TaskListItem };

export const TONE_BY_TASK_STATUS = {
  todo: 'secondary',
  in_progress: 'primary',
  done: 'success',
  cancelled: 'secondary',
} as const satisfies Record<TaskStatus, string>;

/** The status that a swipe in each direction sets, by the task's current status. */
export const SWIPE_TARGETS_BY_STATUS: Record<TaskStatus, Record<'left' | 'right', TaskStatus>> = {
  todo: { right: 'done', left: 'in_progress' },
  in_progress: { right: 'done', left: 'todo' },
  done: { right: 'todo', left: 'in_progress' },
  cancelled: { right: 'todo', left: 'in_progress' },
};

function getTaskSection(task: Task, today: CalendarDate): TaskSection {
  if (!isTaskOpen(task)) return 'closed';
  if (isTaskOverdue(task, today)) return 'overdue';
  if (task.deadline === null) return 'undated';
  return task.deadline === today ? 'today' : 'upcoming';
}

/** Inserts a header before each section. `tasks` must be in the order of `listTasks`. */
export function buildTaskListEntries(tasks: TaskListItem[], today: CalendarDate): TaskListEntry[] {
  const entries: TaskListEntry[] = [];
  let previousSection: TaskSection | undefined;
  for (const task of tasks) {
    const section = getTaskSection(task, today);
    if (section !== previousSection) entries.push({ type: 'header', key: section });
    entries.push({ type: 'task', key: task.id, task });
    previousSection = section;
  }
  return entries;
}

/** Cancelled tasks count toward neither number. */
export function countTaskProgress(tasks: Task[]): { doneCount: number; totalCount: number } {
  return {
    doneCount: tasks.filter(({ status }) => status === 'done').length,
    totalCount: tasks.filter(({ status }) => status !== 'cancelled').length,
  };
}
