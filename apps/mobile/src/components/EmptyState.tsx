import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactHeight } from '../theme/text-scale';
import { AppText } from './AppText';
import { ScreenScrollView } from './ScreenScrollView';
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
  const isCompact = useIsCompactHeight();
  return (
    <ScreenScrollView className="items-center justify-center gap-2 p-6">
      {!isCompact && (
        <View className="mb-2 h-14 w-14 items-center justify-center rounded-lg bg-primary-fill">
          <ThemedIcon icon={icon} color="primary" size={26} />
        </View>
      )}
      <AppText role="heading" variant="title" className="text-center font-semibold">
        {title}
      </AppText>
      <AppText variant="detail" color="muted" className="max-w-xs text-center">
        {hint}
      </AppText>
      {Boolean(children) && <View className="mt-4 w-full max-w-xs gap-3">{children}</View>}
    </ScreenScrollView>
  );
}
