import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_PINNED_FONT_SCALE } from '../theme/text-scale';
import { usePalette } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { ThemedIcon } from './ThemedIcon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-border bg-surface pr-1 pl-4">
      <ThemedIcon icon={Search} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        className="min-h-11 min-w-0 flex-1 font-normal text-[16px] text-foreground"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
