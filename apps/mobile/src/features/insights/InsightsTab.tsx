import { INSIGHT_KINDS } from '@saidso/contracts/analyse';
import type { Conversation } from '@saidso/core/conversations/conversation';
import type { Insight } from '@saidso/core/insights/insight';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { QueryContent } from '../../providers/QueryContent';
import { useInsightsQuery } from './insight-queries';

function InsightGroups({ insights }: { insights: Insight[] }): ReactNode {
  const { t } = useTranslation('insights');
  if (insights.length === 0)
    return <EmptyState icon={Lightbulb} title={t('empty.title')} hint={t('empty.hint')} />;
  const groups = INSIGHT_KINDS.map((kind) => ({
    kind,
    items: insights.filter((insight) => insight.kind === kind),
  }));
  return (
    <ScreenScrollView>
      {groups
        .filter(({ items }) => items.length > 0)
        .map(({ kind, items }) => (
          <Section key={kind} title={t(`kinds.${kind}`)}>
            {items.map(({ id, text }) => (
              <Card key={id}>
                <AppText>{text}</AppText>
              </Card>
            ))}
          </Section>
        ))}
    </ScreenScrollView>
  );
}

export function InsightsTab({ conversation }: { conversation: Conversation }): ReactNode {
  const query = useInsightsQuery(conversation.id);
  return (
    <QueryContent query={query}>{(insights) => <InsightGroups insights={insights} />}</QueryContent>
  );
}
