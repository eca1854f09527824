import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={CircleAlert} title={t('renderError.title')} hint={t('renderError.hint')}>
        <Button label={t('retry')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
