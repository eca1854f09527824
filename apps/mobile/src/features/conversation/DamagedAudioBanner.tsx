import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { Conversation } from '@saidso/core/conversations/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

export function DamagedAudioBanner({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('imports');
  const { conversion, durationSec, expectedDurationMs, isAudioTruncated } = conversation;
  if (conversion === 'required') return null;

  const duration = formatTimestamp(durationSec * 1000);
  if (expectedDurationMs !== null) {
    const expectedSeconds = Math.max(Math.round(expectedDurationMs / 1000), durationSec + 1);
    const expectedDuration = formatTimestamp(expectedSeconds * 1000);
    return <Banner tone="warning" message={t('damaged', { duration, expectedDuration })} />;
  }
  return isAudioTruncated && <Banner tone="warning" message={t('truncated', { duration })} />;
}
