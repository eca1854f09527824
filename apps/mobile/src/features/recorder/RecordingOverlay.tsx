import { usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { showToast } from '../../components/toast-store';
import { useServices } from '../../providers/services-context';
import { RECORDING_BAR_HEIGHT_POINTS, RecordingBar } from './RecordingBar';
import { useInterruptionNotification } from './useInterruptionNotification';

/**
 * Shows the active recording above every other screen. The bar enlarges the top inset instead of
 * moving the navigator, because keyboard avoidance assumes that a screen starts at the window's top.
 */
export function RecordingOverlay({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('recorder');
  const session = useStore(useServices().recorder.state, (state) => state.session);
  const hasBar = usePathname() !== '/record' && session !== null;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasBar ? { ...insets, top: insets.top + RECORDING_BAR_HEIGHT_POINTS } : insets),
    [hasBar, insets],
  );

  useInterruptionNotification(session);
  useEffect(
    () =>
      session?.state.subscribe(({ storageLevel, outcome }) => {
        if (storageLevel === 'critical' && outcome) showToast({ message: t('stoppedForStorage') });
      }),
    [session, t],
  );

  return (
    <View className="flex-1">
      {hasBar && <RecordingBar session={session} />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
