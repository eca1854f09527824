import type { LiveTranscriber } from '@saidso/core/recording/live-transcriber';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { MAX_PINNED_FONT_SCALE } from '../../theme/text-scale';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useLiveUpdates } from './useLiveUpdates';

interface TranscriptLine {
  text: string;
  isFinal: boolean;
}

/** Follows new text unless the user has scrolled up by more than this fraction of the card. */
const FOLLOW_OPTIONS = { autoscrollToBottomThreshold: 0.3 };

function renderLine({ item }: { item: TranscriptLine }): ReactElement {
  return (
    <AppText
      testID={item.isFinal ? 'final-text' : 'partial-text'}
      color={item.isFinal ? 'emphasis' : 'muted'}
      className="px-4 pb-3 text-lg"
    >
      {item.text}
    </AppText>
  );
}

/** Final text is black, so the card is light in both schemes. */
export function LiveTranscriptCard({ transcriber }: { transcriber: LiveTranscriber }): ReactNode {
  const { t } = useTranslation('recorder');
  const listRef = useRef<FlashListRef<TranscriptLine>>(null);
  const segments = useStore(transcriber.state, (state) => state.segments);
  const partial = useStore(transcriber.state, (state) => state.partial);
  const isCatchingUp = useStore(transcriber.state, (state) => state.isCatchingUp);
  const isUnavailable = useStore(transcriber.state, (state) => state.errorCode !== null);
  useLiveUpdates(transcriber);
  const lines = segments.map(({ text }) => ({ text, isFinal: true }));
  if (partial) lines.push({ text: partial, isFinal: false });

  return (
    <ThemeProvider scheme="light">
      <View className="mx-4 flex-1 overflow-hidden rounded-xl border border-border bg-surface">
        <View className="min-h-12 flex-row items-center justify-between px-4 py-3">
          <AppText
            role="heading"
            variant="label"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            className="shrink"
          >
            {t('transcript.title')}
          </AppText>
          {isCatchingUp && <Badge tone="primary" label={t('transcript.catchingUp')} />}
        </View>
        {lines.length === 0 ? (
          <ScreenScrollView className="py-0">
            <AppText color="muted">
              {t(isUnavailable ? 'transcript.unavailable' : 'transcript.listening')}
            </AppText>
          </ScreenScrollView>
        ) : (
          <FlashList
            ref={listRef}
            tabIndex={0}
            data={lines}
            renderItem={renderLine}
            maintainVisibleContentPosition={FOLLOW_OPTIONS}
            onLoad={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        )}
      </View>
    </ThemeProvider>
  );
}
