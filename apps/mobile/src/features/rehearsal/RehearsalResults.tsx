import type { RehearsalSession } from '@saidso/core/rehearsal/rehearsal-session';
import type { RehearsalRun } from '@saidso/core/rehearsal/rehearsal-store';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/ActionBar';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigate-back';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { QueryContent } from '../../providers/QueryContent';
import { AnswerList } from './AnswerList';
import { useRunsQuery } from './rehearsal-queries';
import { RunList } from './RunList';
import { formatAverage } from './score-format';
import { ScoreCard } from './ScoreCard';

interface RehearsalResultsProps {
  briefId: string;
  session: RehearsalSession;
  onRestart: () => void;
}

export function RehearsalResults({
  briefId,
  session,
  onRestart,
}: RehearsalResultsProps): ReactNode {
  const { t } = useTranslation('rehearsal', { keyPrefix: 'results' });
  const query = useRunsQuery(briefId);

  function describeChange(run: RehearsalRun, previousRun: RehearsalRun): string {
    const change = run.averageScore - previousRun.averageScore;
    const difference = formatAverage(Math.abs(change));
    if (Number(difference) === 0) return t('same');
    return t(change > 0 ? 'higher' : 'lower', { difference });
  }

  function renderRuns(runs: RehearsalRun[]): ReactNode {
    const run = runs.find(({ id }) => id === session.runId);
    if (!run)
      return <EmptyState icon={Mic} title={t('noAnswersTitle')} hint={t('noAnswersHint')} />;
    const earlierRuns = runs.filter((other) => other !== run);
    const score = formatAverage(run.averageScore);
    const details = [
      t('answered', { answerCount: run.answerCount, total: session.questions.length }),
    ];
    if (earlierRuns[0]) details.push(describeChange(run, earlierRuns[0]));
    return (
      <ScreenScrollView>
        <ScoreCard
          score={run.averageScore}
          scoreText={score}
          scoreLabel={t('averageLabel', { score })}
          title={t('average')}
          details={details}
        />
        <RunList title={t('earlierRuns')} runs={earlierRuns} />
        <Section title={t('thisRun')}>
          <AnswerList runId={run.id} />
        </Section>
      </ScreenScrollView>
    );
  }

  return (
    <>
      <QueryContent query={query}>{renderRuns}</QueryContent>
      <ActionBar
        primary={{ label: t('backToBrief'), onPress: navigateBack }}
        secondary={{ label: t('again'), onPress: onRestart }}
      />
    </>
  );
}
