import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '../../theme/ThemeProvider';

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}
    />
  );
}
