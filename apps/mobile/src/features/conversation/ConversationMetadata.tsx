import { getDisplayStatus } from '@saidso/adapters/presenters/conversation-status';
import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import type { Conversation } from '@saidso/core/conversations/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useServices } from '../../providers/services-context';
import { MAX_PINNED_FONT_SCALE } from '../../theme/text-scale';
import { StatusBadge } from './StatusBadge';

export function ConversationMetadata({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('conversation');
  const now = useServices().device.clock.getCurrentTime();
  const { createdAt, source, format } = conversation;
  return (
    <View className="flex-row items-center gap-1 px-4 pb-2">
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <AppText variant="caption" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} className="shrink">
          {formatDateTime(createdAt, now)}
        </AppText>
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {t(`source.${source}`, { audioFormat: format })}
        </AppText>
      </View>
      <StatusBadge status={getDisplayStatus(conversation)} />
    </View>
  );
}
