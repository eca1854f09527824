import { getDisplayStatus } from '@saidso/adapters/presenters/conversation-status';
import { INSIGHT_KINDS } from '@saidso/contracts/analyse';
import type { SearchResult } from '@saidso/core/search/search-conversations';
import type { CalendarDate } from '@saidso/core/time/calendar-date';
import { containsText } from '@saidso/core/transcripts/find-in-transcript';
import { router } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessoryRow } from '../../components/AccessoryRow';
import { PressableCard } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { useServices } from '../../providers/services-context';
import { openMoment } from '../conversation/conversation-route';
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
  const { id, title, insightCounts } = conversation;
  const insightKinds = INSIGHT_KINDS.filter((kind) => insightCounts[kind]);

  function openRow(): void {
    // The Hub matches separate words, but the transcript's search matches only a whole phrase.
    const phrase = match && containsText(match.text, searchText) ? searchText : undefined;
    if (recorder.state.getState().session?.conversationId === id) router.navigate('/record');
    else openMoment(id, match?.segment, phrase);
  }

  return (
    <PressableCard className="mb-2 gap-1" onPress={openRow}>
      <AccessoryRow accessory={<StatusBadge status={getDisplayStatus(conversation)} />}>
        <HighlightedText
          variant="rowTitle"
          numberOfLines={2}
          text={title}
          searchText={searchText}
        />
      </AccessoryRow>
      <RowCaption conversation={conversation} today={today} />
      <RowStatus conversation={conversation} />
      {match && <MatchSnippet match={match} searchText={searchText} />}
      {!match && insightKinds.length > 0 && (
        <View className="mt-1.5 flex-row flex-wrap gap-x-2.5 gap-y-1">
          {insightKinds.map((kind) => (
            <IconLabel
              key={kind}
              variant="badge"
              color="secondary"
              icon={ICON_BY_INSIGHT_KIND[kind]}
              label={t(`insightCounts.${kind}`, { count: insightCounts[kind] ?? 0 })}
            />
          ))}
        </View>
      )}
    </PressableCard>
  );
}, isDeepEqual);
