import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function ConversationTasksTab(): ReactNode {
  const { t } = useTranslation('tasks');
  return <EmptyState icon={ListChecks} title={t('empty.title')} hint={t('empty.hint')} />;
}
