import type { AppLifecycle } from '@saidso/core/ports/app-lifecycle';
import type { Clipboard } from '@saidso/core/ports/clipboard';
import type { ConfirmationRequest, Dialogs } from '@saidso/core/ports/dialogs';
import type { KeyValueStore } from '@saidso/core/ports/key-value-store';
import type { NetworkMonitor } from '@saidso/core/ports/network-monitor';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  async isOnline() {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<() => void>();

  subscribeToForeground(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  enterForeground() {
    for (const listener of this.listeners) listener();
  }
}

export class FakeDialogs implements Dialogs {
  readonly requests: ConfirmationRequest[] = [];
  isConfirmed = true;

  async requestConfirmation(request: ConfirmationRequest) {
    this.requests.push(request);
    return this.isConfirmed;
  }
}

export class FakeClipboard implements Clipboard {
  content: { text: string } | { html: string } | undefined;

  async copyText(text: string) {
    this.content = { text };
  }

  async copyHtml(html: string) {
    this.content = { html };
  }
}
