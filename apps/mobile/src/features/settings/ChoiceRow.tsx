import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ListRow } from '../../components/ListRow';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  description?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ icon, ...sheetProps }: ChoiceRowProps<Value>): ReactNode {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        value={options.find((option) => option.value === value)?.label}
        trailingIcon={ChevronRight}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
