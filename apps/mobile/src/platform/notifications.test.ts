import { Platform } from 'react-native';

import { notifications } from './notifications';

const mockPendingRequests: { identifier: string; content: unknown; trigger: unknown }[] = [];
const mockGetPermissions = jest.fn();
let mockLastResponse: unknown = null;

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  getAllScheduledNotificationsAsync: async () => mockPendingRequests,
  scheduleNotificationAsync: async (identifier: string, content: unknown, trigger: unknown) =>
    mockPendingRequests.push({ identifier, content, trigger }),
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: async () => null,
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: () => mockGetPermissions(),
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener() {},
  removeListeners() {},
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const NOTIFICATION = {
  id: 'task:1:2030-03-07',
  title: 'Send the deck',
  body: 'Due today',
  route: '/tasks/1',
  deliveryTimeMs: Date.parse('2030-03-07T09:00+07:00'),
};

beforeEach(() => {
  mockPendingRequests.length = 0;
});

test('lists a scheduled notification with the values that it was given', async () => {
  await notifications.scheduleNotification(NOTIFICATION);

  expect(await notifications.listPendingNotifications()).toEqual([NOTIFICATION]);
});

test('a floating time is a zoneless calendar trigger on iOS and an instant on Android', async () => {
  const floatingTime = { year: 2030, month: 3, day: 7, hour: 9, minute: 0 };

  await notifications.scheduleNotification({ ...NOTIFICATION, floatingTime });

  expect(mockPendingRequests[0]?.trigger).toEqual(
    Platform.OS === 'ios'
      ? { type: 'calendar', repeats: false, ...floatingTime }
      : { type: 'date', timestamp: NOTIFICATION.deliveryTimeMs, channelId: 'reminders' },
  );
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is the permission %s', async (status, canAskAgain, expected) => {
  mockGetPermissions.mockResolvedValue({ status, canAskAgain });

  expect(await notifications.getPermission()).toBe(expected);
});

test('reports the tap that launched the app only once', async () => {
  await notifications.scheduleNotification(NOTIFICATION);
  mockLastResponse = { notification: { request: mockPendingRequests[0] } };
  const listener = jest.fn();

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([['/tasks/1']]);
});
