import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { MAX_PINNED_FONT_SCALE } from '../theme/text-scale';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { ThemedIcon } from './ThemedIcon';

const STYLE_BY_VARIANT = {
  primary: { container: 'border-primary bg-primary', color: 'onPrimary' },
  neutral: { container: 'border-border bg-surface', color: 'foreground' },
  outline: { container: 'border-primary bg-primary-fill', color: 'primary' },
  danger: { container: 'border-danger bg-danger-fill', color: 'danger' },
  text: { container: 'border-transparent', color: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof STYLE_BY_VARIANT;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  /** Limits the scale of the label, for a button that never scrolls away. */
  isPinned?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  isPinned = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { container, color } = STYLE_BY_VARIANT[variant];
  const isCompact = size === 'compact';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'max-w-full flex-row items-center justify-center gap-2 border py-2 active:opacity-70',
        isCompact ? 'min-h-11 rounded-md px-3' : 'min-h-13 rounded-lg px-6',
        container,
        disabled && 'opacity-60',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isLoading && icon && <ThemedIcon icon={icon} color={color} size={isCompact ? 16 : 20} />}
      <AppText
        variant={isCompact ? 'label' : 'rowTitle'}
        color={color}
        maxFontSizeMultiplier={isPinned ? MAX_PINNED_FONT_SCALE : undefined}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
