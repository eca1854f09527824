import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import type { Brief, BriefVersion } from '@saidso/core/briefs/brief';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessoryRow } from '../../components/AccessoryRow';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { useServices } from '../../providers/services-context';
import { useRunsQuery } from '../rehearsal/rehearsal-queries';
import { RunList } from '../rehearsal/RunList';
import { openRehearsal } from './brief-route';
import { CitedPoint } from './CitedPoint';

export function VersionContent({
  brief,
  version,
}: {
  brief: Brief;
  version: BriefVersion;
}): ReactNode {
  const { t } = useTranslation(['prep', 'rehearsal']);
  const now = useServices().device.clock.getCurrentTime();
  const runs = useRunsQuery(brief.id).data ?? [];
  const { sections, questions, engine } = version;
  const instruction = version.instructions.at(-1);
  return (
    <>
      <AccessoryRow
        accessory={
          <Button
            size="compact"
            icon={Mic}
            label={t('brief.rehearse')}
            onPress={() => openRehearsal(brief.id, version.id)}
          />
        }
      >
        <AppText variant="rowTitle">{t('brief.rehearseHint', { count: questions.length })}</AppText>
        <AppText variant="caption" color="muted">
          {brief.meetingAt ? formatDateTime(brief.meetingAt, now) : t('brief.noDate')}
        </AppText>
      </AccessoryRow>
      {instruction !== undefined && (
        <Banner
          tone="secondary"
          icon={Sparkles}
          message={t('brief.instruction', { instruction })}
        />
      )}
      {sections.map(({ heading, points }) => (
        <Section key={heading} title={heading}>
          <ListGroup>
            {points.map((point) => (
              <CitedPoint key={point.text} point={point} />
            ))}
          </ListGroup>
        </Section>
      ))}
      {questions.length > 0 && (
        <Section title={t('brief.questions')}>
          <ListGroup>
            {questions.map((question) => (
              <CitedPoint key={question.id} point={question} />
            ))}
          </ListGroup>
        </Section>
      )}
      <RunList title={t('rehearsal:results.runs')} runs={runs} />
      <AppText variant="caption" color="muted" className="text-center">
        {t(`brief.engines.${engine.kind}`, { model: engine.model })}
      </AppText>
    </>
  );
}
