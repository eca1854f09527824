import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { NoticeArea } from '../../components/NoticeArea';
import { describeErrorCode } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import type { SessionProps } from './session-props';

export function RecorderNotices({ session }: SessionProps): ReactNode {
  const { t } = useTranslation('recorder');
  const { microphone } = useServices().device;
  const isInterrupted = useStore(session.capture.state, (state) => state.phase === 'interrupted');
  const isInputSilent = useStore(session.capture.state, (state) => state.isInputSilent);
  const isStorageLow = useStore(session.state, (state) => state.storageLevel !== 'sufficient');
  const errorCode = useStore(session.liveTranscriber.state, (state) => state.errorCode);
  const isForegroundOnly = !session.allowsBackground;
  return (
    <NoticeArea>
      {isInterrupted && <Banner tone="danger" icon={MicOff} message={t('notices.interrupted')} />}
      {isInputSilent && <Banner tone="warning" icon={MicOff} message={t('notices.silentInput')} />}
      {isStorageLow && <Banner tone="warning" icon={HardDrive} message={t('notices.lowStorage')} />}
      {isForegroundOnly && (
        <Banner tone="warning" icon={BellOff} message={t('notices.foregroundOnly')}>
          <Button
            variant="neutral"
            size="compact"
            label={t('openSettings')}
            onPress={() => void microphone.openPermissionSettings()}
          />
        </Banner>
      )}
      {errorCode !== null && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={
            errorCode === 'offline'
              ? t('notices.offline')
              : t('notices.transcriptDelayed', { reason: describeErrorCode(errorCode) })
          }
        />
      )}
    </NoticeArea>
  );
}
