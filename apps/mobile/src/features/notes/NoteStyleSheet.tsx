import { NOTE_STYLES } from '@saidso/contracts/analyse';
import type { Conversation } from '@saidso/core/conversations/conversation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '../../components/ChoiceSheet';
import { useNoteStyleMutation } from './notes-queries';

interface NoteStyleSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}

export function NoteStyleSheet({ conversation, ...sheetProps }: NoteStyleSheetProps): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const styleMutation = useNoteStyleMutation(conversation.id);
  return (
    <ChoiceSheet
      {...sheetProps}
      title={t('style.action')}
      description={t('style.hint')}
      options={NOTE_STYLES.map((value) => ({
        value,
        label: t(`common:noteStyles.${value}`),
        description: t(`style.descriptions.${value}`),
      }))}
      value={conversation.noteStyle}
      onChange={(noteStyle) => {
        styleMutation.mutate(noteStyle);
        router.setParams({ tab: 'summary' });
      }}
    />
  );
}
