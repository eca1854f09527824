import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import type { RehearsalRun } from '@saidso/core/rehearsal/rehearsal-store';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useServices } from '../../providers/services-context';
import { AnswerList } from './AnswerList';
import { formatAverage } from './score-format';

const MAX_LISTED_RUN_COUNT = 5;

/** The latest runs with their averages. Each opens its answers. */
export function RunList({ title, runs }: { title: string; runs: RehearsalRun[] }): ReactNode {
  const { t } = useTranslation('rehearsal', { keyPrefix: 'results' });
  const now = useServices().device.clock.getCurrentTime();
  const [selectedRun, setSelectedRun] = useState<RehearsalRun | null>(null);
  if (runs.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {runs.slice(0, MAX_LISTED_RUN_COUNT).map((run) => (
          <ListRow
            key={run.id}
            label={formatDateTime(run.startedAt, now)}
            description={t('answerCount', { count: run.answerCount })}
            value={t('scoreValue', { score: formatAverage(run.averageScore) })}
            trailingIcon={ChevronRight}
            onPress={() => setSelectedRun(run)}
          />
        ))}
      </ListGroup>
      {selectedRun && (
        <BottomSheet
          isOpen
          title={formatDateTime(selectedRun.startedAt, now)}
          onClose={() => setSelectedRun(null)}
        >
          <AnswerList runId={selectedRun.id} />
        </BottomSheet>
      )}
    </Section>
  );
}
