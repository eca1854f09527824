import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { useHasLargeText } from '../theme/text-scale';

interface AccessoryRowProps {
  accessory: ReactNode;
  className?: string;
}

/** Shows `accessory` after its children, or below them if large text needs the full width. */
export function AccessoryRow({
  accessory,
  className,
  children,
}: PropsWithChildren<AccessoryRowProps>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={mergeClasses(
        hasLargeText ? 'items-start gap-1' : 'flex-row items-center gap-3',
        className,
      )}
    >
      <View className={hasLargeText ? 'self-stretch' : 'flex-1'}>{children}</View>
      {accessory}
    </View>
  );
}
