import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { VoiceOrb } from '../../components/VoiceOrb';
import { useHasLargeText } from '../../theme/text-scale';
import { LevelMeter } from './LevelMeter';
import { useMarksQuery } from './mark-queries';
import { TONE_BY_CAPTURE_PHASE } from './phase-tone';
import type { SessionProps } from './session-props';
import { useElapsedTime } from './useElapsedTime';

export function RecorderStatus({ session }: SessionProps): ReactNode {
  const { t } = useTranslation('recorder');
  const phase = useStore(session.capture.state, (state) => state.phase);
  const elapsedTime = useElapsedTime(session.capture);
  const { data: marks = [] } = useMarksQuery(session.conversationId);
  const hasLargeText = useHasLargeText();
  const bookmarkCount = marks.filter((mark) => mark.kind === 'bookmark').length;
  return (
    <View className="flex-row items-center gap-3 px-4">
      {!hasLargeText && (
        <View className="w-[32%] max-w-32 p-2">
          <VoiceOrb mode={phase === 'recording' ? 'listening' : 'idle'} />
        </View>
      )}
      <View className="flex-1 gap-1">
        <View role="status" aria-live="polite" className="flex-row flex-wrap gap-1.5">
          <Badge label={t(`phase.${phase}`)} tone={TONE_BY_CAPTURE_PHASE[phase]} />
          {bookmarkCount > 0 && (
            <Badge
              icon={Bookmark}
              tone="primary"
              label={t('markCount', { count: bookmarkCount })}
            />
          )}
        </View>
        <AppText
          role="timer"
          numberOfLines={1}
          adjustsFontSizeToFit
          // Scaled up from 44 points, it would displace the transcript.
          allowFontScaling={false}
          className="font-semibold text-5xl tabular-nums"
        >
          {elapsedTime}
        </AppText>
        <LevelMeter capture={session.capture} />
      </View>
    </View>
  );
}
