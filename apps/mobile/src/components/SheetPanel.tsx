import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PINNED_FONT_SCALE } from '../theme/text-scale';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useKeyboardHeight } from './KeyboardHeightProvider';

const START_OFFSET_POINTS = 120;
const DRAG_ACTIVATION_POINTS = 10;
const CLOSE_THRESHOLD_POINTS = 80;
const TIMING = { duration: 200 };

interface SheetPanelProps {
  title: string;
  onClose: () => void;
}

/**
 * Slides up on mount, and calls `onClose` when its header is dragged down.
 * Reanimated skips the slide under reduced motion.
 */
export function SheetPanel({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const offset = useSharedValue(START_OFFSET_POINTS);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  // oxlint-disable-next-line react/capitalized-calls -- `Pan` is a gesture factory, not a component.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_POINTS)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      // A sheet with unsaved changes stays open.
      offset.set(withTiming(0, TIMING));
      if (translationY > CLOSE_THRESHOLD_POINTS) onClose();
    });

  return (
    <Animated.View
      style={[{ flexShrink: 1, paddingLeft: insets.left, paddingRight: insets.right }, offsetStyle]}
    >
      <View
        onAccessibilityEscape={onClose}
        className="w-full max-w-2xl shrink self-center rounded-t-2xl bg-background"
        style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="gap-2 px-6 py-2">
            <View className="h-1 w-10 self-center rounded-full bg-border" />
            <View className="flex-row items-center gap-3">
              <AppText
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                className="flex-1"
              >
                {title}
              </AppText>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
