import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '../../theme/ThemeProvider';
import { useNotificationRouting } from './useNotificationRouting';

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  useNotificationRouting();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}
    />
  );
}
