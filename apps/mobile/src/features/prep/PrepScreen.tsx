import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PrepScreen(): ReactNode {
  const { t } = useTranslation('prep');
  return (
    <Screen hasTabBar>
      <TabHeader title={t('title')} />
      <EmptyState icon={NotebookPen} title={t('empty.title')} hint={t('empty.hint')} />
    </Screen>
  );
}
