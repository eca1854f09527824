import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_PINNED_FONT_SCALE } from '../theme/text-scale';
import { AppText } from './AppText';

/** The header of a tab. Its children are the trailing actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
