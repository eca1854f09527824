import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@saidso/core/ports/notifications';
import { openSettings } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '../locales/i18n';

const ANDROID_CHANNEL_ID = 'reminders';

/** Stored with the notification, because each platform reports triggers in a different form. */
const notificationDataSchema = z.object({
  route: z.string(),
  deliveryTimeMs: z.number(),
});

/** Android 13 reports the status `denied` before its first prompt; `canAskAgain` tells them apart. */
function convertPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('tasks:reminders.channelName'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function createTrigger({
  deliveryTimeMs,
  floatingTime,
}: LocalNotification): ExpoNotifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  // A calendar trigger without `timezone` follows the device's zone. Android has no such trigger.
  if (Platform.OS === 'ios' && floatingTime) return { type: CALENDAR, ...floatingTime };
  return { type: DATE, date: deliveryTimeMs, channelId: ANDROID_CHANNEL_ID };
}

export const notifications: Notifications = {
  getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  openPermissionSettings: () => openSettings(),

  async listPendingNotifications() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      ...notificationDataSchema.parse(content.data),
    }));
  },

  async listDeliveredIds() {
    const delivered = await ExpoNotifications.getPresentedNotificationsAsync();
    return delivered.map(({ request }) => request.identifier);
  },

  async scheduleNotification(notification) {
    const { id, title, body, route, deliveryTimeMs } = notification;
    await createAndroidChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route, deliveryTimeMs } },
      trigger: createTrigger(notification),
    });
  },

  async cancelNotification(id) {
    await ExpoNotifications.cancelScheduledNotificationAsync(id);
    await ExpoNotifications.dismissNotificationAsync(id);
  },

  async cancelAllNotifications() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
      const { data } = notificationDataSchema.safeParse(
        response?.notification.request.content.data,
      );
      if (!data) return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(data.route);
    }
    reportTap(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};

// Without a handler, a notification that is delivered while the app is open is discarded.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});
