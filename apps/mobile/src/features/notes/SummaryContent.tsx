import type { Conversation } from '@saidso/core/conversations/conversation';
import type { InsightListItem } from '@saidso/core/insights/insight';
import { getNotes } from '@saidso/core/notes/notes';
import { getNotesInputKey, getOverview } from '@saidso/core/notes/notes-input';
import { containsSpeakerLabel } from '@saidso/core/transcripts/speakers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { NameSpeakersButton } from '../transcript/NameSpeakersButton';
import { EditedNotesBanner } from './EditedNotesBanner';
import { NotesRefreshBanner } from './NotesRefreshBanner';
import { NotesToolbar } from './NotesToolbar';
import { SummarySections } from './SummarySections';

interface SummaryContentProps {
  conversation: Conversation;
  insights: InsightListItem[];
}

export function SummaryContent({ conversation, insights }: SummaryContentProps): ReactNode {
  const { t } = useTranslation('notes');
  const { id, notesEngine } = conversation;
  const overview = getOverview(conversation, insights);
  const notes = getNotes(conversation, insights);
  const isRefreshing = notes.isStale && !notes.isEdited;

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
        <NameSpeakersButton conversationId={id} isHidden={!containsSpeakerLabel(notes.markdown)} />
      </View>
      <SummarySections
        conversation={conversation}
        insights={insights}
        overview={overview}
        notes={notes}
      />
    </ScreenScrollView>
  );
}
