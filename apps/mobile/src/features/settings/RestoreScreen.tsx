import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreForm } from './RestoreForm';
import { SettingsPage } from './SettingsPage';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <SettingsPage title={t('restore.title')} introduction={t('restore.introduction')}>
      <RestoreForm />
    </SettingsPage>
  );
}
