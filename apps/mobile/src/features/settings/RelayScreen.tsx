import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { navigateBack } from '../../components/navigate-back';
import { useServices } from '../../providers/services-context';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';
import { useRelayConnection } from './relay-queries';
import { RelayForm } from './RelayForm';
import { SettingsPage } from './SettingsPage';

export function RelayScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { relay } = useServices();
  const connection = useRelayConnection();
  const removeMutation = useMutation({
    mutationFn: () => relay.removeConnection(),
    onSuccess: navigateBack,
  });
  const confirmRemoval = useDestructiveConfirmation(
    t('relay.removalTitle'),
    t('relay.removalMessage'),
    t('relay.remove'),
  );

  return (
    <SettingsPage title={t('relay.title')} introduction={t('relay.introduction')}>
      <RelayForm />
      {connection && (
        <Button
          variant="text"
          label={t('relay.remove')}
          onPress={() => void confirmRemoval(removeMutation.mutate)}
        />
      )}
    </SettingsPage>
  );
}
