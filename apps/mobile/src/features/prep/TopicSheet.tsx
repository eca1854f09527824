import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';

const MAX_TOPIC_LENGTH = 100;

interface TopicSheetProps {
  title: string;
  onSubmit: (topic: string) => void;
  onClose: () => void;
}

export function TopicSheet({ title, onSubmit, onClose }: TopicSheetProps): ReactNode {
  const { t } = useTranslation('prep');
  const [text, setText] = useState('');
  const topic = text.trim();
  return (
    <FormSheet
      title={title}
      action={{ label: t('refine.apply'), disabled: topic === '', onPress: () => onSubmit(topic) }}
      hasUnsavedChanges={topic !== ''}
      onClose={onClose}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        returnKeyType="go"
        label={t('refine.topic')}
        hint={t('refine.topicHint')}
        maxLength={MAX_TOPIC_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={topic === '' ? undefined : () => onSubmit(topic)}
      />
    </FormSheet>
  );
}
