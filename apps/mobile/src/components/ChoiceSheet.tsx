import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { BottomSheetProps } from './BottomSheet';
import { MenuSheet } from './MenuSheet';

interface ChoiceSheetProps<Value> extends Omit<BottomSheetProps, 'onDismiss'> {
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <MenuSheet
      {...sheetProps}
      items={options.map((option) => ({
        role: 'radio',
        'aria-checked': option.value === value,
        label: option.label,
        description: option.description,
        trailingIcon: option.value === value ? Check : undefined,
        onPress: () => onChange(option.value),
      }))}
    />
  );
}
