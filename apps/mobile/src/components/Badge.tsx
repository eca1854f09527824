import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { FILL_CLASS_BY_TONE, type Tone } from '../theme/tone';
import { AppText } from './AppText';
import { ThemedIcon } from './ThemedIcon';

/** A larger label would be truncated, because it has a single line. */
const MAX_FONT_SCALE = 1.6;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A non-interactive chip. */
export function Badge({ label, tone = 'secondary', icon }: BadgeProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        FILL_CLASS_BY_TONE[tone],
      )}
    >
      {icon && <ThemedIcon icon={icon} color={tone} size={12} />}
      <AppText
        variant="badge"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
}
