import { OPEN_TASK_STATUSES } from '@saidso/core/tasks/task';
import { getOwnerKey } from '@saidso/core/tasks/task-owner';
import type { TaskFilter, TaskListItem, TaskStore } from '@saidso/core/tasks/task-store';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  max,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Database, Reader } from '../database';
import { attachments } from '../schema/attachments';
import { conversations } from '../schema/conversations';
import { insights } from '../schema/insights';
import { segments } from '../schema/segments';
import { tasks } from '../schema/tasks';
import { replaceAttachments } from './attachment-store';

const { ownerKey: _ownerKey, ...TASK_COLUMNS } = getTableColumns(tasks);

/** SQLite treats a negative LIMIT as unbounded. */
const NO_LIMIT = -1;

const IS_OPEN = inArray(tasks.status, OPEN_TASK_STATUSES);

const LIST_ORDER = [desc(IS_OPEN), sql`${tasks.deadline} NULLS LAST`, tasks.createdAt, tasks.id];

function buildFilterCondition({ status, priority, owner }: TaskFilter): SQL | undefined {
  return and(
    status ? eq(tasks.status, status) : undefined,
    priority ? eq(tasks.priority, priority) : undefined,
    owner ? eq(tasks.ownerKey, getOwnerKey(owner)) : undefined,
  );
}

/** Evaluates to NULL if the source row was deleted while the editor was open. */
function selectExistingId(
  table: typeof conversations | typeof insights | typeof segments,
  id: string | null,
): SQL {
  return sql`(SELECT id FROM ${table} WHERE id = ${id})`;
}

async function selectListItems(
  reader: Reader,
  condition: SQL | undefined,
  limit: number,
): Promise<TaskListItem[]> {
  // Selecting the page's ids first restricts the joins to the rows that are returned.
  const pageIds = reader
    .select({ id: tasks.id })
    .from(tasks)
    .where(condition)
    .orderBy(...LIST_ORDER)
    .limit(limit);
  return reader
    .select({
      ...TASK_COLUMNS,
      conversationTitle: conversations.title,
      segmentStartMs: segments.startMs,
      attachmentCount: reader.$count(attachments, eq(attachments.ownerId, tasks.id)),
    })
    .from(tasks)
    .leftJoin(conversations, eq(conversations.id, tasks.conversationId))
    .leftJoin(segments, eq(segments.id, tasks.segmentId))
    .where(inArray(tasks.id, pageIds))
    .orderBy(...LIST_ORDER);
}

export function createTaskStore(database: Database): TaskStore {
  const { reader } = database;
  return {
    listTasks: (filter, limit) => selectListItems(reader, buildFilterCondition(filter), limit),

    listConversationTasks: (conversationId) =>
      selectListItems(reader, eq(tasks.conversationId, conversationId), NO_LIMIT),

    async listUpcomingTasks(firstDate, limit) {
      return reader
        .select({ id: tasks.id, title: tasks.title, deadline: sql<string>`${tasks.deadline}` })
        .from(tasks)
        .where(and(IS_OPEN, gte(tasks.deadline, firstDate)))
        .orderBy(...LIST_ORDER)
        .limit(limit);
    },

    async listOwners() {
      // With max(), SQLite takes the ungrouped `owner` from the row that has the maximum.
      const rows = await reader
        .select({ owner: sql<string>`${tasks.owner}`, lastCreatedAt: max(tasks.createdAt) })
        .from(tasks)
        .where(isNotNull(tasks.ownerKey))
        .groupBy(tasks.ownerKey)
        .orderBy(({ lastCreatedAt }) => desc(lastCreatedAt));
      return rows.map((row) => row.owner);
    },

    async getTask(id) {
      const [task] = await reader.select(TASK_COLUMNS).from(tasks).where(eq(tasks.id, id));
      return task ?? null;
    },

    async findTaskIdByInsight(insightId) {
      const [task] = await reader
        .select({ id: tasks.id })
        .from(tasks)
        .where(eq(tasks.insightId, insightId));
      return task?.id ?? null;
    },

    saveTask({ conversationId, insightId, segmentId, ...task }, newAttachments) {
      const row = { ...task, ownerKey: task.owner === null ? null : getOwnerKey(task.owner) };
      const sourceLinks = {
        conversationId: selectExistingId(conversations, conversationId),
        insightId: selectExistingId(insights, insightId),
        segmentId: selectExistingId(segments, segmentId),
      };
      return database.runTransaction(['tasks', 'attachments'], async (transaction) => {
        await transaction
          .insert(tasks)
          .values({ ...row, ...sourceLinks })
          .onConflictDoUpdate({ target: tasks.id, set: row });
        const owner = { ownerType: 'task', ownerId: task.id } as const;
        return replaceAttachments(transaction, owner, newAttachments);
      });
    },

    async updateTaskProgress(id, progress) {
      await database.runTransaction(['tasks'], (transaction) =>
        transaction.update(tasks).set(progress).where(eq(tasks.id, id)),
      );
    },

    deleteTask(id) {
      return database.runDeletion(['tasks', 'attachments'], async (transaction) => {
        await transaction.delete(tasks).where(eq(tasks.id, id));
        return replaceAttachments(transaction, { ownerType: 'task', ownerId: id }, []);
      });
    },
  };
}
