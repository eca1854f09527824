import { getFirstReminderDate } from '@saidso/core/reminders/task-reminder';
import type { CalendarDate } from '@saidso/core/time/calendar-date';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useServices } from '../../providers/services-context';

/** Says whether a task that is due on `deadline` will get its reminder. */
export function ReminderNotice({ deadline }: { deadline: CalendarDate }): ReactNode {
  const { t } = useTranslation('tasks');
  const { device, reminders } = useServices();
  const { status } = useStore(reminders.state);
  const settingsMutation = useMutation({
    mutationFn: () => device.notifications.openPermissionSettings(),
  });
  if (deadline < getFirstReminderDate(device.clock)) return null;
  return (
    <View className="mt-1 items-start">
      <AppText variant="caption" color={status === 'failed' ? 'warning' : 'muted'}>
        {t(`reminders.${status}`)}
      </AppText>
      {status === 'denied' && (
        <Button
          variant="text"
          size="compact"
          label={t('reminders.openSettings')}
          onPress={settingsMutation.mutate}
          className="px-0"
        />
      )}
    </View>
  );
}
