import { REQUEST_LOG_RETENTION_DAYS } from '@saidso/core/privacy/request-log';
import { FlashList } from '@shopify/flash-list';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../providers/QueryContent';
import { RequestLogRow } from './RequestLogRow';
import { useRequestLogQuery } from './settings-queries';

export function RequestLogScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'requests' });
  const query = useRequestLogQuery();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryContent query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon={Send} title={t('emptyTitle')} hint={t('emptyHint')} />
          ) : (
            <FlashList
              tabIndex={0}
              data={entries}
              keyExtractor={({ firstSentAt, host, endpoint }) =>
                `${firstSentAt.getTime()} ${host} ${endpoint}`
              }
              renderItem={({ item }) => <RequestLogRow entry={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={
                <AppText color="secondary" className="p-4">
                  {t('hint', { days: REQUEST_LOG_RETENTION_DAYS })}
                </AppText>
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
