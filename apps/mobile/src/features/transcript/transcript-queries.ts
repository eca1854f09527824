import { quoteSegment } from '@saidso/core/insights/quote-segment';
import { changeSegmentSpeaker, correctSegment } from '@saidso/core/transcripts/correct-segment';
import {
  cancelRetranscription,
  retranscribeConversation,
} from '@saidso/core/transcripts/retranscribe-conversation';
import type { Segment } from '@saidso/core/transcripts/segment';
import { listSpeakerNames } from '@saidso/core/transcripts/speaker-suggestions';
import { renameSpeaker } from '@saidso/core/transcripts/speakers';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';
import { useRelayConnection } from '../settings/relay-queries';

export function useSegmentsQuery(conversationId: string): UseQueryResult<Segment[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['segments', conversationId],
    queryFn: () => stores.segments.listSegments(conversationId),
    meta: { topics: ['segments'] },
  });
}

export function useSpeakerNamesQuery(): UseQueryResult<string[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['speaker-names'],
    queryFn: () => listSpeakerNames(services),
    meta: { topics: ['segments'] },
  });
}

/** The language codes of the relay's speech model. `*` stands for any. */
export function useSpeechLanguagesQuery(): UseQueryResult<string[]> {
  const { agent } = useServices();
  const connection = useRelayConnection();
  return useQuery({
    queryKey: ['speechLanguages', connection?.url],
    queryFn: async ({ signal }) =>
      (await agent.getHealth({ signal })).engines.speech?.languages ?? [],
  });
}

export function useCorrectSegmentMutation(id: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (text) => correctSegment(services, id, text) });
}

export function useChangeSpeakerMutation(id: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (name) => changeSegmentSpeaker(services, id, name) });
}

export function useQuoteSegmentMutation(id: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => quoteSegment(services, id) });
}

export function useRenameSpeakerMutation(
  conversationId: string,
): UseMutationResult<void, Error, { oldName: string; newName: string }> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ oldName, newName }) => renameSpeaker(services, conversationId, oldName, newName),
  });
}

export function useRetranscribeMutation(id: string): UseMutationResult<void, Error, string | null> {
  const services = useServices();
  return useMutation({
    mutationFn: (language) => retranscribeConversation(services, id, language),
  });
}

export function useCancelRetranscriptionMutation(id: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => cancelRetranscription(services, id) });
}
