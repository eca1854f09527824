import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { navigateBack } from '../../components/navigate-back';
import { useServices } from '../../providers/services-context';
import { useRelayConnection } from './relay-queries';
import { RelayForm } from './RelayForm';
import { SettingsPage } from './SettingsPage';

export function RelayScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { device, relay } = useServices();
  const connection = useRelayConnection();
  const removeMutation = useMutation({
    mutationFn: () => relay.removeConnection(),
    onSuccess: navigateBack,
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await device.dialogs.requestConfirmation({
      title: t('relay.removalTitle'),
      message: t('relay.removalMessage'),
      confirmLabel: t('relay.remove'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate();
  }

  return (
    <SettingsPage title={t('relay.title')} introduction={t('relay.introduction')}>
      <RelayForm />
      {connection && (
        <Button variant="text" label={t('relay.remove')} onPress={() => void confirmRemoval()} />
      )}
    </SettingsPage>
  );
}
