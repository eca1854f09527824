import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

const KeyboardHeightContext = createContext(0);

/** Returns how much of the window the keyboard covers, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const reportedHeight = use(KeyboardHeightContext);
  const insets = useSafeAreaInsets();
  // Android's height excludes the navigation bar below the keyboard.
  return IS_IOS || reportedHeight === 0 ? reportedHeight : reportedHeight + insets.bottom;
}

/** Listens at the root, because a sheet that opens above a visible keyboard receives no event. */
export function KeyboardHeightProvider({ children }: PropsWithChildren): ReactNode {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', () => setHeight(0)),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, []);
  return <KeyboardHeightContext value={height}>{children}</KeyboardHeightContext>;
}
