import { createInsightRows, type InsightRow } from '@saidso/adapters/presenters/insight-rows';
import type { Conversation } from '@saidso/core/conversations/conversation';
import type { Insight } from '@saidso/core/insights/insight';
import { FlashList } from '@shopify/flash-list';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../providers/QueryContent';
import { NoSpeechState } from '../conversation/NoSpeechState';
import { useInsightsQuery } from './insight-queries';
import { InsightCard } from './InsightCard';
import { InsightEditSheet } from './InsightEditSheet';
import { InsightGroupHeader } from './InsightGroupHeader';
import { ReanalyseButton } from './ReanalyseButton';

function NoInsightsState({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('insights');
  const isAnalysed = conversation.summary !== null;
  if (!isAnalysed && conversation.status === 'ready') return <NoSpeechState />;
  const state = isAnalysed ? 'empty' : 'pending';
  return (
    <EmptyState icon={Lightbulb} title={t(`${state}.title`)} hint={t(`${state}.hint`)}>
      <ReanalyseButton conversation={conversation} />
    </EmptyState>
  );
}

export function InsightsTab({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('insights');
  const query = useInsightsQuery(conversation.id);
  const [isDismissedExpanded, setIsDismissedExpanded] = useState(false);
  const [insightToEdit, setInsightToEdit] = useState<Insight | null>(null);

  function renderRow(row: InsightRow): ReactNode {
    if (row.type === 'insight')
      return <InsightCard insight={row.insight} onEdit={() => setInsightToEdit(row.insight)} />;
    const { group, insightCount } = row;
    if (group !== 'dismissed')
      return <InsightGroupHeader group={group} insightCount={insightCount} />;
    return (
      <Button
        variant="text"
        size="compact"
        label={isDismissedExpanded ? t('dismissed.hide') : t('dismissed.show', { insightCount })}
        onPress={() => setIsDismissedExpanded(!isDismissedExpanded)}
      />
    );
  }

  if (query.data?.length === 0) return <NoInsightsState conversation={conversation} />;
  return (
    <>
      <QueryContent query={query}>
        {(insights) => (
          <FlashList
            data={createInsightRows(insights, isDismissedExpanded)}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            // Otherwise the list would follow a kept or dismissed card to its new group.
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <View className="px-4 pb-2">{renderRow(item)}</View>}
            ListFooterComponent={<ReanalyseButton conversation={conversation} />}
          />
        )}
      </QueryContent>
      {insightToEdit && (
        <InsightEditSheet insight={insightToEdit} onClose={() => setInsightToEdit(null)} />
      )}
    </>
  );
}
