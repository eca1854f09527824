import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PINNED_FONT_SCALE } from '../theme/text-scale';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';

/** The header of a pushed screen. Its children are the trailing actions. */
export function StackHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <IconButton icon={ChevronLeft} label={t('back')} onPress={navigateBack} />
      <AppText
        role="heading"
        variant="barTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className="min-w-11 flex-row justify-center gap-2">{children}</View>
    </View>
  );
}
