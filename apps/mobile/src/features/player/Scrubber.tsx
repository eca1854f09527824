import { formatTimestamp } from '@saidso/contracts/timestamp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { MAX_PINNED_FONT_SCALE } from '../../theme/text-scale';
import { usePlayback } from './PlaybackProvider';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  durationMs: number;
  onSkip: (direction: 1 | -1) => void;
}

function TimeLabel({ time }: { time: string }): ReactNode {
  return (
    <AppText
      variant="badge"
      color="secondary"
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      className="tabular-nums"
    >
      {time}
    </AppText>
  );
}

export function Scrubber({ durationMs, onSkip }: ScrubberProps): ReactNode {
  const { t } = useTranslation('transcript');
  const { session } = usePlayback();
  // The player reports four times a second.
  const playedSeconds = useStore(session.state, (state) => Math.floor(state.positionMs / 1000));
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const positionMs = Math.min(draggedMs ?? playedSeconds * 1000, durationMs);
  const percent = (100 * positionMs) / durationMs;
  const times = { position: formatTimestamp(positionMs), duration: formatTimestamp(durationMs) };

  const getPositionMs = (x: number): number =>
    durationMs * Math.min(Math.max(x / trackWidth, 0), 1);
  // `onFinalize` also follows a tap, which never activates the gesture.
  // oxlint-disable-next-line react/capitalized-calls -- `Pan` is a gesture factory, not a component.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => setDraggedMs(getPositionMs(x)))
    .onUpdate(({ x }) => setDraggedMs(getPositionMs(x)))
    .onFinalize(({ x }) => {
      void session.seekTo(getPositionMs(x));
      setDraggedMs(null);
    });

  return (
    <View className="px-4">
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          collapsable={false}
          // iOS derives no trait from `role="slider"`, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationMs / 1000)}
          aria-valuenow={Math.floor(positionMs / 1000)}
          aria-valuetext={t('player.positionValue', times)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSkip(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          className="min-h-11 justify-end gap-2 pt-3"
        >
          <View className="h-1 justify-center rounded-full bg-border">
            <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
            <View
              className="absolute -ml-2 h-4 w-4 rounded-full bg-primary"
              style={{ left: `${percent}%` }}
            />
          </View>
          <View aria-hidden className="-mx-2 flex-row justify-between">
            <TimeLabel time={times.position} />
            <TimeLabel time={times.duration} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
