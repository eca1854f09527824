import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../theme/ThemeProvider';

export function ExportIndicator(): ReactNode {
  const { t } = useTranslation('share');
  return <ActivityIndicator accessible aria-label={t('preparing')} color={usePalette().primary} />;
}
