import { formatTimestamp } from '@saidso/adapters/presenters/format-time';
import type { Conversation } from '@saidso/core/conversations/conversation';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { usePlayback } from './PlaybackProvider';

export function PlayerBar({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('transcript');
  const { session, playFrom } = usePlayback();
  const { isPlaying, positionMs } = useStore(session.state);
  if (!conversation.audioFile) return null;
  return (
    <View className="mx-4 my-2 flex-row items-center gap-3 rounded-2xl border border-border bg-surface p-1.5">
      <IconButton
        variant="primary"
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'pause' : 'play')}
        onPress={() => (isPlaying ? void session.pause() : playFrom(positionMs))}
      />
      <AppText variant="label" color="secondary">
        {formatTimestamp(positionMs)} / {formatTimestamp(conversation.durationSec * 1000)}
      </AppText>
    </View>
  );
}
