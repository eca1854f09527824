import { RUBRIC_CRITERIA, RUBRIC_WEIGHTS } from '@saidso/contracts/coach';
import type { ScoredAnswer } from '@saidso/core/rehearsal/score-answer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';

export function RubricSection({ answer }: { answer: ScoredAnswer }): ReactNode {
  const { t } = useTranslation('rehearsal', { keyPrefix: 'coaching' });
  const { ratings, engine } = answer;
  return (
    <Section title={t('rubric')}>
      <Card className="gap-4">
        {RUBRIC_CRITERIA.map((criterion) => (
          <View key={criterion} className="gap-1.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <AppText variant="detail">{t(`criteria.${criterion}`)}</AppText>
              <AppText variant="caption" color="muted">
                {t('weight', { percent: RUBRIC_WEIGHTS[criterion] * 100 })}
              </AppText>
            </View>
            <ProgressBar fraction={ratings[criterion]} label={t(`criteria.${criterion}`)} />
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="muted">
        {t(`engines.${engine.kind}`, { model: engine.model })}
      </AppText>
    </Section>
  );
}
