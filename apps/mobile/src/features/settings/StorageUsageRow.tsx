import { formatFileSize } from '@saidso/adapters/presenters/format-file-size';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useStorageUsageQuery } from './settings-queries';

export function StorageUsageRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { data: usage } = useStorageUsageQuery();
  return (
    <ListRow
      icon={HardDrive}
      label={t('storage.title')}
      value={usage && formatFileSize(usage.totalBytes)}
      description={
        usage &&
        t('storage.details', {
          audio: formatFileSize(usage.audioBytes),
          attachments: formatFileSize(usage.attachmentBytes),
          database: formatFileSize(usage.databaseBytes),
        })
      }
    />
  );
}
