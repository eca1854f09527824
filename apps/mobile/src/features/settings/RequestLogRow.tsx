import { formatFileSize } from '@saidso/adapters/presenters/format-file-size';
import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import type { RequestLogEntry } from '@saidso/core/privacy/request-log';
import { format } from 'date-fns/format';
import { isSameMinute } from 'date-fns/isSameMinute';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useServices } from '../../providers/services-context';

function formatPeriod({ firstSentAt, lastSentAt }: RequestLogEntry, now: Date): string {
  const start = formatDateTime(firstSentAt, now);
  return isSameMinute(firstSentAt, lastSentAt) ? start : `${start} – ${format(lastSentAt, 'p')}`;
}

export function RequestLogRow({ entry }: { entry: RequestLogEntry }): ReactNode {
  const { t } = useTranslation('settings');
  const { clock } = useServices().device;
  const { endpoint, host, requestCount, sizeBytes } = entry;
  const [, resourceName] = endpoint.split('/');
  return (
    <View accessible className="mx-4 gap-0.5 border-t border-border py-3">
      <View className="flex-row items-baseline gap-3">
        <AppText variant="rowTitle" className="flex-1">
          {t(`requests.purposes.${resourceName}`, { defaultValue: endpoint })}
        </AppText>
        <AppText variant="detail" color="secondary" className="tabular-nums">
          {formatFileSize(sizeBytes)}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {t('requests.count', { count: requestCount, host })}
      </AppText>
      <AppText variant="caption" color="muted">
        {formatPeriod(entry, clock.getCurrentTime())} · {endpoint}
      </AppText>
    </View>
  );
}
