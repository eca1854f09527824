import { cancelAllBots } from '@saidso/core/meetings/cancel-bots';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { eraseLibrary } from '../../providers/reset-library';
import { useServiceHost, useServices } from '../../providers/services-context';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'erasure' });
  const host = useServiceHost();
  const services = useServices();
  const confirmErasure = useDestructiveConfirmation(t('title'), t('message'));
  const confirmLocalErasure = useDestructiveConfirmation(
    t('unconfirmedTitle'),
    t('unconfirmedMessage'),
  );
  const { isPending, mutate } = useMutation({
    async mutationFn() {
      const areBotsCancelled = await cancelAllBots(services);
      if (areBotsCancelled) await eraseLibrary(host);
      else await confirmLocalErasure(() => void eraseLibrary(host));
    },
  });
  return (
    <ListRow
      isDestructive
      icon={Trash}
      label={t(isPending ? 'progress' : 'action')}
      onPress={isPending ? undefined : () => void confirmErasure(mutate)}
    />
  );
}
