import type { TaskDraft } from '@saidso/core/tasks/task-draft';
import type { UseQueryResult } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { navigateBack } from '../../components/navigate-back';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../providers/QueryContent';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';
import { useDeleteTaskMutation } from './task-mutations';
import { TaskForm } from './TaskForm';

export function TaskEditor({ query }: { query: UseQueryResult<TaskDraft | null> }): ReactNode {
  const { t } = useTranslation('tasks');
  const [isClosing, setIsClosing] = useState(false);
  const deleteMutation = useDeleteTaskMutation(() => setIsClosing(true));
  const savedTask = query.data?.isSaved ? query.data.task : undefined;

  // Navigating in an effect lets the form release its discard guard first.
  useEffect(() => {
    if (isClosing) navigateBack();
  }, [isClosing]);

  const confirmDeletion = useDestructiveConfirmation(t('delete.title'), t('delete.message'));

  function renderDraft(draft: TaskDraft | null): ReactNode {
    if (!draft)
      return <EmptyState icon={Trash} title={t('missing.title')} hint={t('missing.hint')} />;
    return (
      <TaskForm
        key={draft.task.id}
        draft={draft}
        isClosing={isClosing}
        onSaved={() => setIsClosing(true)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={query.data?.isSaved === false ? t('newTask') : t('editor.title')}>
        {savedTask && (
          <IconButton
            icon={Trash}
            label={t('delete.action')}
            onPress={() => void confirmDeletion(() => deleteMutation.mutate(savedTask.id))}
          />
        )}
      </StackHeader>
      <QueryContent query={query}>{renderDraft}</QueryContent>
    </Screen>
  );
}
