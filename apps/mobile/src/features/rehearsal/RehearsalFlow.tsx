import type { Brief, BriefVersion } from '@saidso/core/briefs/brief';
import { RehearsalSession } from '@saidso/core/rehearsal/rehearsal-session';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useServices } from '../../providers/services-context';
import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { MAX_PINNED_FONT_SCALE } from '../../theme/text-scale';
import { MicrophoneDenied } from '../recorder/MicrophoneDenied';
import { AnswerStatus } from './AnswerStatus';
import { Coaching } from './Coaching';
import { PlaySourceChip } from './PlaySourceChip';
import { RehearsalControls } from './RehearsalControls';
import { RehearsalResults } from './RehearsalResults';
import { useSpokenText } from './useSpokenText';

/** A longer question in large type would push the timer off a small screen. */
const MAX_LARGE_QUESTION_LENGTH = 140;

interface RehearsalFlowProps {
  brief: Brief;
  version: BriefVersion;
  speaksQuestions: boolean;
}

export function RehearsalFlow({ brief, version, speaksQuestions }: RehearsalFlowProps): ReactNode {
  const { t } = useTranslation('rehearsal');
  const services = useServices();
  const createSession = (): RehearsalSession =>
    new RehearsalSession(services, brief, version.questions);
  const [session, setSession] = useState(createSession);
  useEffect(() => () => void session.resetQuestion(), [session]);

  const { questionIndex, step } = useStore(session.state);
  const question = session.questions[questionIndex];
  const total = session.questions.length;
  useDiscardGuard(['recording', 'scoring', 'scoring_failed'].includes(step.phase), 'discardAnswer');
  const isSpeaking = useSpokenText(
    speaksQuestions && step.phase === 'asking' && !step.error ? question?.text : undefined,
    // The built-in engine words its questions in English.
    version.engine.kind === 'extractive' ? 'en' : undefined,
  );

  if (!question) {
    return (
      <RehearsalResults
        briefId={brief.id}
        session={session}
        onRestart={() => setSession(createSession())}
      />
    );
  }
  if (step.phase === 'permission_denied') {
    return <MicrophoneDenied onGranted={() => void session.resetQuestion()} />;
  }
  const isCompact = step.phase === 'coached' || question.text.length > MAX_LARGE_QUESTION_LENGTH;
  const progressLabel = t('progress', { number: questionIndex + 1, total });
  return (
    <>
      <View className="flex-row items-center gap-3 pr-1 pl-4">
        <View className="flex-1 gap-1.5">
          <AppText
            aria-hidden
            variant="label"
            color="muted"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {progressLabel}
          </AppText>
          <ProgressBar fraction={(questionIndex + 1) / total} label={progressLabel} />
        </View>
        <Button
          isPinned
          variant="text"
          size="compact"
          label={t('end')}
          onPress={() => void session.endRun()}
        />
      </View>
      <ScreenScrollView key={`${question.id}:${step.phase}`}>
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          variant={isCompact ? 'rowTitle' : 'title'}
          className="font-semibold"
        >
          {question.text}
        </AppText>
        {step.phase === 'asking' && <PlaySourceChip source={question.source} />}
        {step.phase === 'coached' ? (
          <Coaching question={question} answer={step.answer} />
        ) : (
          <AnswerStatus step={step} isSpeaking={isSpeaking} />
        )}
      </ScreenScrollView>
      <RehearsalControls
        session={session}
        phase={step.phase}
        isLastQuestion={questionIndex === total - 1}
      />
    </>
  );
}
