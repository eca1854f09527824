import { zodResolver } from '@hookform/resolvers/zod';
import type { Insight } from '@saidso/core/insights/insight';
import {
  insightEditSchema,
  MAX_INSIGHT_OWNER_LENGTH,
  MAX_INSIGHT_TEXT_LENGTH,
} from '@saidso/core/insights/review-insight';
import { getCalendarDate } from '@saidso/core/time/calendar-date';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '../../components/ControlledTextField';
import { DateField } from '../../components/DateField';
import { FormSheet } from '../../components/FormSheet';
import { useServices } from '../../providers/services-context';
import { useEditInsightMutation } from './insight-queries';

interface InsightEditSheetProps {
  insight: Insight;
  onClose: () => void;
}

export function InsightEditSheet({ insight, onClose }: InsightEditSheetProps): ReactNode {
  const { t } = useTranslation(['insights', 'common']);
  const { clock } = useServices().device;
  const editMutation = useEditInsightMutation(insight.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(insightEditSchema),
    defaultValues: { text: insight.text, owner: insight.owner ?? '', deadline: insight.deadline },
  });
  const { value: deadline, onChange: setDeadline } = useController({
    control,
    name: 'deadline',
  }).field;
  const submitForm = handleSubmit((edit) => editMutation.mutate(edit, { onSuccess: onClose }));
  const { errors, isDirty } = formState;

  return (
    <FormSheet
      title={t('editor.title')}
      action={{
        label: t('common:save'),
        isLoading: editMutation.isPending,
        onPress: () => void submitForm(),
      }}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <ControlledTextField
        multiline
        control={control}
        name="text"
        label={t('editor.text')}
        error={errors.text && t('editor.invalidText', { maxLength: MAX_INSIGHT_TEXT_LENGTH })}
      />
      {insight.kind === 'followup' && (
        <>
          <ControlledTextField
            control={control}
            name="owner"
            autoCapitalize="words"
            label={t('editor.owner')}
            error={
              errors.owner && t('editor.invalidOwner', { maxLength: MAX_INSIGHT_OWNER_LENGTH })
            }
          />
          <DateField
            mode="date"
            label={t('editor.deadline')}
            addLabel={t('editor.addDeadline')}
            value={deadline === null ? null : parseISO(deadline)}
            onChange={(date) => setDeadline(date && getCalendarDate(date))}
            getInitialValue={() => clock.getCurrentTime()}
          />
        </>
      )}
    </FormSheet>
  );
}
