import type { BriefQuestion } from '@saidso/contracts/brief';
import type { ScoredAnswer } from '@saidso/core/rehearsal/score-answer';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { CitedPoint } from '../prep/CitedPoint';
import { RubricSection } from './RubricSection';
import { getScoreTone } from './score-format';
import { ScoreCard } from './ScoreCard';

const MAX_LISTED_FILLER_COUNT = 3;

export function Coaching({
  question,
  answer,
}: {
  question: BriefQuestion;
  answer: ScoredAnswer;
}): ReactNode {
  const { t } = useTranslation('rehearsal', { keyPrefix: 'coaching' });
  const { score, fillerCount, fillerWords, wordsPerMinute } = answer;
  const words = fillerWords.slice(0, MAX_LISTED_FILLER_COUNT).join(', ');
  const fillerNote =
    fillerCount === null ? t('fillersUncounted') : t('fillers', { count: fillerCount, words });
  return (
    <>
      <ScoreCard
        score={score}
        scoreText={String(score)}
        scoreLabel={t('score', { score })}
        title={t(`verdicts.${getScoreTone(score)}`)}
        details={[t('pace', { wordsPerMinute }), fillerNote]}
      />
      <Banner tone="primary" icon={Lightbulb} title={t('suggestion')} message={answer.suggestion} />
      <Section title={t('strengths')}>
        <AppText>{answer.strengths}</AppText>
      </Section>
      {question.expectedPoints.length > 0 && (
        <Section title={t('points')}>
          <ListGroup>
            {question.expectedPoints.map((point, index) => (
              <CitedPoint key={point.text} point={point}>
                {answer.coveredPointIndexes.includes(index) ? (
                  <Badge tone="success" icon={Check} label={t('covered')} />
                ) : (
                  <Badge tone="warning" icon={CircleDashed} label={t('missed')} />
                )}
              </CitedPoint>
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('transcript')}>
        <AppText selectable color="secondary">
          {answer.transcript}
        </AppText>
      </Section>
      <RubricSection answer={answer} />
    </>
  );
}
