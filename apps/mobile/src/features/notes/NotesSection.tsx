import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';

/** Matches the headings of `MarkdownText`. */
export function NotesSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="mt-4 mb-1 gap-2">
      <AppText role="heading" variant="barTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}
