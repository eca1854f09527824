import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { RestoreForm } from './RestoreForm';
import { SettingsPage } from './SettingsPage';
import { useBackupOperation } from './useBackupOperation';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const operation = useBackupOperation();
  useDiscardGuard(operation.state.status === 'running', 'abortOperation');
  return (
    <SettingsPage title={t('restore.title')} introduction={t('restore.introduction')}>
      <RestoreForm {...operation} />
    </SettingsPage>
  );
}
