import type { Conversation } from '@saidso/core/conversations/conversation';
import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useKeyboardHeight } from '../../components/KeyboardHeightProvider';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { InsightsTab } from '../insights/InsightsTab';
import { SummaryTab } from '../notes/SummaryTab';
import { PlaybackProvider } from '../player/PlaybackProvider';
import { PlayerBar } from '../player/PlayerBar';
import { SavedPlaybackPosition } from '../player/SavedPlaybackPosition';
import { ConversationTasksTab } from '../tasks/ConversationTasksTab';
import { TranscriptTab } from '../transcript/TranscriptTab';
import { AnalysisFailure } from './AnalysisFailure';
import {
  CONVERSATION_TABS,
  type ConversationTab,
  useConversationParams,
} from './conversation-route';
import { ConversationMetadata } from './ConversationMetadata';
import { ProcessingStatus } from './ProcessingStatus';

const COMPONENT_BY_TAB: Record<ConversationTab, ComponentType<{ conversation: Conversation }>> = {
  summary: SummaryTab,
  insights: InsightsTab,
  transcript: TranscriptTab,
  tasks: ConversationTasksTab,
};

export function ConversationDetail({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('conversation');
  const { tab } = useConversationParams();
  const TabContent = COMPONENT_BY_TAB[tab];
  const isKeyboardVisible = useKeyboardHeight() > 0;
  // The matches need all the space above the keyboard.
  const isSearching = tab === 'transcript' && isKeyboardVisible;
  return (
    <PlaybackProvider conversation={conversation}>
      {!isSearching && (
        <>
          <ConversationMetadata conversation={conversation} />
          <ProcessingStatus conversation={conversation} />
          <View className="px-4 pb-2">
            <SegmentedTabs
              tabs={CONVERSATION_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={tab}
              onChange={(value) => router.setParams({ tab: value })}
            />
          </View>
        </>
      )}
      <AnalysisFailure conversation={conversation} />
      <View className="min-h-[20%] flex-1">
        <TabContent conversation={conversation} />
      </View>
      {!isSearching && <PlayerBar conversation={conversation} />}
      <SavedPlaybackPosition conversation={conversation} />
    </PlaybackProvider>
  );
}
