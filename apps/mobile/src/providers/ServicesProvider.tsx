import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import type { ServiceHost } from './service-host';
import { ServicesContext, useServiceHost } from './services-context';
import { StorageErrorScreen } from './StorageErrorScreen';

function startServices(host: ServiceHost): void {
  // A failure is rendered from `host.state`.
  host.getServices().then(hideSplashScreen, hideSplashScreen);
}

export function ServicesProvider({ children }: PropsWithChildren): ReactNode {
  const host = useServiceHost();
  const state = useStore(host.state);
  useEffect(() => startServices(host), [host]);

  switch (state.status) {
    case 'starting':
      return (
        <Screen>
          <LoadingState />
        </Screen>
      );
    case 'failed':
      return <StorageErrorScreen error={state.error} onRetry={() => startServices(host)} />;
    case 'ready':
      return <ServicesContext value={state.services}>{children}</ServicesContext>;
  }
}
