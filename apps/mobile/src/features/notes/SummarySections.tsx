import {
  arrangeSummarySections,
  partitionKeyPoints,
  type SummarySection,
} from '@saidso/adapters/presenters/summary-sections';
import type { NoteStyle } from '@saidso/contracts/analyse';
import type { Notes } from '@saidso/core/notes/notes';
import type { Overview } from '@saidso/core/notes/notes-input';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { MarkdownText } from '../../components/MarkdownText';
import { KeyPointList } from './KeyPointList';
import { NotesSection } from './NotesSection';
import { ShowNotesSection } from './ShowNotesSection';

interface SummarySectionsProps {
  overview: Overview;
  notes: Notes;
  noteStyle: NoteStyle;
}

export function SummarySections({ overview, notes, noteStyle }: SummarySectionsProps): ReactNode {
  const { t } = useTranslation('notes');
  const sections = arrangeSummarySections(overview, notes, noteStyle);
  const { summaryPoints, otherPoints } = partitionKeyPoints(overview);
  const keyPoints = sections.some(({ type }) => type === 'summary')
    ? otherPoints
    : overview.keyPoints;
  const hasOnlySummaryPoints = summaryPoints.length > 0 && otherPoints.length === 0;
  const MarkdownSection = noteStyle === 'show' ? ShowNotesSection : MarkdownText;

  function renderSection(section: SummarySection): ReactNode {
    switch (section.type) {
      case 'summary':
        return (
          <NotesSection title={t(hasOnlySummaryPoints ? 'summaryAndKeyPoints' : 'summary')}>
            {summaryPoints.length > 0 ? (
              <KeyPointList keyPoints={summaryPoints} />
            ) : (
              <AppText selectable>{overview.summary}</AppText>
            )}
          </NotesSection>
        );
      case 'keyPoints':
        return (
          keyPoints.length > 0 && (
            <NotesSection title={t('keyPoints')}>
              <KeyPointList keyPoints={keyPoints} />
            </NotesSection>
          )
        );
      case 'notes':
        return <MarkdownSection markdown={section.markdown} />;
    }
  }

  return sections.map((section) => (
    <Fragment key={section.type === 'notes' ? section.key : section.type}>
      {renderSection(section)}
    </Fragment>
  ));
}
