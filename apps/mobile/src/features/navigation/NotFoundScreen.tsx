import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={Compass} title={t('notFound.title')} hint={t('notFound.hint')}>
        <Button label={t('notFound.action')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
