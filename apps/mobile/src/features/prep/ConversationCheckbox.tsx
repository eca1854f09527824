import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ThemedIcon } from '../../components/ThemedIcon';

interface ConversationCheckboxProps {
  title: string;
  description: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function ConversationCheckbox({
  title,
  description,
  isChecked,
  onToggle,
}: ConversationCheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      className="min-h-13 flex-row items-center gap-3 px-4 py-2.5 active:opacity-70"
    >
      <ThemedIcon icon={isChecked ? SquareCheck : Square} color={isChecked ? 'primary' : 'muted'} />
      <View className="flex-1">
        <AppText numberOfLines={2}>{title}</AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {description}
        </AppText>
      </View>
    </Pressable>
  );
}
