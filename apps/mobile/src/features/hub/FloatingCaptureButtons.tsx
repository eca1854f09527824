import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/ThemeProvider';
import { CaptureButtons } from './CaptureButtons';

/** The list fades out behind the buttons. */
export function FloatingCaptureButtons(): ReactNode {
  const { background } = usePalette();
  const transparentBackground = `${background}00`;
  return (
    <View
      pointerEvents="box-none"
      className="absolute right-0 bottom-0 left-0 flex-row-reverse gap-2 p-4"
    >
      <LinearGradient
        pointerEvents="none"
        colors={[transparentBackground, background]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <CaptureButtons isPinned className="rounded-full px-4" />
    </View>
  );
}
