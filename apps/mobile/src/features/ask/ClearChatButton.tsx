import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';
import { useChatTurnsQuery, useClearChatMutation } from './ask-queries';

export function ClearChatButton({ conversationId }: { conversationId: string | null }): ReactNode {
  const { t } = useTranslation('ask');
  const { data: turns = [] } = useChatTurnsQuery(conversationId, 1);
  const clearMutation = useClearChatMutation(conversationId);
  const confirmClearing = useDestructiveConfirmation(
    t('clear.title'),
    t('clear.message'),
    t('clear.confirm'),
  );

  if (turns.length === 0) return null;
  return (
    <IconButton
      icon={Trash}
      label={t('clear.action')}
      onPress={() => void confirmClearing(clearMutation.mutate)}
    />
  );
}
