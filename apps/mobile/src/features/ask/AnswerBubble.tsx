import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MarkdownText } from '../../components/MarkdownText';
import { usePalette } from '../../theme/ThemeProvider';

/** Shows progress while `markdown` is empty. */
export function AnswerBubble({ markdown }: { markdown: string }): ReactNode {
  const { t } = useTranslation('ask');
  const palette = usePalette();
  return (
    <View className="mr-10 ml-4 rounded-2xl rounded-bl-sm border border-border bg-surface px-4 py-2">
      {markdown === '' ? (
        <View className="flex-row items-center gap-3 py-1">
          <ActivityIndicator aria-hidden color={palette.muted} />
          <AppText color="muted" className="flex-1">
            {t('searching')}
          </AppText>
        </View>
      ) : (
        <MarkdownText markdown={markdown} />
      )}
    </View>
  );
}
