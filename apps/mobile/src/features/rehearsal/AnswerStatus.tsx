import type { RehearsalStep } from '@saidso/core/rehearsal/rehearsal-session';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { VoiceOrb } from '../../components/VoiceOrb';
import { describeError } from '../../providers/describe-error';
import { useElapsedTime } from '../recorder/useElapsedTime';

function RecordingStatus({ capture }: Extract<RehearsalStep, { phase: 'recording' }>): ReactNode {
  const { t } = useTranslation('rehearsal');
  const elapsedTime = useElapsedTime(capture);
  const isInterrupted = useStore(capture.state, ({ phase }) => phase === 'interrupted');
  return (
    <View className="items-center gap-1">
      <AppText role="timer" variant="display" className="tabular-nums">
        {elapsedTime}
      </AppText>
      <AppText variant="detail" color={isInterrupted ? 'warning' : 'primary'}>
        {t(isInterrupted ? 'interrupted' : 'listening')}
      </AppText>
    </View>
  );
}

/** The voice orb, above what is happening to the answer. */
export function AnswerStatus({
  step,
  isSpeaking,
}: {
  step: RehearsalStep;
  isSpeaking: boolean;
}): ReactNode {
  const { t } = useTranslation('rehearsal');
  if (step.phase === 'scoring_failed') {
    return <Banner tone="danger" title={t('scoringFailed')} message={describeError(step.error)} />;
  }
  const idleMode = isSpeaking ? 'speaking' : 'idle';
  return (
    <>
      {step.phase === 'asking' && step.error && (
        <Banner tone="warning" message={describeError(step.error)} />
      )}
      <View className="grow items-center justify-center gap-6">
        <View className="w-27">
          <VoiceOrb mode={step.phase === 'recording' ? 'listening' : idleMode} />
        </View>
        {step.phase === 'recording' ? (
          <RecordingStatus {...step} />
        ) : (
          <AppText role="status" variant="detail" color="muted" className="max-w-xs text-center">
            {t(step.phase === 'scoring' ? 'scoring' : 'askingHint')}
          </AppText>
        )}
      </View>
    </>
  );
}
