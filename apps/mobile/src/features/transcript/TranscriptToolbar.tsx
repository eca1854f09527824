import { type Conversation, QUEUED_STATUSES } from '@saidso/core/conversations/conversation';
import type { Segment } from '@saidso/core/transcripts/segment';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { RetranscribeSheet } from './RetranscribeSheet';
import { SpeakersButton } from './SpeakersButton';

interface TranscriptToolbarProps {
  conversation: Conversation;
  segments: Segment[];
  onFind: () => void;
}

export function TranscriptToolbar({
  conversation,
  segments,
  onFind,
}: TranscriptToolbarProps): ReactNode {
  const { t } = useTranslation('transcript');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canRetranscribe =
    conversation.audioFile !== null &&
    conversation.isTranscribed &&
    !QUEUED_STATUSES.includes(conversation.status);
  return (
    <View className="flex-row items-center gap-2 px-4 py-1">
      <View className="flex-1 flex-row">
        <SpeakersButton conversationId={conversation.id} segments={segments} />
      </View>
      {canRetranscribe && (
        <IconButton
          icon={RefreshCw}
          label={t('retranscription.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {segments.length > 0 && <IconButton icon={Search} label={t('find.label')} onPress={onFind} />}
      {isSheetOpen && (
        <RetranscribeSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
