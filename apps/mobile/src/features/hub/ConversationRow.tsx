import { INSIGHT_KINDS } from '@saidso/contracts/analyse';
import type { SearchResult } from '@saidso/core/search/search-conversations';
import type { CalendarDate } from '@saidso/core/time/calendar-date';
import { containsText } from '@saidso/core/transcripts/find-in-transcript';
import { router } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { useServices } from '../../providers/services-context';
import { openConversation, openSegment } from '../conversation/conversation-route';
import { StatusBadge } from '../conversation/StatusBadge';
import { ICON_BY_INSIGHT_KIND } from '../insights/insight-icons';
import { HighlightedText } from './HighlightedText';
import { MatchSnippet } from './MatchSnippet';
import { RowCaption } from './RowCaption';
import { RowStatus } from './RowStatus';

interface ConversationRowProps extends SearchResult {
  searchText: string;
  today: CalendarDate;
}

// Each refetch gives every conversation a new identity, because React Query cannot compare dates.
export const ConversationRow = memo(function ConversationRow({
  conversation,
  match,
  searchText,
  today,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation('hub');
  const { recorder } = useServices();
  const { id, title, status, insightCounts } = conversation;
  const insightKinds = INSIGHT_KINDS.filter((kind) => insightCounts[kind]);

  function openRow(): void {
    // The Hub matches separate words, but the transcript's search matches only a whole phrase.
    const phrase = match && containsText(match.text, searchText) ? searchText : undefined;
    if (match?.segment) openSegment(id, match.segment.id, phrase);
    else if (recorder.state.getState().session?.conversationId === id) router.navigate('/record');
    else openConversation(id);
  }

  return (
    <PressableCard className="mb-2 gap-1" onPress={openRow}>
      <View className="flex-row gap-3">
        <HighlightedText
          variant="rowTitle"
          numberOfLines={2}
          className="flex-1"
          text={title}
          searchText={searchText}
        />
        <StatusBadge status={status} />
      </View>
      <RowCaption conversation={conversation} today={today} />
      <RowStatus conversation={conversation} />
      {match && <MatchSnippet match={match} searchText={searchText} />}
      {!match && insightKinds.length > 0 && (
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          {insightKinds.map((kind) => (
            <Badge
              key={kind}
              icon={ICON_BY_INSIGHT_KIND[kind]}
              label={t(`insightCounts.${kind}`, { count: insightCounts[kind] ?? 0 })}
            />
          ))}
        </View>
      )}
    </PressableCard>
  );
}, isDeepEqual);
