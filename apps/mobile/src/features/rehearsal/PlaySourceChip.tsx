import type { BriefSource } from '@saidso/contracts/brief';
import type { Segment } from '@saidso/core/transcripts/segment';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip } from '../../components/Chip';
import { useServices } from '../../providers/services-context';
import { PlaybackProvider, usePlayback } from '../player/PlaybackProvider';
import { useMomentQuery } from '../prep/brief-queries';

function SegmentChip({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation('rehearsal');
  const { speechSynthesizer } = useServices().device;
  const { session, playFrom } = usePlayback();
  const { startMs, endMs, speaker } = segment;
  const isPlaying = useStore(session.state, (state) => state.isPlaying);
  const isPastEnd = useStore(session.state, (state) => state.positionMs >= endMs);
  useEffect(() => {
    if (isPastEnd) void session.pause();
  }, [isPastEnd, session]);

  function playSegment(): void {
    void speechSynthesizer.stopSpeaking();
    playFrom(startMs);
  }

  const playLabel = speaker ? t('hearSpeaker', { speaker }) : t('hearMoment');
  return (
    <Chip
      isSelected
      icon={isPlaying ? Square : Play}
      label={isPlaying ? t('stopMoment') : playLabel}
      onPress={isPlaying ? () => void session.pause() : playSegment}
      className="-mt-3 self-start"
    />
  );
}

/** Plays the recorded words that a question came from, if it came from a conversation. */
export function PlaySourceChip({ source }: { source: BriefSource }): ReactNode {
  const moment = useMomentQuery(source).data;
  if (!moment?.segment) return null;
  return (
    <PlaybackProvider conversation={{ id: moment.conversationId }}>
      <SegmentChip segment={moment.segment} />
    </PlaybackProvider>
  );
}
