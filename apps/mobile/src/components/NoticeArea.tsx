import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Holds pinned notices, and scrolls them once they would take over half of its parent's height. */
export function NoticeArea({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      // iOS ignores a tap on the status bar if several scroll views respond to it.
      scrollsToTop={false}
      tabIndex={0}
      className="mb-2 max-h-[50%] shrink grow-0"
    >
      <View className="gap-2 px-4">{children}</View>
    </ScrollView>
  );
}
