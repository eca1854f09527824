import { type BotDisplayState, getBotDisplayState } from '@saidso/adapters/presenters/bot-status';
import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import type { MeetingBot } from '@saidso/core/meetings/meeting-bot';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessoryRow } from '../../components/AccessoryRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ThemedIcon } from '../../components/ThemedIcon';
import { useServices } from '../../providers/services-context';
import type { Tone } from '../../theme/tone';

const TONE_BY_STATE: Record<BotDisplayState, Tone> = {
  unsent: 'warning',
  scheduled: 'secondary',
  joining: 'warning',
  in_call: 'primary',
  processing: 'primary',
  done: 'success',
  failed: 'danger',
};

export function BotSummary({ bot }: { bot: MeetingBot }): ReactNode {
  const { t } = useTranslation('meetings');
  const now = useServices().device.clock.getCurrentTime();
  const state = getBotDisplayState(bot);
  const stateBadge = (
    <View aria-live="polite">
      <Badge label={t(`state.${state}`)} tone={TONE_BY_STATE[state]} />
    </View>
  );
  return (
    <View className="flex-row items-center gap-3">
      <ThemedIcon icon={Video} color="secondary" />
      <AccessoryRow accessory={stateBadge} className="flex-1">
        <AppText variant="rowTitle">{t(`platforms.${bot.platform}`)}</AppText>
        <AppText variant="caption" color="muted">
          {formatDateTime(bot.joinAt, now)}
        </AppText>
      </AccessoryRow>
    </View>
  );
}
