import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ORB_COLORS } from '../theme/palette';

const CYCLE_MS_BY_MODE = { idle: 2_600, listening: 1_800, speaking: 1_050 };

/** Decorative, and as wide as its parent. Reanimated does not run the animation under reduced motion. */
export function VoiceOrb({ mode }: { mode: keyof typeof CYCLE_MS_BY_MODE }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: CYCLE_MS_BY_MODE[mode] / 2 };
    progress.set(withRepeat(withSequence(withTiming(1, timing), withTiming(0, timing)), -1));
    return () => cancelAnimation(progress);
  }, [mode, progress]);
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.92, 1.18]) }],
  }));
  const coreStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.96, 1.04]) }],
  }));

  return (
    <View
      aria-hidden
      className="aspect-square w-full items-center justify-center"
      style={{ opacity: mode === 'idle' ? 0.5 : 1 }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
        <View className="flex-1 rounded-full" style={{ backgroundColor: ORB_COLORS.halo }} />
      </Animated.View>
      <Animated.View style={[{ width: '80%', height: '80%' }, coreStyle]}>
        <View className="flex-1 overflow-hidden rounded-full">
          <LinearGradient
            colors={ORB_COLORS.gradient}
            start={{ x: 0.25, y: 0 }}
            end={{ x: 0.75, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </Animated.View>
    </View>
  );
}
