import { relayConnectionSchema } from '@saidso/core/settings/relay-connection';
import { router } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { describeErrorCode } from '../../providers/describe-error';
import { PairingPrompt } from './PairingPrompt';

export function PairScreen(): ReactNode {
  const { t } = useTranslation('settings');
  // `useLocalSearchParams` decodes each value a second time, which would alter a key with a `%`.
  const { params } = useRoute();
  const result = relayConnectionSchema.safeParse({ url: '', key: '', ...params });
  return (
    <Screen>
      <StackHeader title={t('pairing.title')} />
      {result.success ? (
        <PairingPrompt connection={result.data} />
      ) : (
        <EmptyState
          icon={Link2Off}
          title={t('pairing.invalid')}
          hint={result.error.issues.map(({ message }) => describeErrorCode(message)).join(' ')}
        >
          <Button
            label={t('pairing.enterManually')}
            onPress={() => router.replace('/settings/relay')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
