import type { Claim } from '@saidso/adapters/presenters/playable-notes';
import {
  arrangeSummarySections,
  partitionKeyPoints,
  type SummarySection,
} from '@saidso/adapters/presenters/summary-sections';
import type { Conversation, KeyPoint } from '@saidso/core/conversations/conversation';
import type { InsightListItem } from '@saidso/core/insights/insight';
import type { Notes } from '@saidso/core/notes/notes';
import type { Overview } from '@saidso/core/notes/notes-input';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { NotesText } from './NotesText';
import { KeyPointList } from './KeyPointList';
import { useKeyPointSegmentsQuery } from './notes-queries';
import { NotesSection } from './NotesSection';
import { PlayableNotes } from './PlayableNotes';

interface SummarySectionsProps {
  conversation: Conversation;
  insights: InsightListItem[];
  overview: Overview;
  notes: Notes;
}

export function SummarySections({
  conversation: { noteStyle, durationSec },
  insights,
  overview,
  notes,
}: SummarySectionsProps): ReactNode {
  const { t } = useTranslation('notes');
  const { data: segments } = useKeyPointSegmentsQuery(
    overview.keyPoints.map(({ segmentId }) => segmentId),
  );
  const sections = arrangeSummarySections(overview, notes, noteStyle);
  const { introduction, summaryPoints, otherPoints } = partitionKeyPoints(overview);
  const keyPoints = sections.some(({ type }) => type === 'summary')
    ? otherPoints
    : overview.keyPoints;
  const hasOnlySummaryPoints = summaryPoints.length > 0 && otherPoints.length === 0;
  const claims = [...insights, ...overview.keyPoints.map(createClaim)];

  function createClaim({ text, segmentId }: KeyPoint): Claim {
    const segment = segments?.find((candidate) => candidate?.id === segmentId);
    return { text, startMs: segment?.startMs ?? null, speaker: segment?.speaker ?? null };
  }

  function renderSection(section: SummarySection): ReactNode {
    switch (section.type) {
      case 'summary':
        return (
          <NotesSection title={t(hasOnlySummaryPoints ? 'summaryAndKeyPoints' : 'summary')}>
            {introduction !== '' && <AppText selectable>{introduction}</AppText>}
            {summaryPoints.length > 0 && (
              <KeyPointList keyPoints={summaryPoints.map(createClaim)} />
            )}
          </NotesSection>
        );
      case 'keyPoints':
        return (
          keyPoints.length > 0 && (
            <NotesSection title={t('keyPoints')}>
              <KeyPointList keyPoints={keyPoints.map(createClaim)} />
            </NotesSection>
          )
        );
      case 'notes':
        // The draft message is shown as its recipient will read it.
        if (noteStyle === 'followup' && section === sections[0])
          return <NotesText markdown={section.markdown} />;
        return (
          <PlayableNotes markdown={section.markdown} context={{ noteStyle, durationSec, claims }} />
        );
    }
  }

  return sections.map((section) => (
    <Fragment key={section.type === 'notes' ? section.key : section.type}>
      {renderSection(section)}
    </Fragment>
  ));
}
