import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';
import { RestoreForm } from './RestoreForm';
import { useBackupOperation } from './useBackupOperation';

/** Mount it to open it. Unmounting aborts the restore. */
export function RestoreSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['common', 'settings']);
  const operation = useBackupOperation();
  const confirmAbort = useDestructiveConfirmation(
    t('abortOperation.title'),
    t('abortOperation.message'),
    t('abortOperation.confirm'),
  );
  return (
    <BottomSheet
      isOpen
      title={t('settings:restore.title')}
      onClose={operation.state.status === 'running' ? () => void confirmAbort(onClose) : onClose}
    >
      <RestoreForm {...operation} />
    </BottomSheet>
  );
}
