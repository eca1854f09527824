import type { MeetingBot } from '@saidso/core/meetings/meeting-bot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../providers/QueryContent';
import { BotCard } from './BotCard';
import { BotForm } from './BotForm';
import { ConnectionsSection } from './ConnectionsSection';
import { useBotGroupsQuery } from './meeting-queries';

/** The conversations of older bots are in the Hub. */
const MAX_EARLIER_BOT_COUNT = 20;

function BotSection({ title, bots }: { title: string; bots: MeetingBot[] }): ReactNode {
  if (bots.length === 0) return null;
  return (
    <Section title={title}>
      {bots.map((bot) => (
        <BotCard key={bot.id} bot={bot} />
      ))}
    </Section>
  );
}

export function MeetingsScreen(): ReactNode {
  const { t } = useTranslation('meetings');
  const query = useBotGroupsQuery();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryContent query={query}>
        {({ current, earlier }) => (
          <ScreenScrollView>
            <BotSection title={t('current')} bots={current} />
            <BotForm />
            <ConnectionsSection />
            <BotSection title={t('earlier')} bots={earlier.slice(0, MAX_EARLIER_BOT_COUNT)} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
