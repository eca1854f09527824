import { listOwnerCandidates } from '@saidso/core/tasks/owner-suggestions';
import { createTaskDraft, loadTaskDraft, type TaskDraft } from '@saidso/core/tasks/task-draft';
import {
  loadTaskSource,
  type TaskSource,
  type TaskSourceIds,
} from '@saidso/core/tasks/task-source';
import type { TaskFilter, TaskListItem } from '@saidso/core/tasks/task-store';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '../../providers/services-context';

export function useTaskListQuery(
  filter: TaskFilter,
  limit: number,
): UseQueryResult<TaskListItem[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['task-list', filter, limit],
    queryFn: () => stores.tasks.listTasks(filter, limit),
    placeholderData: keepPreviousData,
    meta: { topics: ['tasks', 'conversations'] },
  });
}

export function useConversationTasksQuery(conversationId: string): UseQueryResult<TaskListItem[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['conversation-tasks', conversationId],
    queryFn: () => stores.tasks.listConversationTasks(conversationId),
    meta: { topics: ['tasks', 'conversations'] },
  });
}

export function useOwnersQuery(): UseQueryResult<string[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['task-owners'],
    queryFn: async () => (await stores.tasks.listOwners()).sort(new Intl.Collator().compare),
    meta: { topics: ['tasks'] },
  });
}

export function useOwnerCandidatesQuery(conversationId: string | null): UseQueryResult<string[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['task-owner-candidates', conversationId],
    queryFn: () => listOwnerCandidates(services, conversationId),
    meta: { topics: ['tasks', 'segments'] },
  });
}

export function useTaskSourceQuery(sourceIds: TaskSourceIds): UseQueryResult<TaskSource> {
  const services = useServices();
  const { conversationId, insightId, segmentId } = sourceIds;
  return useQuery({
    queryKey: ['task-source', conversationId, insightId, segmentId],
    queryFn: () => loadTaskSource(services, sourceIds),
    meta: { topics: ['conversations', 'insights', 'segments'] },
  });
}

export function useTaskDraftQuery(id: string): UseQueryResult<TaskDraft | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['task-draft', id],
    queryFn: () => loadTaskDraft(services, id),
    meta: { topics: ['tasks'] },
  });
}

/** Has no topics, because a refetch would generate another task id. */
export function useNewTaskDraftQuery(sourceIds: TaskSourceIds): UseQueryResult<TaskDraft> {
  const services = useServices();
  return useQuery({
    queryKey: ['new-task-draft', useId(), sourceIds],
    queryFn: () => createTaskDraft(services, sourceIds),
  });
}
