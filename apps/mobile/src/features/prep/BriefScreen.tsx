import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../providers/QueryContent';
import { useBriefQuery } from './brief-queries';
import { useBriefParams } from './brief-route';
import { BriefDetail } from './BriefDetail';
import { MissingBrief } from './MissingBrief';

export function BriefScreen(): ReactNode {
  const { t } = useTranslation('prep');
  const query = useBriefQuery(useBriefParams().id);
  if (query.data) {
    // The key selects each new version and clears the refine box.
    return <BriefDetail key={query.data.versions.length} {...query.data} />;
  }
  return (
    <Screen>
      <StackHeader title={t('brief.fallbackTitle')} />
      <QueryContent query={query}>{() => <MissingBrief />}</QueryContent>
    </Screen>
  );
}
