import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '../../theme/ThemeProvider';
import { ProcessingWakeLock } from '../conversation/ProcessingWakeLock';
import { RecordingOverlay } from '../recorder/RecordingOverlay';
import { useNotificationRouting } from './useNotificationRouting';

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  useNotificationRouting();
  return (
    <RecordingOverlay>
      <ProcessingWakeLock />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // iOS 26 goes back on a swipe from anywhere, which competes with the scrubber and task rows.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: palette.background },
        }}
      />
    </RecordingOverlay>
  );
}
