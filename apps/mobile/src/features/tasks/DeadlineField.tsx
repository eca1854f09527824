import type { CalendarDate } from '@saidso/core/time/calendar-date';
import { addCalendarDays, getLocalDate, getLocalInstantMs } from '@saidso/core/time/local-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { useServices } from '../../providers/services-context';
import { useToday } from '../../providers/useToday';
import { ReminderNotice } from './ReminderNotice';

const SHORTCUTS = [
  { name: 'today', dayCount: 0 },
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
] as const;

interface DeadlineFieldProps {
  value: CalendarDate | null;
  onChange: (deadline: CalendarDate | null) => void;
  isTaskOpen: boolean;
}

export function DeadlineField({ value, onChange, isTaskOpen }: DeadlineFieldProps): ReactNode {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const timeZone = useServices().device.clock.getTimeZone();
  // The system's picker takes an instant. Noon exists on every date, whereas midnight may not.
  const getNoon = (date: CalendarDate): Date => new Date(getLocalInstantMs(date, 12, timeZone));
  return (
    <View>
      <DateField
        mode="date"
        label={t('fields.deadline')}
        addLabel={t('editor.pickDate')}
        value={value === null ? null : getNoon(value)}
        getInitialValue={() => getNoon(addCalendarDays(today, 1))}
        onChange={(instant) => onChange(instant && getLocalDate(instant, timeZone))}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {SHORTCUTS.map(({ name, dayCount }) => {
          const date = addCalendarDays(today, dayCount);
          return (
            <Chip
              key={name}
              label={t(`editor.shortcuts.${name}`)}
              isSelected={date === value}
              accessibilityState={{ selected: date === value }}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
      {value !== null && isTaskOpen && <ReminderNotice deadline={value} />}
    </View>
  );
}
