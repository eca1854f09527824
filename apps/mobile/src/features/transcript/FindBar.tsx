import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import type { TranscriptSearch } from './useTranscriptSearch';

export function FindBar({ search }: { search: TranscriptSearch }): ReactNode {
  const { t } = useTranslation('transcript');
  const { text, matchCount, matchIndex, setText, moveMatch } = search;
  return (
    <View className="pr-2 pl-4">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <SearchField
            autoFocus={text === ''}
            label={t('find.label')}
            value={text ?? ''}
            onChangeText={setText}
          />
        </View>
        <Button
          isPinned
          variant="text"
          size="compact"
          label={t('find.done')}
          onPress={() => setText(null)}
        />
      </View>
      {Boolean(text?.trim()) && (
        <View className="flex-row items-center">
          <AppText
            accessibilityLiveRegion="polite"
            variant="caption"
            color="muted"
            className="flex-1"
          >
            {matchCount > 0
              ? t('find.position', { number: matchIndex + 1, matchCount })
              : t('find.none')}
          </AppText>
          <IconButton
            variant="plain"
            icon={ChevronUp}
            label={t('find.previous')}
            disabled={matchCount === 0}
            onPress={() => moveMatch(-1)}
          />
          <IconButton
            variant="plain"
            icon={ChevronDown}
            label={t('find.next')}
            disabled={matchCount === 0}
            onPress={() => moveMatch(1)}
          />
        </View>
      )}
    </View>
  );
}
