import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../components/navigate-back';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../providers/QueryContent';
import { useBriefQuery } from './brief-queries';
import { useBriefParams } from './brief-route';
import { BriefForm } from './BriefForm';
import { MissingBrief } from './MissingBrief';

export function EditBriefScreen(): ReactNode {
  const { t } = useTranslation('prep');
  const query = useBriefQuery(useBriefParams().id);
  return (
    <Screen>
      <StackHeader title={t('form.editTitle')} />
      <QueryContent query={query}>
        {(data) =>
          data ? <BriefForm brief={data.brief} onSaved={navigateBack} /> : <MissingBrief />
        }
      </QueryContent>
    </Screen>
  );
}
