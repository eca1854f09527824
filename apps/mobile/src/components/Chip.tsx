import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { AppText } from './AppText';
import { ThemedIcon } from './ThemedIcon';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
}

/** The pill is 36 points high inside a 44-point touch target. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  className,
  ...props
}: ChipProps): ReactNode {
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Pressable
      role="button"
      className={mergeClasses(
        'min-h-11 max-w-full justify-center py-1 active:opacity-70',
        className,
      )}
      {...props}
    >
      <View
        className={mergeClasses(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary-fill' : 'border-border bg-control',
          trailingIcon && 'gap-1 pr-2.5',
        )}
      >
        {icon && <ThemedIcon icon={icon} color={color} size={14} />}
        <AppText variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <ThemedIcon icon={trailingIcon} color={color} size={14} />}
      </View>
    </Pressable>
  );
}
