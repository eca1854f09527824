import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeProvider, useActiveScheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { SheetPanel } from './SheetPanel';
import { ToastOutlet } from './ToastOutlet';

export interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  description?: string;
  /** The main button, which stays visible while the content scrolls. */
  action?: ButtonProps;
  onClose: () => void;
  /** Called on iOS once the sheet has left the screen. */
  onDismiss?: () => void;
}

export function BottomSheet({
  isOpen,
  title,
  description,
  action,
  onClose,
  onDismiss,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const scheme = useActiveScheme();
  const { width, height } = useWindowDimensions();
  // In landscape, a pinned button would leave no space for a field above the keyboard.
  const isActionPinned = height > width;
  const actionButton = action && <Button {...action} isPinned className="mx-6 mt-2 mb-3" />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <ThemeProvider scheme={scheme}>
        {/* On Android, a modal is outside the app's gesture root. */}
        <GestureHandlerRootView>
          <View className="flex-1 bg-scrim">
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              className="grow"
              style={{ minHeight: insets.top + 12 }}
            />
            <SheetPanel title={title} onClose={onClose}>
              <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
                <View className="gap-4 px-6 pt-1 pb-3">
                  {description !== undefined && (
                    <AppText variant="detail" color="muted">
                      {description}
                    </AppText>
                  )}
                  {children}
                </View>
                {!isActionPinned && actionButton}
              </ScrollView>
              {isActionPinned && actionButton}
            </SheetPanel>
            <ToastOutlet edge="top" />
          </View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}
