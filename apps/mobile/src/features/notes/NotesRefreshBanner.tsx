import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeError } from '../../providers/describe-error';
import { useRefreshNotesQuery } from './notes-queries';

/** Mount it while generated notes are stale. */
export function NotesRefreshBanner({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const query = useRefreshNotesQuery(conversationId);
  if (!query.isError) return <Banner tone="primary" icon={RefreshCw} message={t('updating')} />;
  return (
    <Banner tone="warning" title={t('updateFailed')} message={describeError(query.error)}>
      <Button
        size="compact"
        variant="neutral"
        label={t('common:retry')}
        onPress={() => void query.refetch()}
      />
    </Banner>
  );
}
