import { requestRecording } from '@saidso/core/recording/request-recording';
import { useMutation } from '@tanstack/react-query';
import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { describeError } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { ActiveRecording } from './ActiveRecording';
import { ConsentReminder } from './ConsentReminder';
import { DiscardButton } from './DiscardButton';
import { MicrophoneDenied } from './MicrophoneDenied';

export function RecorderScreen(): ReactNode {
  const { t } = useTranslation(['recorder', 'common']);
  const services = useServices();
  const {
    mutate: requestStart,
    data: result,
    error,
  } = useMutation({
    mutationFn: () => requestRecording(services, t('title')),
    meta: { hasInlineError: true },
  });
  useEffect(() => requestStart(), [requestStart]);

  return (
    <Screen>
      <StackHeader title={t('title')}>
        {result?.status === 'started' && <DiscardButton session={result.session} />}
      </StackHeader>
      {!result && !error && <LoadingState />}
      {error && (
        <EmptyState icon={MicOff} title={t('startFailed')} hint={describeError(error)}>
          <Button label={t('common:retry')} onPress={requestStart} />
        </EmptyState>
      )}
      {result?.status === 'permission_denied' && <MicrophoneDenied onGranted={requestStart} />}
      {result?.status === 'consent_reminder_due' && <ConsentReminder onContinue={requestStart} />}
      {result?.status === 'started' && <ActiveRecording session={result.session} />}
    </Screen>
  );
}
