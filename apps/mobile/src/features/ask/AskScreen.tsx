import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AskScreen(): ReactNode {
  const { t } = useTranslation('ask');
  return (
    <Screen hasTabBar>
      <TabHeader title={t('title')} />
      <EmptyState icon={MessageCircle} title={t('empty.title')} hint={t('empty.hint')} />
    </Screen>
  );
}
