import type { Microphone } from '@saidso/core/ports/microphone';
import {
  getRecordingPermissionsAsync,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { startFileRecorder } from './file-recorder';
import { RECORDER_CONFIG } from './recorder-config';

/** Android 13. From here on, expo-audio's foreground service requires notification permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export const microphone: Microphone = {
  format: RECORDER_CONFIG.format,
  directory: RECORDER_CONFIG.directory,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  async requestBackgroundPermission() {
    const needsPermission =
      Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL;
    return !needsPermission || (await requestNotificationPermissionsAsync()).granted;
  },

  openPermissionSettings: () => openSettings(),
  startRecorder: startFileRecorder,
};
