import { MAX_TASK_TITLE_LENGTH, type TaskInput } from '@saidso/core/tasks/task-input';
import type { ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '../../components/ControlledTextField';

interface TitleFieldProps {
  control: Control<TaskInput>;
  autoFocus: boolean;
}

export function TitleField({ control, autoFocus }: TitleFieldProps): ReactNode {
  const { t } = useTranslation('tasks');
  const error = useFormState({ control, name: 'title' }).errors.title;
  const errorMessage =
    error?.type === 'too_big'
      ? t('editor.titleTooLong', { maxLength: MAX_TASK_TITLE_LENGTH })
      : t('editor.titleRequired');
  return (
    <ControlledTextField
      multiline
      control={control}
      name="title"
      label={t('fields.title')}
      placeholder={t('editor.titlePlaceholder')}
      error={error && errorMessage}
      autoFocus={autoFocus}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      className="min-h-18"
    />
  );
}
