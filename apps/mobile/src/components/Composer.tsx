import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';

interface ComposerProps {
  /** Also the placeholder. */
  label: string;
  sendLabel: string;
  stopLabel: string;
  value: string;
  maxLength: number;
  /** Replaces the send button with the stop button. */
  isBusy: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
  onStop: () => void;
}

/** A growing message field with a send button, for the bottom of a screen. */
export function Composer({
  label,
  sendLabel,
  stopLabel,
  isBusy,
  onSend,
  onStop,
  ...inputProps
}: ComposerProps): ReactNode {
  const palette = usePalette();
  const canSend = !isBusy && inputProps.value.trim() !== '';
  return (
    <View className="mx-4 my-2 flex-row items-end gap-2 rounded-2xl border border-primary bg-surface p-1.5 pl-4">
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={canSend ? () => onSend() : undefined}
        className="max-h-30 min-h-11 min-w-0 flex-1 p-3 px-0 font-normal text-[16px] text-foreground"
        {...inputProps}
      />
      {isBusy ? (
        <IconButton isFilled variant="primary" icon={Square} label={stopLabel} onPress={onStop} />
      ) : (
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={sendLabel}
          disabled={!canSend}
          onPress={onSend}
        />
      )}
    </View>
  );
}
