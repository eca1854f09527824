import { isTerminalState } from '@saidso/contracts/bots';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { normalizeError } from '../errors/app-error';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { MeetingBot } from './meeting-bot';
import { type BotServices, syncBot } from './sync-bot';

const ACTIVE_POLL_INTERVAL_MS = 3_000;
const RETRY_INTERVAL_MS = 20_000;
const IDLE_POLL_INTERVAL_MS = 5 * 60_000;

interface TrackerState {
  /** Why the last synchronization of a bot failed. */
  errorCodesByBotId: Record<string, string | undefined>;
}

function getPollDelayMs(bot: MeetingBot, now: Date): number {
  if (isTerminalState(bot.state)) return IDLE_POLL_INTERVAL_MS;
  const leadMs = bot.state === 'scheduled' ? bot.joinAt.getTime() - now.getTime() : 0;
  return Math.min(Math.max(leadMs, ACTIVE_POLL_INTERVAL_MS), IDLE_POLL_INTERVAL_MS);
}

/** Polls the relay for each bot that it holds, and collects finished recordings. */
export class BotTracker {
  readonly state = createStore<TrackerState>(() => ({ errorCodesByBotId: {} }));

  private readonly services: BotServices;
  private readonly mutex = new Mutex();
  private readonly controller = new AbortController();
  private subscriptions: Unsubscribe[] = [];
  private cancelTimer: (() => void) | undefined;

  constructor(services: BotServices) {
    this.services = services;
  }

  startTracking(): void {
    const { connections, device } = this.services;
    const requestSync = (): void => void this.syncBots();
    this.subscriptions = [
      connections.state.subscribe(requestSync),
      device.lifecycle.subscribeToForeground(requestSync),
      device.network.subscribe(requestSync),
    ];
    requestSync();
  }

  async stopTracking(): Promise<void> {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.controller.abort();
    await this.mutex.waitForUnlock();
    this.cancelTimer?.();
  }

  /** Runs never overlap, so a recording is collected once. Never rejects. */
  syncBots(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.controller.signal.aborted) return;
      this.cancelTimer?.();
      // Only a storage error rejects here.
      const delayMs = await this.syncEachBot().catch(() => RETRY_INTERVAL_MS);
      if (delayMs === Infinity) return;
      const { clock } = this.services.device;
      this.cancelTimer = clock.scheduleCallback(delayMs, () => void this.syncBots());
    });
  }

  /** Runs `operation` between two synchronizations. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(operation).finally(() => void this.syncBots());
  }

  /** Resolves with the delay before the next run, which is infinite if no bot needs one. */
  private async syncEachBot(): Promise<number> {
    const { device, stores } = this.services;
    const errorCodesByBotId: TrackerState['errorCodesByBotId'] = {};
    const delaysMs: number[] = [];
    for (const bot of await stores.meetings.listBots()) {
      if (bot.relayCopy === 'deleted') continue;
      try {
        await syncBot(this.services, bot, this.controller.signal);
        delaysMs.push(getPollDelayMs(bot, device.clock.getCurrentTime()));
      } catch (error) {
        const { code } = normalizeError(error);
        errorCodesByBotId[bot.id] = code;
        delaysMs.push(code === 'corrupt_recording' ? Infinity : RETRY_INTERVAL_MS);
      }
    }
    this.state.setState({ errorCodesByBotId });
    return Math.min(...delaysMs);
  }
}
