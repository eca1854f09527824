import { buildTaskListEntries, type TaskListEntry } from '@saidso/adapters/presenters/task-list';
import type { TaskStatus } from '@saidso/core/tasks/task';
import type { TaskListItem } from '@saidso/core/tasks/task-store';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { useToday } from '../../providers/useToday';
import { useStatusMutation } from './task-mutations';
import { TaskRow } from './TaskRow';
import { useTaskOptions } from './useTaskOptions';

/** The bottom padding lets the last row scroll clear of the Undo toast. */
const CONTENT_STYLE = { paddingBottom: 72 };

interface TaskListProps {
  tasks: TaskListItem[];
  listRef?: Ref<FlashListRef<TaskListEntry>>;
  onEndReached?: () => void;
}

export function TaskList({ tasks, listRef, onEndReached }: TaskListProps): ReactNode {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const { statusOptions } = useTaskOptions();
  const { mutate: changeStatus } = useStatusMutation();
  // The task stays selected while the sheet closes, because iOS reports the choice afterwards.
  const [selectedTask, setSelectedTask] = useState<TaskListItem>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openStatusSheet(task: TaskListItem): void {
    setSelectedTask(task);
    setIsSheetOpen(true);
  }

  function changeSelectedStatus(status: TaskStatus): void {
    if (selectedTask && status !== selectedTask.status)
      changeStatus({ task: selectedTask, status });
  }

  function renderEntry({ item }: { item: TaskListEntry }): ReactElement {
    if (item.type === 'task') {
      return (
        <TaskRow
          task={item.task}
          today={today}
          onChangeStatus={changeStatus}
          onOpenStatusSheet={openStatusSheet}
        />
      );
    }
    return (
      <AppText
        role="heading"
        variant="label"
        color={item.key === 'overdue' ? 'danger' : 'muted'}
        className="px-4 pt-4 pb-1.5"
      >
        {t(`sections.${item.key}`)}
      </AppText>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={buildTaskListEntries(tasks, today)}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        contentContainerStyle={CONTENT_STYLE}
        // Otherwise the list would scroll to follow a completed task to its new section.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
      />
      {selectedTask && (
        <ChoiceSheet
          isOpen={isSheetOpen}
          title={t('fields.status')}
          description={selectedTask.title}
          options={statusOptions}
          value={selectedTask.status}
          onChange={changeSelectedStatus}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
