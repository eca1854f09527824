import { formatTimestamp } from '@saidso/contracts/timestamp';
import { splitTextByMatches } from '@saidso/core/transcripts/find-in-transcript';
import type { Segment } from '@saidso/core/transcripts/segment';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { mergeClasses } from '../../theme/merge-classes';

interface SegmentRowProps {
  segment: Segment;
  isCurrent: boolean;
  searchText: string;
  onPress: (segment: Segment) => void;
  onLongPress: (segment: Segment) => void;
}

export const SegmentRow = memo(function SegmentRow({
  segment,
  isCurrent,
  searchText,
  onPress,
  onLongPress,
}: SegmentRowProps): ReactNode {
  const { t } = useTranslation('transcript');
  return (
    <Pressable
      role="button"
      aria-current={isCurrent}
      accessibilityHint={t('segment.hint')}
      accessibilityActions={[{ name: 'longpress', label: t('segment.actions') }]}
      onAccessibilityAction={() => onLongPress(segment)}
      onPress={() => onPress(segment)}
      onLongPress={() => onLongPress(segment)}
      className={mergeClasses(
        'mx-2 gap-1 rounded-md px-2 py-2.5 active:opacity-70',
        isCurrent ? 'bg-primary-fill' : 'bg-background',
      )}
    >
      <View className="flex-row gap-2">
        <AppText variant="label" color="primary" className="tabular-nums">
          {formatTimestamp(segment.startMs)}
        </AppText>
        <AppText variant="label" color="secondary" numberOfLines={1} className="flex-1">
          {segment.speaker}
        </AppText>
      </View>
      <AppText>
        {splitTextByMatches(segment.text, searchText).map(({ start, text, isMatch }) =>
          isMatch ? (
            <AppText key={start} color="onPrimary" className="bg-primary">
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </Pressable>
  );
});
