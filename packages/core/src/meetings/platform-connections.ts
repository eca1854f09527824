import { MEETING_PLATFORMS, type MeetingPlatform } from '@saidso/contracts/meeting-link';
import type { TokenResponse } from '@saidso/contracts/sign-in';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { AppError, normalizeError } from '../errors/app-error';
import type { ProcessingServices } from '../services';
import { SECURE_STORE_KEYS } from '../settings/secure-store-keys';
import { authorizePlatform } from './authorize-platform';

/** The relay may use an access token for the whole admission period. */
const MIN_TOKEN_LIFETIME_MS = 15 * 60_000;

const KEY_BY_PLATFORM = {
  zoom: SECURE_STORE_KEYS.zoomConnection,
  meet: SECURE_STORE_KEYS.meetConnection,
};

type Connection =
  | { status: 'connected'; accessToken: string; refreshToken: string; expiresAtMs: number }
  | { status: 'disconnected' | 'expired' };

export type ConnectionStatus = Connection['status'];

export function isTokenError(error: unknown): boolean {
  return normalizeError(error).code === 'invalid_platform_token';
}

/** Owns the platforms' tokens, which are kept only in the secure store. */
export class PlatformConnections {
  readonly state = createStore<Record<MeetingPlatform, ConnectionStatus>>(() => ({
    zoom: 'disconnected',
    meet: 'disconnected',
  }));

  private readonly services: ProcessingServices;
  /** Zoom invalidates a refresh token when it is used, so refreshes must not overlap. */
  private readonly mutex = new Mutex();

  constructor(services: ProcessingServices) {
    this.services = services;
  }

  async loadStatuses(): Promise<void> {
    for (const platform of MEETING_PLATFORMS) {
      this.state.setState({ [platform]: (await this.readConnection(platform)).status });
    }
  }

  /** Resolves with false if the user cancels or declines. */
  async connectPlatform(platform: MeetingPlatform): Promise<boolean> {
    const tokens = await authorizePlatform(this.services, platform);
    if (tokens) await this.mutex.runExclusive(() => this.saveTokens(platform, tokens));
    return tokens !== null;
  }

  /** Always removes the tokens from the device. Resolves with false if they may still be valid. */
  async revokeTokens(platform: MeetingPlatform): Promise<boolean> {
    const { agent, device } = this.services;
    const isRevoked = await this.callWithToken(platform, (token) =>
      agent.revokeTokens(platform, token),
    )
      .then(() => true)
      // A token that the platform rejects is already invalid.
      .catch(isTokenError);
    await this.mutex.runExclusive(() => device.secureStore.removeItem(KEY_BY_PLATFORM[platform]));
    this.state.setState({ [platform]: 'disconnected' });
    return isRevoked;
  }

  /** Refreshes and retries once after a 401. A second 401 marks the connection `expired`. */
  async callWithToken<Result>(
    platform: MeetingPlatform,
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      const token = await this.getAccessToken(platform);
      return await sendRequest(token).catch(async (error: unknown) => {
        if (!isTokenError(error)) throw error;
        return sendRequest(await this.getAccessToken(platform, token));
      });
    } catch (error) {
      if (isTokenError(error) && this.state.getState()[platform] === 'connected') {
        await this.saveConnection(platform, { status: 'expired' });
      }
      throw error;
    }
  }

  private getAccessToken(platform: MeetingPlatform, rejectedToken?: string): Promise<string> {
    const { agent, device } = this.services;
    return this.mutex.runExclusive(async () => {
      const connection = await this.readConnection(platform);
      if (connection.status !== 'connected') {
        throw new AppError('invalid_platform_token', `${platform} is ${connection.status}`);
      }
      const lifetimeMs = connection.expiresAtMs - device.clock.getCurrentTime().getTime();
      if (lifetimeMs > MIN_TOKEN_LIFETIME_MS && connection.accessToken !== rejectedToken) {
        return connection.accessToken;
      }
      const tokens = await agent.refreshTokens(platform, connection.refreshToken);
      await this.saveTokens(platform, tokens);
      return tokens.accessToken;
    });
  }

  private async readConnection(platform: MeetingPlatform): Promise<Connection> {
    const json = await this.services.device.secureStore.getItem(KEY_BY_PLATFORM[platform]);
    return json === null ? { status: 'disconnected' } : JSON.parse(json);
  }

  private saveTokens(
    platform: MeetingPlatform,
    { expiresInSeconds, ...tokens }: TokenResponse,
  ): Promise<void> {
    const nowMs = this.services.device.clock.getCurrentTime().getTime();
    const expiresAtMs = nowMs + expiresInSeconds * 1000;
    return this.saveConnection(platform, { status: 'connected', ...tokens, expiresAtMs });
  }

  private async saveConnection(platform: MeetingPlatform, connection: Connection): Promise<void> {
    const { secureStore } = this.services.device;
    await secureStore.setItem(KEY_BY_PLATFORM[platform], JSON.stringify(connection));
    this.state.setState({ [platform]: connection.status });
  }
}
