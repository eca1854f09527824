import type { KeyValueStore } from '../ports/key-value-store';
import { SECURE_STORE_KEYS } from './secure-store-keys';
import type { SettingsStore } from './settings-store';

export interface RelayConnection {
  url: string;
  key: string;
}

export async function readRelayConnection(
  settings: SettingsStore,
  secureStore: KeyValueStore,
): Promise<RelayConnection | null> {
  const { relayUrl: url } = await settings.getSettings();
  const key = await secureStore.getItem(SECURE_STORE_KEYS.relayKey);
  return url && key ? { url, key } : null;
}
