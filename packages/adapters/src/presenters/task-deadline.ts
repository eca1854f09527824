import { isTaskOverdue, type Task } from '@saidso/core/tasks/task';
import type { CalendarDate } from '@saidso/core/time/calendar-date';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from './format-time';

/** Selects a message, and holds the values that it interpolates. */
interface DeadlineLabel {
  kind: 'overdue' | 'today' | 'tomorrow' | 'date';
  count?: number;
  date?: string;
}

export function getDeadlineLabel(task: Task, today: CalendarDate): DeadlineLabel | null {
  if (task.deadline === null) return null;
  const deadline = parseISO(task.deadline);
  const remainingDayCount = differenceInCalendarDays(deadline, parseISO(today));
  if (isTaskOverdue(task, today)) return { kind: 'overdue', count: -remainingDayCount };
  if (remainingDayCount === 0) return { kind: 'today' };
  if (remainingDayCount === 1) return { kind: 'tomorrow' };
  return { kind: 'date', date: formatDate(deadline, parseISO(today)) };
}
