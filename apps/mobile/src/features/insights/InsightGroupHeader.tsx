import type { InsightGroup } from '@saidso/adapters/presenters/insight-rows';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ICON_BY_INSIGHT_KIND } from './insight-icons';

interface InsightGroupHeaderProps {
  group: Exclude<InsightGroup, 'dismissed'>;
  insightCount: number;
}

export function InsightGroupHeader({ group, insightCount }: InsightGroupHeaderProps): ReactNode {
  const { t } = useTranslation('insights');
  const isSuggested = group === 'suggested';
  return (
    <View className="gap-1 pt-4">
      <View className="flex-row items-center gap-2">
        <ThemedIcon
          icon={isSuggested ? Sparkles : ICON_BY_INSIGHT_KIND[group]}
          color="secondary"
          size={16}
        />
        <AppText role="heading" variant="rowTitle" className="shrink">
          {isSuggested ? t('suggested.title') : t(`kinds.${group}`)}
        </AppText>
        <AppText variant="detail" color="muted">
          {insightCount}
        </AppText>
      </View>
      {isSuggested && (
        <AppText variant="caption" color="muted">
          {t('suggested.hint')}
        </AppText>
      )}
    </View>
  );
}
