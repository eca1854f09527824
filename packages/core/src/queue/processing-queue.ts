import { createStore } from 'zustand/vanilla';

import { type AppError, normalizeError } from '../errors/app-error';
import type { ProcessingServices } from '../services';
import { processConversation } from './process-conversation';
import { getBackoffDelayMs, getWaitReason, type WaitReason } from './wait-reason';

/** The second job lets a short import finish while a long one is running. */
const MAX_JOB_COUNT = 2;

/** The user waits for a recording that was just stopped, so imports cannot take its slot. */
const MAX_JOB_COUNT_WITH_RECORDING = 3;

interface QueueState {
  /** Why pending conversations are not being processed. */
  waitReason: WaitReason | null;
  progressByConversationId: Record<string, number | undefined>;
}

/** Processes queued conversations. The database holds all the state that must survive a restart. */
export class ProcessingQueue {
  readonly state = createStore<QueueState>(() => ({
    waitReason: null,
    progressByConversationId: {},
  }));

  private readonly services: ProcessingServices;
  private readonly controllersById = new Map<string, AbortController>();
  /** Has one entry for each running `interruptJob` call, so an id can occur more than once. */
  private readonly interruptedIds: string[] = [];
  private readonly activePromises = new Set<Promise<void>>();
  private cancelRetry: (() => void) | undefined;
  private retryCount = 0;
  private isRateLimited = false;
  private isStopped = false;

  constructor(services: ProcessingServices) {
    this.services = services;
  }

  resumeProcessing(): void {
    this.trackPromise(this.startJobs());
  }

  /** Resolves once every queued conversation is ready, failed or waiting. */
  async waitUntilIdle(): Promise<void> {
    while (this.activePromises.size > 0) await Promise.all(this.activePromises);
  }

  /** Aborts the conversation's job and keeps it from restarting until `operation` ends. */
  async interruptJob(id: string, operation: () => Promise<void>): Promise<void> {
    this.interruptedIds.push(id);
    this.controllersById.get(id)?.abort();
    try {
      await operation();
    } finally {
      this.interruptedIds.splice(this.interruptedIds.indexOf(id), 1);
      this.resumeProcessing();
    }
  }

  async stopProcessing(): Promise<void> {
    this.isStopped = true;
    for (const controller of this.controllersById.values()) controller.abort();
    await this.waitUntilIdle();
    this.cancelRetry?.();
  }

  private trackPromise(promise: Promise<void>): void {
    // Only a storage error rejects here. It changed no status, so a later attempt is safe.
    const trackedPromise = promise
      .catch(() => this.scheduleRetry())
      .finally(() => this.activePromises.delete(trackedPromise));
    this.activePromises.add(trackedPromise);
  }

  private async startJobs(): Promise<void> {
    if (this.isStopped) return;
    if (!(await this.services.device.network.isOnline())) {
      this.state.setState({ waitReason: 'offline' });
      return;
    }
    if (this.state.getState().waitReason === 'offline') this.state.setState({ waitReason: null });
    const queuedConversations = await this.services.stores.conversations.listQueuedConversations();
    if (this.isStopped || this.isRateLimited) return;
    for (const { id, source } of queuedConversations) {
      const maxJobCount = source === 'live' ? MAX_JOB_COUNT_WITH_RECORDING : MAX_JOB_COUNT;
      if (this.controllersById.size >= maxJobCount) continue;
      if (this.controllersById.has(id) || this.interruptedIds.includes(id)) continue;
      this.trackPromise(this.runJob(id));
    }
  }

  private async runJob(id: string): Promise<void> {
    const controller = new AbortController();
    this.controllersById.set(id, controller);
    let isWaiting = false;
    try {
      await processConversation(this.services, id, {
        signal: controller.signal,
        onProgress: (fraction) => {
          this.state.setState({ waitReason: null });
          this.setProgress(id, Math.min(fraction, 1));
        },
      });
      this.retryCount = 0;
    } catch (error) {
      if (!controller.signal.aborted) isWaiting = await this.recordError(id, normalizeError(error));
    } finally {
      this.controllersById.delete(id);
      this.setProgress(id, undefined);
    }
    if (!isWaiting) this.resumeProcessing();
  }

  /** Resolves with whether the conversation waits for a scheduled retry. */
  private async recordError(id: string, error: AppError): Promise<boolean> {
    const { conversations } = this.services.stores;
    const waitReason = getWaitReason(error.code);
    if (!waitReason) {
      await conversations.updateConversation(id, {
        status: 'failed',
        errorCode: error.code,
        errorMsg: error.message,
      });
      return false;
    }
    await conversations.updateConversation(id, { status: 'pending' });
    this.state.setState({ waitReason });
    this.scheduleRetry(error.retryAfterMs);
    this.isRateLimited ||= waitReason === 'relay_busy';
    return true;
  }

  private scheduleRetry(delayMs = getBackoffDelayMs(this.retryCount)): void {
    // The timer for `Retry-After` must not be replaced by a shorter one.
    if (this.isRateLimited) return;
    this.retryCount += 1;
    this.cancelRetry?.();
    this.cancelRetry = this.services.device.clock.scheduleCallback(delayMs, () => {
      this.isRateLimited = false;
      this.resumeProcessing();
    });
  }

  private setProgress(id: string, fraction: number | undefined): void {
    this.state.setState((state) => ({
      progressByConversationId: { ...state.progressByConversationId, [id]: fraction },
    }));
  }
}
