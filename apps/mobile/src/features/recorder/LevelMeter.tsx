import {
  type AudioCapture,
  STATUS_INTERVAL_MS,
} from '@saidso/core/recording/capture/audio-capture';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { useStore } from 'zustand';

import { usePalette } from '../../theme/ThemeProvider';

const BAR_COUNT = 96;
const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const HEIGHT = 32;
const SILENT_LEVELS = Array.from({ length: BAR_COUNT }, () => 0);

// oxlint-disable-next-line import/no-named-as-default-member -- Reanimated's Jest mock lacks the named export.
const AnimatedPath = Animated.createAnimatedComponent(Path);

function createBarsPath(levels: number[], scrollOffset: number): string {
  'worklet';
  return levels
    .map((level, index) => {
      // Squaring separates speech from room noise, which are close on a decibel scale.
      const barHeight = Math.max(level ** 2 * (HEIGHT - BAR_WIDTH), 0.1);
      const x = (index + 0.5 + scrollOffset) * BAR_PITCH;
      return `M${x} ${(HEIGHT - barHeight) / 2}v${barHeight}`;
    })
    .join('');
}

/** Scrolls the recent input levels from right to left, without rendering in React. */
export function LevelMeter({ capture }: { capture: AudioCapture }): ReactNode {
  const { t } = useTranslation('recorder');
  const palette = usePalette();
  const isRecording = useStore(capture.state, (state) => state.phase === 'recording');
  const levels = useSharedValue(SILENT_LEVELS);
  const scrollOffset = useSharedValue(0);

  useEffect(() => {
    let recentLevels = SILENT_LEVELS;
    return capture.state.subscribe(({ level }) => {
      recentLevels = [...recentLevels.slice(1), level];
      levels.set(recentLevels);
      scrollOffset.set(1);
      scrollOffset.set(withTiming(0, { duration: STATUS_INTERVAL_MS, easing: Easing.linear }));
    });
  }, [capture, levels, scrollOffset]);
  const pathProps = useAnimatedProps(() => ({
    d: createBarsPath(levels.get(), scrollOffset.get()),
  }));

  return (
    <View accessible role="img" aria-label={t('inputLevel')}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${BAR_COUNT * BAR_PITCH} ${HEIGHT}`}
        preserveAspectRatio="xMaxYMid slice"
      >
        <AnimatedPath
          animatedProps={pathProps}
          stroke={isRecording ? palette.primary : palette.muted}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
