import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../providers/services-context';

export function useNotificationRouting(): void {
  const { notifications } = useServices().device;
  // `navigate` could reuse an open editor's screen and discard its unsaved changes.
  useEffect(() => notifications.subscribeToTaps((route) => router.push(route)), [notifications]);
}
