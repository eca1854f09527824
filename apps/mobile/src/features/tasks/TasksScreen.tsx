import { TASK_PAGE_SIZE, type TaskFilter, type TaskListItem } from '@saidso/core/tasks/task-store';
import type { TaskListEntry } from '@saidso/adapters/presenters/task-list';
import type { FlashListRef } from '@shopify/flash-list';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { QueryContent } from '../../providers/QueryContent';
import { FollowUpsPrompt } from './FollowUpsPrompt';
import { useTaskListQuery } from './task-queries';
import { openNewTask } from './task-route';
import { TaskFilterBar } from './TaskFilterBar';
import { TaskList } from './TaskList';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation('tasks');
  const [filter, setFilter] = useState<TaskFilter>({});
  const [limit, setLimit] = useState(TASK_PAGE_SIZE);
  const listRef = useRef<FlashListRef<TaskListEntry>>(null);
  const query = useTaskListQuery(filter, limit);
  const isFiltered = Object.values(filter).some(Boolean);
  const hasTasks = isFiltered || query.isPlaceholderData || Boolean(query.data?.length);

  function applyFilter(newFilter: TaskFilter): void {
    setFilter(newFilter);
    setLimit(TASK_PAGE_SIZE);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderTasks(tasks: TaskListItem[]): ReactNode {
    if (tasks.length > 0) {
      return (
        <TaskList
          listRef={listRef}
          tasks={tasks}
          onEndReached={() => {
            if (tasks.length === limit) setLimit(limit + TASK_PAGE_SIZE);
          }}
        />
      );
    }
    if (query.isPlaceholderData) return <LoadingState />;
    return isFiltered ? (
      <EmptyState icon={FunnelX} title={t('noMatches.title')} hint={t('noMatches.hint')}>
        <Button variant="neutral" label={t('noMatches.action')} onPress={() => applyFilter({})} />
      </EmptyState>
    ) : (
      <EmptyState icon={ListChecks} title={t('empty.title')} hint={t('empty.hint')}>
        <Button icon={Plus} label={t('newTask')} onPress={openNewTask} />
      </EmptyState>
    );
  }

  return (
    <Screen hasTabBar>
      <TabHeader title={t('title')}>
        {isFiltered && (
          <IconButton icon={FunnelX} label={t('filters.clear')} onPress={() => applyFilter({})} />
        )}
        {hasTasks && (
          <IconButton variant="primary" icon={Plus} label={t('newTask')} onPress={openNewTask} />
        )}
      </TabHeader>
      {hasTasks && <TaskFilterBar filter={filter} onChange={applyFilter} />}
      {!isFiltered && <FollowUpsPrompt conversationId={null} />}
      <QueryContent query={query}>{renderTasks}</QueryContent>
    </Screen>
  );
}
