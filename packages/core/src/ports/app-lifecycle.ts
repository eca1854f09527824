import type { Unsubscribe } from './unsubscribe';

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}
