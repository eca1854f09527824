import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { FormField, type FormFieldProps } from './FormField';

interface ChoiceFieldProps<Value extends string> extends FormFieldProps {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FormField {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FormField>
  );
}
