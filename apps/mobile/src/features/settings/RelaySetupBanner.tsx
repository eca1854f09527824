import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRelayConnection } from './relay-queries';
import { RelaySettingsButton } from './RelaySettingsButton';

export function RelaySetupBanner(): ReactNode {
  const { t } = useTranslation('settings');
  const connection = useRelayConnection();
  if (connection) return null;
  return (
    <Banner tone="primary" icon={Server} message={t('setup.message')}>
      <RelaySettingsButton />
    </Banner>
  );
}
