import type { Segment } from '@saidso/core/transcripts/segment';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { usePlayback } from '../player/PlaybackProvider';

/** Also pauses any playback, because its sheet covers the player. */
export function SpeakerSample({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation('transcript');
  const { session, playFrom } = usePlayback();
  const isPlaying = useStore(session.state, (state) => state.isPlaying);
  const { speaker, startMs, text } = segment;
  return (
    <View className="flex-row items-center gap-3">
      {isPlaying ? (
        <IconButton isFilled icon={Pause} label={t('pause')} onPress={() => void session.pause()} />
      ) : (
        <IconButton
          isFilled
          icon={Play}
          label={t('speakers.sample', { speaker })}
          onPress={() => playFrom(startMs)}
        />
      )}
      <AppText variant="detail" color="secondary" numberOfLines={2} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
