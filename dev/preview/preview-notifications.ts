import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@saidso/core/ports/notifications';

const POLL_INTERVAL_MS = 1_000;

async function getPermission(): Promise<NotificationPermission> {
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Delivers notifications only while the page is open. */
export function createPreviewNotifications(): Notifications {
  const pending = new Map<string, LocalNotification>();
  const tapListeners = new Set<(route: string) => void>();

  setInterval(() => {
    for (const { id, title, body, route, deliveryTimeMs } of pending.values()) {
      if (deliveryTimeMs > Date.now()) continue;
      pending.delete(id);
      new Notification(title, { body }).addEventListener('click', () => {
        for (const listener of tapListeners) listener(route);
      });
    }
  }, POLL_INTERVAL_MS);

  return {
    getPermission,
    requestPermission: () => Notification.requestPermission().then(getPermission),
    openPermissionSettings: async () =>
      alert("Allow notifications in your browser's site settings."),
    listPendingNotifications: async () => [...pending.values()],
    listDeliveredIds: async () => [],
    scheduleNotification: async (notification) => void pending.set(notification.id, notification),
    cancelNotification: async (id) => void pending.delete(id),
    cancelAllNotifications: async () => pending.clear(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
