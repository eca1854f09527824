import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { ThemedIcon } from './ThemedIcon';

interface IconLabelProps extends AppTextProps {
  label: string;
  icon?: LucideIcon;
}

/** One line of small text after an icon of the same color. */
export function IconLabel({
  label,
  icon,
  color = 'muted',
  ...textProps
}: IconLabelProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {icon && <ThemedIcon icon={icon} color={color} size={12} />}
      <AppText variant="caption" color={color} numberOfLines={1} className="shrink" {...textProps}>
        {label}
      </AppText>
    </View>
  );
}
