import type { Conversation } from '@saidso/core/conversations/conversation';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useServices } from '../../providers/services-context';
import { useDeleteMutation } from './conversation-queries';
import { RenameSheet } from './RenameSheet';

export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['conversation', 'common']);
  const { dialogs } = useServices().device;
  const [activeSheet, setActiveSheet] = useState<'menu' | 'rename' | null>(null);
  const deleteMutation = useDeleteMutation(conversation.id);
  const closeSheet = (): void => setActiveSheet(null);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu')} onPress={() => setActiveSheet('menu')} />
      <MenuSheet
        isOpen={activeSheet === 'menu'}
        title={conversation.title}
        onClose={closeSheet}
        items={[
          { icon: Pencil, label: t('rename.action'), onPress: () => setActiveSheet('rename') },
          {
            icon: Trash,
            label: t('common:delete'),
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
      {activeSheet === 'rename' && <RenameSheet conversation={conversation} onClose={closeSheet} />}
    </>
  );
}
