import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { mergeClasses } from '../../theme/merge-classes';
import { usePalette } from '../../theme/ThemeProvider';

interface ControlButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled: boolean;
  isPrimary?: boolean;
}

export function ControlButton({
  icon: Glyph,
  label,
  onPress,
  disabled,
  isPrimary = false,
}: ControlButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-w-20 items-center gap-1 active:opacity-70',
        disabled && 'opacity-60',
      )}
    >
      <View
        aria-hidden
        className={mergeClasses(
          'items-center justify-center rounded-full',
          isPrimary ? 'h-18 w-18 bg-primary' : 'my-2 h-14 w-14 border border-border bg-control',
        )}
      >
        {isPrimary ? (
          <Glyph color={palette.onPrimary} fill={palette.onPrimary} size={28} />
        ) : (
          <Glyph color={palette.foreground} size={22} strokeWidth={1.75} />
        )}
      </View>
      <AppText variant="label" color="secondary" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Pressable>
  );
}
