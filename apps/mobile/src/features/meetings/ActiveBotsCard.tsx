import { MEETINGS_ROUTE } from '@saidso/core/meetings/bot-reminder';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { BotSummary } from './BotSummary';
import { useBotGroupsQuery } from './meeting-queries';

/** More would leave little space for the Hub's conversations. */
const MAX_VISIBLE_BOT_COUNT = 2;

/** Includes recent failures, which would otherwise vanish from the Hub without a conversation. */
export function ActiveBotsCard(): ReactNode {
  const { t } = useTranslation('meetings');
  const bots = useBotGroupsQuery().data?.current.filter(({ state }) => state !== 'done') ?? [];
  if (bots.length === 0) return null;
  return (
    <PressableCard className="py-3" onPress={() => router.navigate(MEETINGS_ROUTE)}>
      {bots.slice(0, MAX_VISIBLE_BOT_COUNT).map((bot) => (
        <BotSummary key={bot.id} bot={bot} />
      ))}
      {bots.length > MAX_VISIBLE_BOT_COUNT && (
        <AppText variant="label" color="primary">
          {t('more', { count: bots.length - MAX_VISIBLE_BOT_COUNT })}
        </AppText>
      )}
    </PressableCard>
  );
}
