import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { mergeClasses } from '../../theme/merge-classes';
import { FILL_CLASS_BY_TONE } from '../../theme/tone';
import { getScoreTone } from './score-format';

interface ScoreCardProps {
  score: number;
  scoreText: string;
  /** For screen readers. */
  scoreLabel: string;
  title: string;
  details: string[];
}

export function ScoreCard({
  score,
  scoreText,
  scoreLabel,
  title,
  details,
}: ScoreCardProps): ReactNode {
  const { t } = useTranslation('rehearsal');
  const tone = getScoreTone(score);
  return (
    <Card className="flex-row items-center gap-4">
      <View
        accessible
        role="img"
        aria-label={scoreLabel}
        className={mergeClasses(
          'min-h-22 min-w-22 items-center justify-center rounded-full p-2',
          FILL_CLASS_BY_TONE[tone],
        )}
      >
        <AppText variant="display" color={tone}>
          {scoreText}
        </AppText>
        <AppText variant="badge" color={tone}>
          {t('coaching.outOf')}
        </AppText>
      </View>
      <View className="flex-1 gap-1">
        <AppText variant="barTitle">{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="secondary">
            {detail}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
