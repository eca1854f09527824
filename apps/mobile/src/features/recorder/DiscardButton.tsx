import { deleteConversation } from '@saidso/core/conversations/delete-conversation';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useServices } from '../../providers/services-context';
import type { SessionProps } from './session-props';

export function DiscardButton({ session }: SessionProps): ReactNode {
  const { t } = useTranslation('recorder');
  const services = useServices();
  const discardMutation = useMutation({
    async mutationFn() {
      const isConfirmed = await services.device.dialogs.requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) await deleteConversation(services, session.conversationId);
    },
  });
  return <IconButton icon={Trash} label={t('discard.action')} onPress={discardMutation.mutate} />;
}
