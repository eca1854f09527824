import { zodResolver } from '@hookform/resolvers/zod';
import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import { isTaskOpen } from '@saidso/core/tasks/task';
import { getTaskInput, type TaskDraft } from '@saidso/core/tasks/task-draft';
import { TASK_ATTACHMENT_LIMITS, taskInputSchema } from '@saidso/core/tasks/task-input';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/ActionBar';
import { ChoiceField } from '../../components/ChoiceField';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useServices } from '../../providers/services-context';
import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { AttachmentsField, useIsImportingAttachments } from '../attachments/AttachmentsField';
import { DeadlineField } from './DeadlineField';
import { OwnerField } from './OwnerField';
import { useSaveTaskMutation } from './task-mutations';
import { TaskSourceCard } from './TaskSourceCard';
import { TitleField } from './TitleField';
import { useTaskOptions } from './useTaskOptions';

interface TaskFormProps {
  draft: TaskDraft;
  /** The task was saved or deleted, so leaving needs no confirmation. */
  isClosing: boolean;
  onSaved: () => void;
}

export function TaskForm({ draft, isClosing, onSaved }: TaskFormProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { task } = draft;
  const now = useServices().device.clock.getCurrentTime();
  const { statusOptions, priorityOptions } = useTaskOptions();
  const saveMutation = useSaveTaskMutation(task, onSaved);
  const isImporting = useIsImportingAttachments();

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(taskInputSchema),
    // The stored task can change while its conversation is open above this screen.
    values: getTaskInput(draft),
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  });
  const deadline = useController({ control, name: 'deadline' }).field;
  const priority = useController({ control, name: 'priority' }).field;
  const status = useController({ control, name: 'status' }).field;
  const attachments = useController({ control, name: 'attachments' }).field;
  const submitForm = handleSubmit((input) => saveMutation.mutate(input));
  useDiscardGuard((formState.isDirty || isImporting) && !isClosing);

  const completionHint =
    task.completedAt && status.value === 'done'
      ? t('editor.completedAt', { time: formatDateTime(task.completedAt, now) })
      : undefined;

  return (
    <>
      <ScreenScrollView className="gap-5">
        <TitleField control={control} autoFocus={task.title === ''} />
        <TaskSourceCard sourceIds={task} />
        <OwnerField control={control} conversationId={task.conversationId} />
        <DeadlineField
          value={deadline.value}
          onChange={deadline.onChange}
          isTaskOpen={isTaskOpen({ status: status.value })}
        />
        <ChoiceField
          label={t('fields.priority')}
          options={priorityOptions}
          value={priority.value}
          onChange={priority.onChange}
        />
        <ChoiceField
          label={t('fields.status')}
          hint={completionHint}
          options={statusOptions}
          value={status.value}
          onChange={status.onChange}
        />
        <AttachmentsField
          limits={TASK_ATTACHMENT_LIMITS}
          value={attachments.value}
          onChange={attachments.onChange}
        />
      </ScreenScrollView>
      <ActionBar
        primary={{
          label: t('common:save'),
          disabled: isImporting,
          isLoading: saveMutation.isPending || isClosing,
          onPress: () => void submitForm(),
        }}
      />
    </>
  );
}
