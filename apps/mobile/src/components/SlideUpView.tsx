import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const START_OFFSET_POINTS = 120;
const DURATION_MS = 200;

/** Slides its children into position on mount. Reanimated skips this under reduced motion. */
export function SlideUpView({ children }: PropsWithChildren): ReactNode {
  const offset = useSharedValue(START_OFFSET_POINTS);
  useEffect(() => offset.set(withTiming(0, { duration: DURATION_MS })), [offset]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[{ flexShrink: 1 }, style]}>{children}</Animated.View>;
}
