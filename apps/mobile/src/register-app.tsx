import '@expo/metro-runtime';
import './theme/theme.css';
import type { ServiceOptions } from '@saidso/adapters/create-services';
import { runBackgroundWork } from '@saidso/core/queue/run-background-work';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import type { AppPlatform } from './app-platform';
import { ProviderStack } from './providers/ProviderStack';
import { ServiceHost } from './providers/service-host';

const routes = require.context('../app');

interface AppOptions extends Omit<ServiceOptions, 'device'> {
  platform: AppPlatform;
  /** Wraps the navigator, inside the providers. */
  Wrapper?: ComponentType<PropsWithChildren>;
}

export function registerApp({ platform, Wrapper = Fragment, ...options }: AppOptions): void {
  void preventAutoHideAsync();
  const host = new ServiceHost({ ...options, device: platform.device });

  platform.registerBackgroundWork(async () => runBackgroundWork(await host.getServices()));

  registerRootComponent(() => (
    <ProviderStack platform={platform} host={host}>
      <Wrapper>
        <ExpoRoot context={routes} />
      </Wrapper>
    </ProviderStack>
  ));
}
