import type { NetworkMonitor } from '@saidso/core/ports/network-monitor';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Ignores `isInternetReachable`: a relay on the local network needs no internet. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
