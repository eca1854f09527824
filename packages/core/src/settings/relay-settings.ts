import type { HealthResponse } from '@saidso/contracts/health';
import { createStore } from 'zustand/vanilla';

import type { AgentService } from '../agent/agent-service';
import { AppError, normalizeError } from '../errors/app-error';
import type { KeyValueStore } from '../ports/key-value-store';
import { type RelayConnection, relayConnectionSchema } from './relay-connection';
import { SECURE_STORE_KEYS } from './secure-store-keys';

interface RelaySettingsOptions {
  secureStore: KeyValueStore;
  createAgent: (connection: RelayConnection) => AgentService;
  /** Supplied by an entry point, so it is exempt from the HTTPS requirement. */
  defaultRelay: RelayConnection | null;
}

/** `/health` needs no key, so on a connected device its failure is caused by the URL. */
function throwUrlError(cause: unknown): never {
  const { code, message } = normalizeError(cause);
  if (code === 'offline' || code === 'unexpected') throw cause;
  const hasResponse = code !== 'relay_unreachable' && code !== 'timeout';
  throw new AppError(hasResponse ? 'not_a_relay' : 'relay_url_unreachable', message, { cause });
}

/** Stores the URL and the key as one item, so that a key is never sent to another relay's URL. */
export class RelaySettings {
  readonly state = createStore<{ connection: RelayConnection | null }>(() => ({
    connection: null,
  }));

  private readonly options: RelaySettingsOptions;

  constructor(options: RelaySettingsOptions) {
    this.options = options;
  }

  async loadConnection(): Promise<void> {
    const { secureStore, defaultRelay } = this.options;
    const json = await secureStore.getItem(SECURE_STORE_KEYS.relayConnection);
    this.state.setState({ connection: json === null ? defaultRelay : JSON.parse(json) });
  }

  async saveConnection(connection: RelayConnection): Promise<void> {
    const json = JSON.stringify(relayConnectionSchema.parse(connection));
    await this.options.secureStore.setItem(SECURE_STORE_KEYS.relayConnection, json);
    await this.loadConnection();
  }

  async removeConnection(): Promise<void> {
    await this.options.secureStore.removeItem(SECURE_STORE_KEYS.relayConnection);
    await this.loadConnection();
  }

  /** Checks the URL and then the key, and sends no user content. */
  async testConnection(connection: RelayConnection): Promise<HealthResponse> {
    const agent = this.options.createAgent(connection);
    const health = await agent.getHealth().catch(throwUrlError);
    await agent.listPlatforms();
    return health;
  }
}
