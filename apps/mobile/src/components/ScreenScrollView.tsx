import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';

export function ScreenScrollView({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <View className={mergeClasses('grow gap-6 p-4 pb-8', className)}>{children}</View>
    </ScrollView>
  );
}
