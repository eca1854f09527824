import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function MissingBrief(): ReactNode {
  const { t } = useTranslation('prep');
  return <EmptyState icon={Trash} title={t('brief.missingTitle')} hint={t('brief.missingHint')} />;
}
