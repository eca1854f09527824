import type { Conversation } from '@saidso/core/conversations/conversation';
import type { Insight } from '@saidso/core/insights/insight';
import { getNotes } from '@saidso/core/notes/notes';
import { getNotesInputKey, getOverview } from '@saidso/core/notes/notes-input';
import {
  arrangeSummarySections,
  partitionKeyPoints,
} from '@saidso/adapters/presenters/summary-sections';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MarkdownText } from '../../components/MarkdownText';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EditedNotesBanner } from './EditedNotesBanner';
import { KeyPointList } from './KeyPointList';
import { NotesRefreshBanner } from './NotesRefreshBanner';
import { NotesToolbar } from './NotesToolbar';

interface SummaryContentProps {
  conversation: Conversation;
  insights: Insight[];
}

/** Matches the headings of `MarkdownText`. */
function NotesSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="mt-4 mb-1 gap-2">
      <AppText role="heading" variant="barTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SummaryContent({ conversation, insights }: SummaryContentProps): ReactNode {
  const { t } = useTranslation('notes');
  const { id, noteStyle, notesEngine } = conversation;
  const overview = getOverview(conversation, insights);
  const notes = getNotes(conversation, insights);
  const isRefreshing = notes.isStale && !notes.isEdited;
  const sections = arrangeSummarySections(overview, notes, noteStyle);
  const { summaryPoints, otherPoints } = partitionKeyPoints(overview);
  const keyPoints = sections.hasSummary ? otherPoints : overview.keyPoints;
  const hasOnlySummaryPoints = summaryPoints.length > 0 && otherPoints.length === 0;

  return (
    <ScreenScrollView className="gap-0 pt-1">
      <View className="gap-2">
        <NotesToolbar conversation={conversation} />
        {isRefreshing && <NotesRefreshBanner conversationId={id} />}
        {notes.isEdited && (
          <EditedNotesBanner
            conversationId={id}
            notes={notes}
            currentInputKey={getNotesInputKey(conversation, insights)}
          />
        )}
        {!notes.isEdited && notesEngine && (
          <AppText variant="caption" color="muted">
            {t(`origin.${notesEngine.kind}`, { model: notesEngine.model })}
          </AppText>
        )}
      </View>
      {sections.hasSummary && (
        <NotesSection title={t(hasOnlySummaryPoints ? 'summaryAndKeyPoints' : 'summary')}>
          {summaryPoints.length > 0 ? (
            <KeyPointList keyPoints={summaryPoints} />
          ) : (
            <AppText selectable>{overview.summary}</AppText>
          )}
        </NotesSection>
      )}
      <MarkdownText markdown={sections.leadingMarkdown} />
      {sections.hasKeyPoints && keyPoints.length > 0 && (
        <NotesSection title={t('keyPoints')}>
          <KeyPointList keyPoints={keyPoints} />
        </NotesSection>
      )}
      <MarkdownText markdown={sections.trailingMarkdown} />
    </ScreenScrollView>
  );
}
