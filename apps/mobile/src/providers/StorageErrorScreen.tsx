import { normalizeError } from '@saidso/core/errors/app-error';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ToastOutlet } from '../components/ToastOutlet';
import { RestoreSheet } from '../features/settings/RestoreSheet';
import { eraseLibrary } from './reset-library';
import { useServiceHost } from './services-context';
import { useDestructiveConfirmation } from './useDestructiveConfirmation';

export function StorageErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation(['common', 'settings']);
  const host = useServiceHost();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const confirmErasure = useDestructiveConfirmation(
    t('settings:erasure.title'),
    t('settings:erasure.unreadableMessage'),
  );
  return (
    <Screen>
      <EmptyState icon={DatabaseZap} title={t('storageError.title')} hint={t('storageError.hint')}>
        <Button label={t('retry')} onPress={onRetry} />
        <Button
          variant="neutral"
          label={t('settings:restore.title')}
          onPress={() => setIsRestoreOpen(true)}
        />
        <Button
          variant="danger"
          label={t('settings:erasure.action')}
          onPress={() => void confirmErasure(() => void eraseLibrary(host))}
        />
        <AppText selectable variant="caption" color="muted" className="text-center">
          {normalizeError(error).message}
        </AppText>
      </EmptyState>
      <ToastOutlet />
      {isRestoreOpen && <RestoreSheet onClose={() => setIsRestoreOpen(false)} />}
    </Screen>
  );
}
