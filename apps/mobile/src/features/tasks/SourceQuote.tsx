import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { Segment } from '@saidso/core/transcripts/segment';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { ThemedIcon } from '../../components/ThemedIcon';
import { usePlayback } from '../player/PlaybackProvider';

/** Shows the words that a task came from. A tap plays or pauses them. */
export function SourceQuote({ segment, text }: { segment: Segment; text: string }): ReactNode {
  const { t } = useTranslation('tasks');
  const { session, playFrom } = usePlayback();
  const isPlaying = useStore(session.state, (state) => state.isPlaying);
  const actionLabel = isPlaying
    ? t('source.pause')
    : t('source.play', { time: formatTimestamp(segment.startMs) });
  return (
    <Pressable
      role="button"
      onPress={() => (isPlaying ? void session.pause() : playFrom(segment.startMs))}
      className="flex-row gap-3 p-4 active:opacity-70"
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-primary">
        <ThemedIcon isFilled icon={isPlaying ? Pause : Play} color="onPrimary" size={16} />
      </View>
      <View className="flex-1 gap-1">
        <AppText variant="label" color="primary">
          {[actionLabel, segment.speaker].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="detail">“{text}”</AppText>
      </View>
    </Pressable>
  );
}
