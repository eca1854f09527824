import { router, useFocusEffect } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { navigateBack } from '../../components/navigate-back';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { LiveTranscriptCard } from './LiveTranscriptCard';
import { RecorderControls } from './RecorderControls';
import { RecorderNotices } from './RecorderNotices';
import { RecorderStatus } from './RecorderStatus';
import type { SessionProps } from './session-props';

export function ActiveRecording({ session }: SessionProps): ReactNode {
  const { t } = useTranslation('recorder');
  const { width, height } = useWindowDimensions();
  const id = session.conversationId;
  const outcome = useStore(session.state, (state) => state.outcome);
  const isLanguageUnsupported = useStore(session.state, (state) => state.isLanguageUnsupported);
  // Low storage and Android's notification also end a session, without a press on this screen.
  useFocusEffect(
    useCallback(() => {
      if (outcome === 'kept') router.replace({ pathname: '/conversations/[id]', params: { id } });
      if (outcome === 'discarded') navigateBack();
    }, [id, outcome]),
  );

  const status = <RecorderStatus session={session} />;
  const controls = <RecorderControls session={session} />;
  const transcript = (
    <View className="flex-1">
      <RecorderNotices session={session} />
      {isLanguageUnsupported ? (
        <ScreenScrollView className="py-0">
          <Banner tone="warning" icon={Languages} message={t('notices.unsupportedLanguage')} />
        </ScreenScrollView>
      ) : (
        <LiveTranscriptCard transcriber={session.liveTranscriber} />
      )}
    </View>
  );

  if (width > height) {
    return (
      <View className="flex-1 flex-row pb-3">
        <View className="flex-1 justify-between">
          {status}
          {controls}
        </View>
        {transcript}
      </View>
    );
  }
  return (
    <View className="flex-1 gap-2 pb-3">
      {status}
      {transcript}
      {controls}
    </View>
  );
}
