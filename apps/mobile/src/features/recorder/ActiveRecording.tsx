import { router, useFocusEffect } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { navigateBack } from '../../components/navigate-back';
import { LiveTranscriptCard } from './LiveTranscriptCard';
import { RecorderControls } from './RecorderControls';
import { RecorderNotices } from './RecorderNotices';
import { RecorderStatus } from './RecorderStatus';
import type { SessionProps } from './session-props';

export function ActiveRecording({ session }: SessionProps): ReactNode {
  const { t } = useTranslation('recorder');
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

  return (
    <View className="flex-1 gap-3 px-4 pb-3">
      <View className="flex-1 gap-3 overflow-hidden">
        <RecorderStatus session={session} />
        <RecorderNotices session={session} />
        {isLanguageUnsupported ? (
          <Banner tone="warning" icon={Languages} message={t('notices.unsupportedLanguage')} />
        ) : (
          <LiveTranscriptCard transcriber={session.liveTranscriber} />
        )}
      </View>
      <RecorderControls session={session} />
    </View>
  );
}
