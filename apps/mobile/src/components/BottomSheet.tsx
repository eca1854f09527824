import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeProvider, useActiveScheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SlideUpView } from './SlideUpView';
import { ToastOutlet } from './ToastOutlet';

export interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  description?: string;
  onClose: () => void;
  /** Called on iOS once the sheet has left the screen. */
  onDismiss?: () => void;
}

export function BottomSheet({
  isOpen,
  title,
  description,
  onClose,
  onDismiss,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scheme = useActiveScheme();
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
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="grow"
            style={{ minHeight: insets.top + 24 }}
          />
          <SlideUpView>
            <View
              onAccessibilityEscape={onClose}
              className="w-full max-w-2xl shrink self-center rounded-t-2xl bg-background"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="mt-3 h-1 w-10 self-center rounded-full bg-border" />
              <View className="flex-row items-center gap-3 px-6 py-3">
                <AppText role="heading" variant="title" numberOfLines={2} className="flex-1">
                  {title}
                </AppText>
                <IconButton icon={X} label={t('close')} onPress={onClose} />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-4 px-6 pb-6">
                  {description !== undefined && (
                    <AppText variant="detail" color="muted">
                      {description}
                    </AppText>
                  )}
                  {children}
                </View>
              </ScrollView>
            </View>
          </SlideUpView>
          <ToastOutlet edge="top" />
        </KeyboardAvoidingView>
      </ThemeProvider>
    </Modal>
  );
}
