import type { Unsubscribe } from './unsubscribe';

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** A wall-clock time with no time zone. `month` starts at 1. */
type FloatingTime = Record<'year' | 'month' | 'day' | 'hour' | 'minute', number>;

export interface LocalNotification {
  /** Starts with the prefix of the feature that scheduled it, such as `task:`. */
  id: string;
  title: string;
  body: string;
  /** The path that opens when the user taps the notification. */
  route: string;
  deliveryTimeMs: number;
  /** Replaces `deliveryTimeMs` on iOS, which then follows time-zone changes by itself. */
  floatingTime?: FloatingTime;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openPermissionSettings(): Promise<void>;
  listPendingNotifications(): Promise<LocalNotification[]>;
  /** Lists the notifications that the system still displays. */
  listDeliveredIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancelNotification(id: string): Promise<void>;
  /** Removes every pending and delivered notification. */
  cancelAllNotifications(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (route: string) => void): Unsubscribe;
}
