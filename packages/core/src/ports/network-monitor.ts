import type { Unsubscribe } from './unsubscribe';

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
