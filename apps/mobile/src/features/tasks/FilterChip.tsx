import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';

interface FilterChipProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** Undefined matches every task. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation('tasks');
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <Chip
        label={valueLabel ?? label}
        aria-label={t('filters.label', { field: label, value: valueLabel ?? t('filters.any') })}
        className="max-w-60"
        trailingIcon={ChevronDown}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        title={label}
        options={[{ value: undefined, label: t('filters.any') }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
