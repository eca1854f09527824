import { listSegmentMarks } from '@saidso/core/recording/mark';
import type { Segment } from '@saidso/core/transcripts/segment';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useConversationParams } from '../conversation/conversation-route';
import { usePlayback } from '../player/PlaybackProvider';
import { useMarksQuery } from '../recorder/mark-queries';
import { MarkChips } from '../recorder/MarkChips';
import { SegmentMenu } from './SegmentMenu';
import { SegmentRow } from './SegmentRow';
import { useCurrentSegmentIndex } from './useCurrentSegmentIndex';
import type { TranscriptSearch } from './useTranscriptSearch';

/** Leaves part of the previous segment in view. */
const SCROLL_VIEW_POSITION = 0.2;

interface SegmentListProps {
  segments: Segment[];
  search: TranscriptSearch;
}

/** Keeps the current match in view, or else the playing segment until the user scrolls away. */
export function SegmentList({ segments, search }: SegmentListProps): ReactNode {
  const { t } = useTranslation('transcript');
  const { session, playFrom } = usePlayback();
  const isPlaying = useStore(session.state, (state) => state.isPlaying);
  const { data: marks = [] } = useMarksQuery(useConversationParams().id);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Segment>>(null);
  const playbackIndex = useCurrentSegmentIndex(segments);
  const [initialIndex] = useState(playbackIndex);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasScrolledAway, setHasScrolledAway] = useState(false);
  const [menu, setMenu] = useState<{ segment: Segment; isOpen: boolean } | null>(null);

  const currentIndex = search.segmentIndex ?? playbackIndex;
  const isFollowing = !isPlaying || !hasScrolledAway || search.segmentIndex !== undefined;
  useEffect(() => {
    if (!isLoaded || !isFollowing || currentIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: currentIndex,
      viewPosition: SCROLL_VIEW_POSITION,
      animated: !isMotionReduced,
    });
  }, [isLoaded, isFollowing, currentIndex, isMotionReduced]);

  const playSegment = useCallback(
    (segment: Segment) => {
      setHasScrolledAway(false);
      playFrom(segment.startMs);
    },
    [playFrom],
  );
  const openMenu = useCallback((segment: Segment) => setMenu({ segment, isOpen: true }), []);

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={segments}
        keyExtractor={(segment) => segment.id}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setHasScrolledAway(isPlaying)}
        ListHeaderComponent={
          <AppText variant="caption" color="muted" className="px-4 py-1">
            {t('segment.instructions')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <>
            <SegmentRow
              segment={item}
              isCurrent={index === currentIndex}
              searchText={search.text ?? ''}
              onPress={playSegment}
              onLongPress={openMenu}
            />
            <MarkChips marks={listSegmentMarks(marks, segments, index)} />
          </>
        )}
      />
      {!isFollowing && (
        <Button
          size="compact"
          icon={LocateFixed}
          label={t('follow')}
          className="absolute bottom-2 self-center rounded-full px-4"
          onPress={() => setHasScrolledAway(false)}
        />
      )}
      {menu && <SegmentMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </View>
  );
}
