import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';

interface ActionBarProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** The main actions of a screen, pinned below its scrolling content. */
export function ActionBar({ primary, secondary }: ActionBarProps): ReactNode {
  return (
    <View className="flex-row gap-2 border-t border-border px-4 py-2">
      {secondary && <Button {...secondary} isPinned variant="neutral" className="flex-1 px-3" />}
      <Button {...primary} isPinned className="flex-1 px-3" />
    </View>
  );
}
