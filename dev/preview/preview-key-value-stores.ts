import type { KeyValueStore } from '@saidso/core/ports/key-value-store';
import { createStore, del, get, set } from 'idb-keyval';

interface EncryptedItem {
  cryptoKey: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

export function createPreviewPreferences(storageName: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${storageName}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${storageName}/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${storageName}/${key}`),
  };
}

/** Encrypts each value under a non-extractable WebCrypto key. */
export function createPreviewSecureStore(storageName: string): KeyValueStore {
  const store = createStore(`${storageName}-secure-store`, 'items');
  return {
    async getItem(key) {
      const item = await get<EncryptedItem>(key, store);
      if (!item) return null;
      const plaintext = await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv: item.iv },
        item.cryptoKey,
        item.ciphertext,
      );
      return new TextDecoder().decode(plaintext);
    },
    async setItem(key, value) {
      const cryptoKey = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
        'encrypt',
        'decrypt',
      ]);
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const ciphertext = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        cryptoKey,
        new TextEncoder().encode(value),
      );
      await set(key, { cryptoKey, iv, ciphertext } satisfies EncryptedItem, store);
    },
    removeItem: (key) => del(key, store),
  };
}
