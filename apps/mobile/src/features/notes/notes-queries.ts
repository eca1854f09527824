import type { NoteStyle } from '@saidso/contracts/analyse';
import type { Conversation } from '@saidso/core/conversations/conversation';
import { shareTranscript, type TranscriptFormat } from '@saidso/core/export/share-transcript';
import { discardEditedNotes, type NotesEdit, saveEditedNotes } from '@saidso/core/notes/edit-notes';
import { changeNoteStyle, refreshNotes } from '@saidso/core/notes/generate-notes';
import { getNotes, loadAnalysis, type Notes } from '@saidso/core/notes/notes';
import type { Segment } from '@saidso/core/transcripts/segment';
import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

/** The result has one entry for each key point. */
export function useKeyPointSegmentsQuery(
  segmentIds: (string | null)[],
): UseQueryResult<(Segment | null)[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['keyPointSegments', segmentIds],
    queryFn: () =>
      Promise.all(
        segmentIds.map(async (id) => (id === null ? null : stores.segments.getSegment(id))),
      ),
    meta: { topics: ['segments'] },
  });
}

/** Generates stale notes again while its caller is mounted. Unmounting aborts the request. */
export function useRefreshNotesQuery(conversationId: string): UseQueryResult<Notes> {
  const services = useServices();
  return useQuery({
    queryKey: ['refreshNotes', conversationId],
    queryFn: ({ signal }) => refreshNotes(services, conversationId, signal),
    staleTime: 0,
    meta: { topics: ['insights'] },
  });
}

/** Loads the editor's initial text once. Without a relay, stale notes can still be edited. */
export function useEditableNotesQuery(conversationId: string): UseQueryResult<Notes> {
  const services = useServices();
  return useQuery({
    queryKey: ['editableNotes', conversationId],
    queryFn: ({ signal }) =>
      refreshNotes(services, conversationId, signal).catch(async () => {
        const { conversation, insights } = await loadAnalysis(services, conversationId);
        return getNotes(conversation, insights);
      }),
  });
}

export function useNoteStyleMutation(
  conversationId: string,
): UseMutationResult<void, Error, NoteStyle> {
  const services = useServices();
  return useMutation({
    mutationKey: ['noteStyle', conversationId],
    // Runs changes in order, so that the last style chosen is the one saved.
    scope: { id: `noteStyle:${conversationId}` },
    mutationFn: (noteStyle) => changeNoteStyle(services, conversationId, noteStyle),
  });
}

export function useIsChangingNoteStyle(conversationId: string): boolean {
  return useIsMutating({ mutationKey: ['noteStyle', conversationId] }) > 0;
}

export function useSaveNotesMutation(
  conversationId: string,
): UseMutationResult<void, Error, NotesEdit> {
  const services = useServices();
  return useMutation({ mutationFn: (edit) => saveEditedNotes(services, conversationId, edit) });
}

export function useDiscardEditsMutation(
  conversationId: string,
): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => discardEditedNotes(services, conversationId) });
}

export function useShareTranscriptMutation(
  conversation: Conversation,
): UseMutationResult<void, Error, TranscriptFormat> {
  const services = useServices();
  return useMutation({ mutationFn: (format) => shareTranscript(services, conversation, format) });
}
