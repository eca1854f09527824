import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { TextMatch } from '@saidso/core/search/text-search-store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HighlightedText } from './HighlightedText';

interface MatchSnippetProps {
  match: TextMatch;
  searchText: string;
}

export function MatchSnippet({
  match: { segment, text },
  searchText,
}: MatchSnippetProps): ReactNode {
  const { t } = useTranslation('hub');
  const source = segment
    ? [formatTimestamp(segment.startMs), segment.speaker].filter(Boolean).join(' · ')
    : t('search.summary');
  return (
    <View className="mt-2 gap-0.5 border-l-2 border-primary pl-3">
      <AppText variant="badge" color="muted" numberOfLines={1}>
        {source}
      </AppText>
      <HighlightedText
        variant="detail"
        color="secondary"
        numberOfLines={3}
        text={text}
        searchText={searchText}
      />
    </View>
  );
}
