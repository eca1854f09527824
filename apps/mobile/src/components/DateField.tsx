import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from './Chip';
import type { DateTimeInputProps } from './date-time-input-context';
import { DateTimeInput } from './DateTimeInput';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';

interface DateFieldProps extends FormFieldProps {
  mode: DateTimeInputProps['mode'];
  value: Date | null;
  onChange: (value: Date | null) => void;
  /** The label of the button shown while `value` is null. */
  addLabel: string;
  /** Returns the value that pressing that button sets. */
  getInitialValue: () => Date;
}

export function DateField({
  mode,
  value,
  onChange,
  addLabel,
  getInitialValue,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField {...field}>
      <View className="flex-row items-center gap-2">
        {value ? (
          <>
            <View className="shrink">
              <DateTimeInput label={field.label} mode={mode} value={value} onChange={onChange} />
            </View>
            <IconButton
              variant="plain"
              icon={X}
              label={t('clearDate')}
              onPress={() => onChange(null)}
            />
          </>
        ) : (
          <Chip icon={CalendarPlus} label={addLabel} onPress={() => onChange(getInitialValue())} />
        )}
      </View>
    </FormField>
  );
}
