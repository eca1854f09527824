import { type ReactNode, useEffect, useId } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useKeyboardHeight } from './KeyboardHeightProvider';
import { hideToast, registerOutlet, useToastStore } from './toast-store';

const TOAST_DURATION_MS = 6_000;

/** Clears the tab bar and the controls above it, and the player. */
const BOTTOM_OFFSET_POINTS = 140;
const TOP_OFFSET_POINTS = 8;

export function ToastOutlet({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }): ReactNode {
  const outletId = useId();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const toast = useToastStore((state) => state.toast);
  const isVisibleOutlet = useToastStore((state) => state.outletIds.at(-1) === outletId);

  useEffect(() => registerOutlet(outletId), [outletId]);
  // A covered outlet keeps its timer, so that opening a sheet does not prolong the toast.
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || !isVisibleOutlet) return null;
  const { message, action } = toast;
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute right-4 left-4"
      style={
        edge === 'top'
          ? { top: insets.top + TOP_OFFSET_POINTS }
          : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET_POINTS }
      }
    >
      <View
        role="status"
        className="min-h-12 w-full max-w-2xl flex-row items-center self-center rounded-lg bg-foreground"
      >
        <AppText variant="detail" color="background" className="flex-1 px-4 py-3">
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 justify-center px-4 active:opacity-70"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="detail" color="background" className="font-bold underline">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
