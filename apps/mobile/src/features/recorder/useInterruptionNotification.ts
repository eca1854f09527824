import type { RecordingSession } from '@saidso/core/recording/recording-session';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services-context';

const NOTIFICATION_ID = 'recording:interrupted';

/** An interruption that ends within this time needs no notification. */
const DELAY_MS = 10_000;

/** iOS can suspend the app during a call, and recording then resumes only once it is opened. */
export function useInterruptionNotification(session: RecordingSession | null): void {
  const { t } = useTranslation('recorder');
  const { clock, notifications } = useServices().device;

  useEffect(() => {
    async function scheduleNotification(): Promise<void> {
      if ((await notifications.getPermission()) !== 'granted') return;
      await notifications.scheduleNotification({
        id: NOTIFICATION_ID,
        title: t('notification.title'),
        body: t('notification.body'),
        // `/record` would start a new recording if the app had been killed meanwhile.
        route: '/',
        deliveryTimeMs: clock.getCurrentTime().getTime() + DELAY_MS,
      });
    }
    return session?.capture.state.subscribe(({ phase }, { phase: previousPhase }) => {
      if (phase === previousPhase) return;
      if (phase === 'interrupted') void scheduleNotification();
      if (previousPhase === 'interrupted') void notifications.cancelNotification(NOTIFICATION_ID);
    });
  }, [clock, notifications, session, t]);
}
