import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useRelayConnection } from './relay-queries';

export function RelaySettingsButton(): ReactNode {
  const { t } = useTranslation('settings');
  const connection = useRelayConnection();
  return (
    <Button
      size="compact"
      variant="neutral"
      label={t(connection ? 'setup.open' : 'setup.action')}
      onPress={() => router.navigate('/settings/relay')}
    />
  );
}
