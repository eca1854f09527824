import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppPlatform } from '../app-platform';
import { DateTimeInputContext } from '../components/date-time-input-context';
import { KeyboardHeightProvider } from '../components/KeyboardHeightProvider';
import { ToastOutlet } from '../components/ToastOutlet';
import { i18n } from '../locales/i18n';
import { FONT_ASSETS } from '../theme/fonts';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { QueryProvider } from './QueryProvider';
import type { ServiceHost } from './service-host';
import { ServiceHostContext } from './services-context';
import { ServicesProvider } from './ServicesProvider';

interface ProviderStackProps {
  platform: AppPlatform;
  host: ServiceHost;
}

export function ProviderStack({
  platform,
  host,
  children,
}: PropsWithChildren<ProviderStackProps>): ReactNode {
  const systemScheme = useColorScheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider scheme={systemScheme === 'light' ? 'light' : 'dark'}>
            <KeyboardHeightProvider>
              <ServiceHostContext value={host}>
                <ServicesProvider>
                  <QueryProvider>
                    <AppearanceProvider applyAppearance={platform.applyAppearance}>
                      <DateTimeInputContext value={platform}>{children}</DateTimeInputContext>
                      <ToastOutlet />
                    </AppearanceProvider>
                  </QueryProvider>
                </ServicesProvider>
              </ServiceHostContext>
            </KeyboardHeightProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
