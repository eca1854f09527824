import type { AppLifecycle } from '@saidso/core/ports/app-lifecycle';
import { AppState } from 'react-native';

export const lifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
