import { formatTimestamp } from '@saidso/adapters/presenters/format-time';
import type { Segment } from '@saidso/core/transcripts/segment';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { usePlayback } from '../player/PlaybackProvider';

export function SegmentRow({ segment }: { segment: Segment }): ReactNode {
  const { playFrom } = usePlayback();
  return (
    <Pressable
      role="button"
      onPress={() => playFrom(segment.startMs)}
      className="gap-1 px-4 py-2.5 active:opacity-70"
    >
      <View className="flex-row gap-2">
        <AppText variant="label" color="primary">
          {formatTimestamp(segment.startMs)}
        </AppText>
        <AppText variant="label" color="secondary">
          {segment.speaker}
        </AppText>
      </View>
      <AppText>{segment.text}</AppText>
    </Pressable>
  );
}
