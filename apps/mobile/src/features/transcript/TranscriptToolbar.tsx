import { type Conversation, QUEUED_STATUSES } from '@saidso/core/conversations/conversation';
import type { Segment } from '@saidso/core/transcripts/segment';
import { computeSpeakingTimes } from '@saidso/core/transcripts/speakers';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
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
  const speakingTimes = useMemo(() => computeSpeakingTimes(segments), [segments]);
  const canRetranscribe =
    conversation.audioFile !== null &&
    conversation.isTranscribed &&
    !QUEUED_STATUSES.includes(conversation.status);
  return (
    <View className="flex-row items-center pr-2 pl-4">
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        {speakingTimes.length > 0 && (
          <SpeakersButton conversationId={conversation.id} speakingTimes={speakingTimes} />
        )}
        {canRetranscribe && (
          <Chip label={t('retranscription.action')} onPress={() => setIsSheetOpen(true)} />
        )}
      </View>
      {segments.length > 0 && (
        <IconButton variant="plain" icon={Search} label={t('find.label')} onPress={onFind} />
      )}
      {isSheetOpen && (
        <RetranscribeSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
