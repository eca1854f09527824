import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { Conversation } from '@saidso/core/conversations/conversation';
import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useServices } from '../../providers/services-context';
import { InsightsTab } from '../insights/InsightsTab';
import { SummaryTab } from '../notes/SummaryTab';
import { PlaybackProvider } from '../player/PlaybackProvider';
import { PlayerBar } from '../player/PlayerBar';
import { SavedPlaybackPosition } from '../player/SavedPlaybackPosition';
import { ConversationTasksTab } from '../tasks/ConversationTasksTab';
import { TranscriptTab } from '../transcript/TranscriptTab';
import {
  CONVERSATION_TABS,
  type ConversationTab,
  useConversationParams,
} from './conversation-route';
import { ProcessingStatus } from './ProcessingStatus';
import { StatusBadge } from './StatusBadge';

const COMPONENT_BY_TAB: Record<ConversationTab, ComponentType<{ conversation: Conversation }>> = {
  summary: SummaryTab,
  insights: InsightsTab,
  transcript: TranscriptTab,
  tasks: ConversationTasksTab,
};

export function ConversationDetail({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('conversation');
  const now = useServices().device.clock.getCurrentTime();
  const { tab } = useConversationParams();
  const TabContent = COMPONENT_BY_TAB[tab];
  const metadata = [
    formatDateTime(conversation.createdAt, now),
    formatTimestamp(conversation.durationSec * 1000),
    t(`source.${conversation.source}`),
    ...(conversation.audioFile ? [conversation.format] : []),
  ];
  return (
    <PlaybackProvider conversation={conversation}>
      <View className="gap-3 px-4 pt-1 pb-2">
        <View className="flex-row items-center gap-3">
          <AppText variant="caption" color="muted" className="flex-1">
            {metadata.join(' · ')}
          </AppText>
          <StatusBadge status={conversation.status} />
        </View>
        <ProcessingStatus conversation={conversation} />
        <SegmentedTabs
          tabs={CONVERSATION_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </View>
      <TabContent conversation={conversation} />
      <PlayerBar conversation={conversation} />
      <SavedPlaybackPosition conversation={conversation} />
    </PlaybackProvider>
  );
}
