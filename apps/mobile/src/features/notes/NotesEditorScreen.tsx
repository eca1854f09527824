import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../providers/QueryContent';
import { useEditableNotesQuery } from './notes-queries';
import { NotesForm } from './NotesForm';

export function NotesEditorScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableNotesQuery(id);
  return (
    <Screen>
      <StackHeader title={t('editor.title')} />
      <QueryContent query={query}>
        {(notes) => <NotesForm conversationId={id} notes={notes} />}
      </QueryContent>
    </Screen>
  );
}
