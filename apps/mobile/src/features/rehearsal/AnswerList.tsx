import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { QueryContent } from '../../providers/QueryContent';
import { useAnswersQuery } from './rehearsal-queries';
import { getScoreTone } from './score-format';

export function AnswerList({ runId }: { runId: string }): ReactNode {
  const { t } = useTranslation('rehearsal');
  const query = useAnswersQuery(runId);
  return (
    <QueryContent query={query}>
      {(answers) =>
        answers.map(({ questionId, question, score, transcript, suggestion }) => (
          <Card key={questionId}>
            <Badge tone={getScoreTone(score)} label={t('results.scoreValue', { score })} />
            <AppText variant="rowTitle">{question}</AppText>
            <AppText variant="detail" color="muted" numberOfLines={4}>
              “{transcript}”
            </AppText>
            <AppText variant="detail">{suggestion}</AppText>
          </Card>
        ))
      }
    </QueryContent>
  );
}
