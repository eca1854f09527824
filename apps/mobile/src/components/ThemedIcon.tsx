import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/ThemeProvider';
import type { ContentColor } from '../theme/tone';

interface ThemedIconProps {
  icon: LucideIcon;
  color?: ContentColor;
  size?: number;
  isFilled?: boolean;
}

export function ThemedIcon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  isFilled = false,
}: ThemedIconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
        size={size}
        strokeWidth={size < 20 ? 2 : 1.75}
      />
    </View>
  );
}
