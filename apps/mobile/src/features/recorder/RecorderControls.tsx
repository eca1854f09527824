import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../providers/services-context';
import { ControlButton } from './ControlButton';
import type { SessionProps } from './session-props';

export function RecorderControls({ session }: SessionProps): ReactNode {
  const { t } = useTranslation('recorder');
  const { recorder } = useServices();
  const { capture } = session;
  const phase = useStore(capture.state, (state) => state.phase);
  const markMutation = useMutation({ mutationFn: () => session.addBookmark() });
  const stopMutation = useMutation({ mutationFn: () => recorder.stopRecording() });
  const pauseMutation = useMutation({ mutationFn: () => capture.pauseCapture() });
  const resumeMutation = useMutation({ mutationFn: () => capture.startCapture() });
  const isRecording = phase === 'recording';
  const isStopped = phase === 'stopped';

  return (
    <View className="flex-row justify-center gap-6 pt-1">
      <ControlButton
        icon={Bookmark}
        label={t('mark')}
        disabled={isStopped}
        onPress={markMutation.mutate}
      />
      <ControlButton
        isPrimary
        icon={Square}
        label={t('stop')}
        disabled={isStopped}
        onPress={stopMutation.mutate}
      />
      <ControlButton
        icon={isRecording ? Pause : Mic}
        label={t(isRecording ? 'pause' : 'resume')}
        disabled={isStopped}
        onPress={isRecording ? pauseMutation.mutate : resumeMutation.mutate}
      />
    </View>
  );
}
