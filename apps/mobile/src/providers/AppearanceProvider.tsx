import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import type { AppPlatform } from '../app-platform';
import { ThemeProvider, useActiveScheme } from '../theme/ThemeProvider';
import { usePreferencesQuery } from './preferences-queries';

/** Overrides the system's color scheme with the user's preference. */
export function AppearanceProvider({
  applyAppearance,
  children,
}: PropsWithChildren<Pick<AppPlatform, 'applyAppearance'>>): ReactNode {
  const systemScheme = useActiveScheme();
  const preferences = usePreferencesQuery();
  const appearance = preferences.data?.appearance ?? 'system';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => applyAppearance(appearance), [applyAppearance, appearance]);

  if (preferences.isPending) return null;
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
