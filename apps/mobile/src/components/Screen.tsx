import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
}

/** Keeps content clear of system bars and the keyboard, in a readable column on tablets. */
export function Screen({ hasTabBar = false, children }: PropsWithChildren<ScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View className="flex-1 bg-background" style={padding}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="w-full max-w-2xl flex-1 self-center">{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}
