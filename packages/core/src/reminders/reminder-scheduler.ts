import { createStore } from 'zustand/vanilla';

import type { NotificationPermission } from '../ports/notifications';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { ProcessingServices } from '../services';
import { subscribeToDateChanges } from '../time/subscribe-to-date-changes';
import { reconcileReminders } from './reconcile-reminders';

/** `failed` means that the last reconciliation threw. The next trigger retries it. */
type ReminderStatus = NotificationPermission | 'failed';

/** Reconciles reminders at launch, on foreground, and when a task, the date or the zone changes. */
export class ReminderScheduler {
  readonly state = createStore<{ status: ReminderStatus }>(() => ({ status: 'undetermined' }));

  private readonly services: ProcessingServices;
  private subscriptions: Unsubscribe[] = [];
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;

  constructor(services: ProcessingServices) {
    this.services = services;
  }

  startScheduling(): void {
    const { changes, device } = this.services;
    const requestRun = (): void => void this.updateReminders();
    this.subscriptions = [
      changes.subscribe((topics) => {
        if (topics.includes('tasks')) requestRun();
      }),
      device.lifecycle.subscribeToForeground(requestRun),
      subscribeToDateChanges(device, requestRun),
    ];
    requestRun();
  }

  async stopScheduling(): Promise<void> {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    await this.waitUntilIdle();
  }

  /** Runs never overlap, and calls made during one run share the next. Never rejects. */
  updateReminders(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runReconciliation());
    }
    return this.lastRun;
  }

  waitUntilIdle(): Promise<void> {
    return this.lastRun;
  }

  /** Shows the system's prompt unless the permission is already granted or denied. */
  async requestPermission(): Promise<void> {
    const { notifications } = this.services.device;
    if ((await notifications.getPermission()) !== 'undetermined') return;
    await notifications.requestPermission();
    await this.updateReminders();
  }

  private async runReconciliation(): Promise<void> {
    this.isRunQueued = false;
    try {
      await reconcileReminders(this.services);
      this.state.setState({ status: await this.services.device.notifications.getPermission() });
    } catch {
      this.state.setState({ status: 'failed' });
    }
  }
}
