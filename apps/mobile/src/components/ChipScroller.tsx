import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';

/** A row of chips that scrolls sideways, up to the edges of the screen. */
export function ChipScroller({ className, ...props }: ViewProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={mergeClasses('shrink-0 grow-0', className)}
    >
      <View className="flex-row gap-2 px-4" {...props} />
    </ScrollView>
  );
}
