import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { BriefForm } from './BriefForm';

function replaceWithBrief(id: string): void {
  router.replace({ pathname: '/briefs/[id]', params: { id } });
}

export function NewBriefScreen(): ReactNode {
  const { t } = useTranslation('prep');
  return (
    <Screen>
      <StackHeader title={t('newBrief')} />
      <BriefForm onSaved={replaceWithBrief} />
    </Screen>
  );
}
