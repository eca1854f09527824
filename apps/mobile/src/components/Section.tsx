import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="label" color="muted">
        {title}
      </AppText>
      {children}
    </View>
  );
}
