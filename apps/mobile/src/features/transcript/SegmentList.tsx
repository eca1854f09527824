import { listSegmentMarks } from '@saidso/core/recording/mark';
import { containsText } from '@saidso/core/transcripts/find-in-transcript';
import type { Segment } from '@saidso/core/transcripts/segment';
import { FlashList } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useConversationParams } from '../conversation/conversation-route';
import { usePlayback } from '../player/PlaybackProvider';
import { useMarksQuery } from '../recorder/mark-queries';
import { MarkChips } from '../recorder/MarkChips';
import { SegmentMenu } from './SegmentMenu';
import { SegmentRow } from './SegmentRow';
import { useCurrentSegmentIndex } from './useCurrentSegmentIndex';
import { useSegmentScrolling } from './useSegmentScrolling';
import type { TranscriptSearch } from './useTranscriptSearch';

interface SegmentListProps {
  segments: Segment[];
  search: TranscriptSearch;
}

export function SegmentList({ segments, search }: SegmentListProps): ReactNode {
  const { t } = useTranslation('transcript');
  const { playFrom } = usePlayback();
  const { data: marks = [] } = useMarksQuery(useConversationParams().id);
  const playbackIndex = useCurrentSegmentIndex(segments);
  const { listProps, isFollowing, resumeFollowing, scrollToPlayback } = useSegmentScrolling(
    playbackIndex,
    search.segmentIndex,
  );
  const [menu, setMenu] = useState<{ segment: Segment; isOpen: boolean } | null>(null);

  const playSegment = useCallback(
    (segment: Segment) => {
      // The player is hidden while the keyboard is visible.
      Keyboard.dismiss();
      resumeFollowing();
      playFrom(segment.startMs);
    },
    [playFrom, resumeFollowing],
  );
  const openMenu = useCallback((segment: Segment) => setMenu({ segment, isOpen: true }), []);

  return (
    <View className="flex-1">
      <FlashList
        {...listProps}
        data={segments}
        keyExtractor={(segment) => segment.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <AppText variant="caption" color="muted" className="px-4 py-1">
            {t('segment.instructions')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <>
            <SegmentRow
              segment={item}
              isCurrent={index === playbackIndex || index === search.segmentIndex}
              // A row without a match then skips rendering while the user types.
              searchText={search.text && containsText(item.text, search.text) ? search.text : ''}
              onPress={playSegment}
              onLongPress={openMenu}
            />
            <MarkChips marks={listSegmentMarks(marks, segments, index)} />
          </>
        )}
      />
      {!isFollowing && (
        <Button
          isPinned
          size="compact"
          icon={LocateFixed}
          label={t('follow')}
          className="absolute bottom-2 self-center rounded-full px-4"
          onPress={() => {
            resumeFollowing();
            scrollToPlayback();
          }}
        />
      )}
      {menu && <SegmentMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </View>
  );
}
