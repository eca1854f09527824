import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { usePalette } from '../theme/ThemeProvider';
import { Chip } from './Chip';
import type { DateTimeInputProps } from './date-time-input-context';

/** Android has no inline picker, and separate dialogs for the date and the time. */
function AndroidPickerButton({
  label,
  mode,
  value,
  onChange,
}: Omit<DateTimeInputProps, 'mode'> & { mode: 'date' | 'time' }): ReactNode {
  const text = format(value, mode === 'date' ? 'PP' : 'p');
  return (
    <Chip
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={() =>
        DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onChange(date) })
      }
    />
  );
}

export function NativeDateTimeInput(props: DateTimeInputProps): ReactNode {
  const palette = usePalette();
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={props.label}
        display="compact"
        mode={props.mode}
        value={props.value}
        accentColor={palette.primary}
        onValueChange={(_event, date) => props.onChange(date)}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <AndroidPickerButton {...props} mode="date" />
      {props.mode === 'datetime' && <AndroidPickerButton {...props} mode="time" />}
    </View>
  );
}
