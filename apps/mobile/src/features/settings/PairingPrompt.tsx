import { getRelayHost, type RelayConnection } from '@saidso/core/settings/relay-connection';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigate-back';
import { describeError } from '../../providers/describe-error';
import { useConnectionMutation, useRelayConnection } from './relay-queries';

/** Sends no request until the user confirms, because anyone can create a pairing link. */
export function PairingPrompt({ connection }: { connection: RelayConnection }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const currentConnection = useRelayConnection();
  const mutation = useConnectionMutation();
  return (
    <EmptyState icon={Server} title={t('pairing.question')} hint={t('pairing.warning')}>
      <Card>
        <AppText variant="barTitle" className="text-center">
          {getRelayHost(connection)}
        </AppText>
      </Card>
      {currentConnection && currentConnection.url !== connection.url && (
        <Banner
          tone="warning"
          message={t('pairing.replaces', { host: getRelayHost(currentConnection) })}
        />
      )}
      {mutation.isError && <Banner tone="danger" message={describeError(mutation.error)} />}
      <Button
        label={t('pairing.confirm')}
        isLoading={mutation.isPending}
        onPress={() =>
          mutation.mutate({ connection, shouldSave: true }, { onSuccess: navigateBack })
        }
      />
      <Button
        variant="neutral"
        label={t('common:cancel')}
        disabled={mutation.isPending}
        onPress={navigateBack}
      />
    </EmptyState>
  );
}
