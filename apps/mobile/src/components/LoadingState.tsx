import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../theme/ThemeProvider';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-1 items-center justify-center p-6">
      <ActivityIndicator accessible aria-label={t('loading')} color={palette.muted} />
    </View>
  );
}
