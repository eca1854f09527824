import { normalizeError } from '@saidso/core/errors/app-error';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function StorageErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={DatabaseZap} title={t('storageError.title')} hint={t('storageError.hint')}>
        <Button label={t('retry')} onPress={onRetry} />
        <AppText selectable variant="caption" color="muted" className="text-center">
          {normalizeError(error).message}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
