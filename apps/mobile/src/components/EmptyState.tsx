import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { ThemedIcon } from './ThemedIcon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
}

/** Fills the available space. Its children are actions. */
export function EmptyState({
  icon,
  title,
  hint,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
    >
      <View className="grow items-center justify-center gap-2 p-6">
        <View className="mb-2 h-14 w-14 items-center justify-center rounded-lg bg-primary-fill">
          <ThemedIcon icon={icon} color="primary" size={26} />
        </View>
        <AppText role="heading" variant="title" className="text-center font-semibold">
          {title}
        </AppText>
        <AppText variant="detail" color="muted" className="max-w-xs text-center">
          {hint}
        </AppText>
        <View className="mt-4 w-full max-w-xs gap-3">{children}</View>
      </View>
    </ScrollView>
  );
}
