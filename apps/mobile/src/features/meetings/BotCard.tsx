import { isEntryFailure, type MeetingBot } from '@saidso/core/meetings/meeting-bot';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { describeErrorCode } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { BotActions } from './BotActions';
import { BotSummary } from './BotSummary';

function describeBot(
  { platform, state, endReason, relayCopy }: MeetingBot,
  t: TFunction<'meetings'>,
): string | null {
  if (relayCopy === 'pending') return t('hint.unsent');
  if (state === 'joining') return t(`hint.${platform}`);
  if (endReason === null || state === 'processing') return null;
  const reason = t(`reasons.${endReason}`);
  if (state === 'failed') return reason;
  if (isEntryFailure(endReason)) return t('imported');
  return endReason === 'ended' ? null : t('partial', { reason });
}

export function BotCard({ bot }: { bot: MeetingBot }): ReactNode {
  const { t } = useTranslation('meetings');
  const errorCode = useStore(useServices().bots.state, (state) => state.errorCodesByBotId[bot.id]);
  const description = describeBot(bot, t);
  return (
    <Card>
      <BotSummary bot={bot} />
      <AppText variant="caption" color="muted" selectable>
        {bot.meetingUrl.replace('https://', '')}
      </AppText>
      {description !== null && <AppText variant="detail">{description}</AppText>}
      {errorCode !== undefined && bot.state !== 'done' && (
        <Banner tone="warning" message={describeErrorCode(errorCode)} />
      )}
      <BotActions bot={bot} isCorrupt={errorCode === 'corrupt_recording'} />
    </Card>
  );
}
