import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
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
    <BottomSheet isOpen title={title} onClose={onClose}>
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
      <Button label={t('refine.apply')} disabled={topic === ''} onPress={() => onSubmit(topic)} />
    </BottomSheet>
  );
}
