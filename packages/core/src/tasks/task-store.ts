import type { Attachment } from '../attachments/attachment';
import type { CalendarDate } from '../time/calendar-date';
import type { Task, TaskPriority, TaskProgress, TaskStatus } from './task';

export const TASK_PAGE_SIZE = 100;

export interface TaskFilter {
  status?: TaskStatus;
  priority?: TaskPriority;
  /** Compared by `getOwnerKey`. */
  owner?: string;
}

export interface TaskListItem extends Task {
  conversationTitle: string | null;
  segmentStartMs: number | null;
  attachmentCount: number;
}

export interface UpcomingTask extends Pick<Task, 'id' | 'title'> {
  deadline: CalendarDate;
}

export interface TaskStore {
  /** Open tasks first, then closed ones; each group by deadline, with undated tasks last. */
  listTasks(filter: TaskFilter, limit: number): Promise<TaskListItem[]>;
  /** In the order of `listTasks`. */
  listConversationTasks(conversationId: string): Promise<TaskListItem[]>;
  /** Open tasks that are due on or after `firstDate`, by deadline. */
  listUpcomingTasks(firstDate: CalendarDate, limit: number): Promise<UpcomingTask[]>;
  /** One name for each owner key, most recently assigned first. */
  listOwners(): Promise<string[]>;
  getTask(id: string): Promise<Task | null>;
  findTaskIdByInsight(insightId: string): Promise<string | null>;
  /**
   * Inserts or updates the task and replaces its attachments. An update leaves the source links
   * unchanged. Returns the attachments that it removed.
   */
  saveTask(task: Task, attachments: Attachment[]): Promise<Attachment[]>;
  /** Does nothing if the task was deleted. */
  updateTaskProgress(id: string, progress: TaskProgress): Promise<void>;
  /** Returns the attachments that it removed. */
  deleteTask(id: string): Promise<Attachment[]>;
}
