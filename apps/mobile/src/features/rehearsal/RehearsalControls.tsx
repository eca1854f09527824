import type { RehearsalSession, RehearsalStep } from '@saidso/core/rehearsal/rehearsal-session';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/ActionBar';
import type { ButtonProps } from '../../components/Button';

interface RehearsalControlsProps {
  session: RehearsalSession;
  phase: Exclude<RehearsalStep['phase'], 'permission_denied'>;
  isLastQuestion: boolean;
}

export function RehearsalControls({
  session,
  phase,
  isLastQuestion,
}: RehearsalControlsProps): ReactNode {
  const { t } = useTranslation(['rehearsal', 'common']);
  const advanceQuestion = (): void => void session.advanceQuestion();
  const resetQuestion = (): void => void session.resetQuestion();
  const restartButton = { label: t('restartAnswer'), onPress: resetQuestion };
  const doneButton = {
    label: t('finishAnswer'),
    icon: Check,
    onPress: () => void session.finishAnswer(),
  };

  const buttonsByPhase: Record<typeof phase, [secondary: ButtonProps, primary: ButtonProps]> = {
    asking: [
      { label: t('skip'), onPress: advanceQuestion },
      { label: t('answer'), icon: Mic, onPress: () => void session.startAnswer() },
    ],
    recording: [restartButton, doneButton],
    scoring: [restartButton, { ...doneButton, isLoading: true }],
    scoring_failed: [
      restartButton,
      { label: t('common:retry'), onPress: () => void session.retryScoring() },
    ],
    coached: [
      { label: t('tryAgain'), onPress: resetQuestion },
      { label: t(isLastQuestion ? 'finish' : 'next'), onPress: advanceQuestion },
    ],
  };
  const [secondary, primary] = buttonsByPhase[phase];
  return <ActionBar primary={primary} secondary={secondary} />;
}
