import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ThemedIcon } from '../../components/ThemedIcon';
import { mergeClasses } from '../../theme/merge-classes';
import { MAX_PINNED_FONT_SCALE } from '../../theme/text-scale';

interface ControlButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled: boolean;
  isPrimary?: boolean;
}

export function ControlButton({
  icon,
  label,
  onPress,
  disabled,
  isPrimary = false,
}: ControlButtonProps): ReactNode {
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
        className={mergeClasses(
          'items-center justify-center rounded-full',
          isPrimary ? 'h-18 w-18 bg-primary' : 'my-2 h-14 w-14 border border-border bg-control',
        )}
      >
        {isPrimary ? (
          <ThemedIcon isFilled icon={icon} color="onPrimary" size={28} />
        ) : (
          <ThemedIcon icon={icon} size={22} />
        )}
      </View>
      <AppText variant="label" color="secondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}
