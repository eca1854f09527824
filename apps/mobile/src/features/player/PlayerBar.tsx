import type { Conversation } from '@saidso/core/conversations/conversation';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { mergeClasses } from '../../theme/merge-classes';
import { useIsCompactHeight } from '../../theme/text-scale';
import { usePlayback } from './PlaybackProvider';
import { Scrubber } from './Scrubber';
import { SpeedButton } from './SpeedButton';

const SKIP_SECONDS = 10;

export function PlayerBar({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('transcript');
  const { session, playFrom } = usePlayback();
  const isPlaying = useStore(session.state, (state) => state.isPlaying);
  const isCompact = useIsCompactHeight();
  if (!conversation.audioFile || conversation.conversion === 'required') return null;
  const durationMs = conversation.durationSec * 1000;

  function skipAudio(direction: 1 | -1): void {
    const positionMs = session.state.getState().positionMs + direction * SKIP_SECONDS * 1000;
    void session.seekTo(Math.min(Math.max(positionMs, 0), durationMs));
  }

  function togglePlayback(): void {
    const { positionMs } = session.state.getState();
    if (isPlaying) void session.pause();
    else playFrom(positionMs < durationMs ? positionMs : 0);
  }

  const playButton = (
    <IconButton
      isFilled
      variant="primary"
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'pause' : 'play')}
      onPress={togglePlayback}
    />
  );
  const scrubber = <Scrubber durationMs={durationMs} onSkip={skipAudio} />;

  return (
    <Card className="mx-4 my-2 gap-0 rounded-2xl p-1.5">
      {!isCompact && scrubber}
      <View className="flex-row items-center gap-1">
        {isCompact ? (
          <>
            {playButton}
            <View className="flex-1">{scrubber}</View>
          </>
        ) : (
          <>
            <View className="flex-1" />
            <IconButton
              variant="plain"
              icon={RotateCcw}
              label={t('player.skipBack', { seconds: SKIP_SECONDS })}
              onPress={() => skipAudio(-1)}
            />
            {playButton}
            <IconButton
              variant="plain"
              icon={RotateCw}
              label={t('player.skipForward', { seconds: SKIP_SECONDS })}
              onPress={() => skipAudio(1)}
            />
          </>
        )}
        <View className={mergeClasses('items-end', !isCompact && 'flex-1')}>
          <SpeedButton />
        </View>
      </View>
    </Card>
  );
}
