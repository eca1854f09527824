import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';

const CARD_CLASS = 'gap-2 rounded-md border border-border bg-surface p-4';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={mergeClasses(CARD_CLASS, className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={mergeClasses(CARD_CLASS, 'active:opacity-70', className)}
      {...props}
    />
  );
}
