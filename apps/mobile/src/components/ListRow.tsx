import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { AccessoryRow } from './AccessoryRow';
import { AppText } from './AppText';
import { ThemedIcon } from './ThemedIcon';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  trailingIcon,
  isDestructive = false,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const valueText = value !== undefined && (
    <AppText variant="detail" color="muted">
      {value}
    </AppText>
  );
  const content = (
    <View className="min-h-13 flex-row items-center gap-3 px-4 py-2.5">
      {icon && <ThemedIcon icon={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      <AccessoryRow accessory={valueText} className="flex-1">
        <AppText color={isDestructive ? 'danger' : 'foreground'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </AccessoryRow>
      {trailingIcon && (
        <ThemedIcon icon={trailingIcon} color={props['aria-checked'] ? 'primary' : 'muted'} />
      )}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70" {...props}>
      {content}
    </Pressable>
  );
}
