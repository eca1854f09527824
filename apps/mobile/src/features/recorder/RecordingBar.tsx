import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { ThemedIcon } from '../../components/ThemedIcon';
import { mergeClasses } from '../../theme/merge-classes';
import { MAX_PINNED_FONT_SCALE } from '../../theme/text-scale';
import { FILL_CLASS_BY_TONE } from '../../theme/tone';
import { TONE_BY_CAPTURE_PHASE } from './phase-tone';
import type { SessionProps } from './session-props';
import { useElapsedTime } from './useElapsedTime';

export const RECORDING_BAR_HEIGHT_POINTS = 44;

export function RecordingBar({ session }: SessionProps): ReactNode {
  const { t } = useTranslation('recorder');
  const insets = useSafeAreaInsets();
  const phase = useStore(session.capture.state, (state) => state.phase);
  const elapsedTime = useElapsedTime(session.capture);
  const status = `${t(`phase.${phase}`)} · ${elapsedTime}`;
  const tone = TONE_BY_CAPTURE_PHASE[phase];
  return (
    <View
      className={mergeClasses('absolute top-0 right-0 left-0 z-10', FILL_CLASS_BY_TONE[tone])}
      style={{ paddingTop: insets.top, paddingRight: insets.right, paddingLeft: insets.left }}
    >
      <Pressable
        role="button"
        aria-label={`${t('return')}, ${status}`}
        onPress={() => router.navigate('/record')}
        className="w-full max-w-2xl flex-row items-center gap-2 self-center px-4 active:opacity-70"
        style={{ height: RECORDING_BAR_HEIGHT_POINTS }}
      >
        <ThemedIcon icon={phase === 'recording' ? Mic : MicOff} color={tone} size={16} />
        <AppText
          variant="label"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          className="flex-1 tabular-nums"
        >
          {status}
        </AppText>
        <AppText variant="label" color={tone} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {t('returnShort')}
        </AppText>
        <ThemedIcon icon={ChevronRight} color={tone} size={16} />
      </Pressable>
    </View>
  );
}
