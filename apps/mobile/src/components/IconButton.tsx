import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { ThemedIcon } from './ThemedIcon';

const STYLE_BY_VARIANT = {
  glass: { container: 'border border-border bg-control', color: 'foreground' },
  primary: { container: 'bg-primary', color: 'onPrimary' },
  plain: { container: '', color: 'muted' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof STYLE_BY_VARIANT;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'glass',
  isFilled,
  disabled,
}: IconButtonProps): ReactNode {
  const { container, color } = STYLE_BY_VARIANT[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center overflow-hidden rounded-full active:opacity-70',
        container,
        disabled && 'opacity-60',
      )}
    >
      {variant === 'glass' && isLiquidGlassAvailable() && (
        <GlassView pointerEvents="none" style={StyleSheet.absoluteFill} />
      )}
      <ThemedIcon icon={icon} color={color} isFilled={isFilled} size={isFilled ? 16 : 20} />
    </Pressable>
  );
}
