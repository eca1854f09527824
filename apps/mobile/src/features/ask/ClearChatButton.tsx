import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useServices } from '../../providers/services-context';
import { useChatTurnsQuery, useClearChatMutation } from './ask-queries';

export function ClearChatButton({ conversationId }: { conversationId: string | null }): ReactNode {
  const { t } = useTranslation(['ask', 'common']);
  const { dialogs } = useServices().device;
  const { data: turns = [] } = useChatTurnsQuery(conversationId, 1);
  const clearMutation = useClearChatMutation(conversationId);

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) clearMutation.mutate();
  }

  if (turns.length === 0) return null;
  return (
    <IconButton icon={Trash} label={t('clear.action')} onPress={() => void confirmClearing()} />
  );
}
