import {
  type Conversation,
  conversationTitleSchema,
  MAX_CONVERSATION_TITLE_LENGTH,
} from '@saidso/core/conversations/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEditSheet } from '../../components/TextEditSheet';
import { useRenameMutation } from './conversation-queries';

interface RenameSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function RenameSheet({ conversation, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation('conversation');
  const renameMutation = useRenameMutation(conversation.id);
  const invalidMessage = t('rename.invalid', { maxLength: MAX_CONVERSATION_TITLE_LENGTH });
  return (
    <TextEditSheet
      title={t('rename.action')}
      label={t('rename.label')}
      initialText={conversation.title}
      validateText={(title) =>
        conversationTitleSchema.safeParse(title).success ? undefined : invalidMessage
      }
      isSaving={renameMutation.isPending}
      onSave={(title) => renameMutation.mutate(title, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
