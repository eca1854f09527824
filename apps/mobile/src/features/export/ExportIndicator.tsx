import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../../theme/ThemeProvider';

/** Has the size of the icon button that it replaces. */
export function ExportIndicator(): ReactNode {
  const { t } = useTranslation('share');
  const palette = usePalette();
  return (
    <View className="h-11 w-11 items-center justify-center">
      <ActivityIndicator accessible aria-label={t('preparing')} color={palette.primary} />
    </View>
  );
}
