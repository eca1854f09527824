import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@saidso/core/ports/notifications';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  hasOpenedSettings = false;
  readonly pending = new Map<string, LocalNotification>();
  readonly deliveredIds = new Set<string>();
  private readonly tapListeners = new Set<(route: string) => void>();
  private launchRoute: string | undefined;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.permission = this.promptResult;
    return this.permission;
  }

  async openPermissionSettings() {
    this.hasOpenedSettings = true;
  }

  async listPendingNotifications() {
    return [...this.pending.values()];
  }

  async listDeliveredIds() {
    return [...this.deliveredIds];
  }

  async scheduleNotification(notification: LocalNotification) {
    this.pending.set(notification.id, notification);
  }

  async cancelNotification(id: string) {
    this.pending.delete(id);
    this.deliveredIds.delete(id);
  }

  async cancelAllNotifications() {
    this.pending.clear();
    this.deliveredIds.clear();
  }

  subscribeToTaps(listener: (route: string) => void) {
    this.tapListeners.add(listener);
    if (this.launchRoute !== undefined) listener(this.launchRoute);
    this.launchRoute = undefined;
    return () => void this.tapListeners.delete(listener);
  }

  deliverPendingNotifications() {
    for (const id of this.pending.keys()) this.deliveredIds.add(id);
    this.pending.clear();
  }

  /** With no subscriber, this is the tap that launches the app. */
  tapNotification({ route }: Pick<LocalNotification, 'route'>) {
    if (this.tapListeners.size === 0) this.launchRoute = route;
    for (const listener of this.tapListeners) listener(route);
  }
}
