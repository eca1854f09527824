import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation('tasks');
  return (
    <Screen hasTabBar>
      <TabHeader title={t('title')} />
      <EmptyState icon={ListChecks} title={t('empty.title')} hint={t('empty.hint')} />
    </Screen>
  );
}
