import type { Conversation } from '@saidso/core/conversations/conversation';
import { isEqual } from 'date-fns/isEqual';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeInput } from '../../components/DateTimeInput';
import { FormField } from '../../components/FormField';
import { FormSheet } from '../../components/FormSheet';
import { describeError } from '../../providers/describe-error';
import { useChangeDateMutation } from './conversation-queries';

interface ChangeDateSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function ChangeDateSheet({ conversation, onClose }: ChangeDateSheetProps): ReactNode {
  const { t } = useTranslation(['conversation', 'common']);
  const [date, setDate] = useState(conversation.createdAt);
  const dateMutation = useChangeDateMutation(conversation.id);

  function selectDate(selectedDate: Date): void {
    setDate(selectedDate);
    dateMutation.reset();
  }

  return (
    <FormSheet
      title={t('date.action')}
      description={t('date.hint')}
      action={{
        label: t('common:save'),
        isLoading: dateMutation.isPending,
        onPress: () => dateMutation.mutate(date, { onSuccess: onClose }),
      }}
      hasUnsavedChanges={!isEqual(date, conversation.createdAt)}
      onClose={onClose}
    >
      <FormField
        label={t('date.label')}
        error={dateMutation.isError ? describeError(dateMutation.error) : undefined}
      >
        <View className="items-start">
          <DateTimeInput
            label={t('date.label')}
            mode="datetime"
            value={date}
            onChange={selectDate}
          />
        </View>
      </FormField>
    </FormSheet>
  );
}
