import { RECORDING_RETENTION_MS } from '@saidso/contracts/bots';
import type { MeetingPlatform } from '@saidso/contracts/meeting-link';

import { RelayError } from '../../relay-error';
import { getTimeMs } from '../clock';
import type { PlatformClient } from '../platform-client';
import { Bot, type BotDependencies } from './bot';
import type { BotRecord } from './bot-record';

const TICK_INTERVAL_MS = 250;
const MAINTENANCE_INTERVAL_MS = 60_000;
const MAX_BOT_COUNT = 1_000;

interface SchedulerDependencies extends BotDependencies {
  platforms: Partial<Record<MeetingPlatform, PlatformClient>>;
  maxConcurrentCalls: number;
}

/** Holds every bot, starts each at its join time, and deletes it after the retention period. */
export class BotScheduler {
  private readonly dependencies: SchedulerDependencies;
  private readonly botsById = new Map<string, Bot>();
  private tickTimer: NodeJS.Timeout | undefined;
  private maintenance = Promise.resolve();
  private nextMaintenanceMs = 0;

  constructor(dependencies: SchedulerDependencies) {
    this.dependencies = dependencies;
  }

  /** A replica without platform credentials must not modify another replica's spool. */
  private get isEnabled(): boolean {
    return Object.keys(this.dependencies.platforms).length > 0;
  }

  async loadBots(): Promise<void> {
    if (!this.isEnabled) return;
    for (const storedBot of await this.dependencies.spool.loadBots()) {
      this.botsById.set(storedBot.record.id, new Bot(storedBot, this.dependencies));
    }
  }

  startScheduling(): void {
    if (!this.isEnabled) return;
    this.tickTimer = setInterval(() => this.runTick(), TICK_INTERVAL_MS);
    this.runTick();
  }

  async close(): Promise<void> {
    clearInterval(this.tickTimer);
    await this.maintenance;
    await Promise.all(this.listBots().map((bot) => bot.suspendBot()));
  }

  listBots(): Bot[] {
    return [...this.botsById.values()];
  }

  /** A wrong secret is indistinguishable from an unknown id. */
  getBot(id: string, secretHash: string): Bot {
    const bot = this.botsById.get(id);
    if (bot?.record.secretHash !== secretHash) {
      throw new RelayError('unknown_bot', 'No bot has this id and X-Bot-Secret');
    }
    return bot;
  }

  /** Returns the existing bot if `record.id` was added before. */
  async addBot(record: BotRecord): Promise<Bot> {
    if (this.botsById.has(record.id)) return this.getBot(record.id, record.secretHash);
    if (this.botsById.size >= MAX_BOT_COUNT) {
      throw new RelayError('relay_busy', `The relay already holds ${MAX_BOT_COUNT} bots`);
    }
    await this.dependencies.spool.saveRecord(record);
    const bot =
      this.botsById.get(record.id) ?? new Bot({ record, chunkCount: 0 }, this.dependencies);
    this.botsById.set(record.id, bot);
    return bot;
  }

  async deleteBot(bot: Bot): Promise<void> {
    this.botsById.delete(bot.record.id);
    await bot.endBot('cancelled');
    await this.dependencies.spool.deleteBot(bot.record.id);
  }

  private runTick(): void {
    const nowMs = getTimeMs(this.dependencies.clock);
    for (const bot of this.botsById.values()) {
      if (bot.isDue) this.startBot(bot, nowMs);
      else bot.enforceTimeouts();
    }
    if (nowMs < this.nextMaintenanceMs) return;
    this.nextMaintenanceMs = nowMs + MAINTENANCE_INTERVAL_MS;
    this.maintenance = this.maintenance
      .then(() => this.runMaintenance(nowMs))
      .catch(this.dependencies.logError);
  }

  private startBot(bot: Bot, nowMs: number): void {
    const { platforms, maxConcurrentCalls } = this.dependencies;
    const platform = platforms[bot.record.platform];
    const callCount = this.listBots().filter(({ isAttending }) => isAttending).length;
    if (!platform) void bot.endBot('relay_error');
    else if (nowMs >= bot.record.admissionDeadlineMs) {
      void bot.endBot(callCount < maxConcurrentCalls ? 'missed' : 'relay_busy');
    } else if (callCount < maxConcurrentCalls) bot.joinMeeting(platform);
  }

  private async runMaintenance(nowMs: number): Promise<void> {
    for (const bot of this.listBots()) {
      const { state, endReason, endedAtMs = nowMs } = bot.record;
      if (nowMs - endedAtMs >= RECORDING_RETENTION_MS) await this.deleteBot(bot);
      // A crash or a full disk can interrupt finalization.
      else if (state === 'processing' && endReason) await bot.endBot(endReason);
    }
    await this.dependencies.spool.deleteExpiredOrphans(nowMs);
  }
}
