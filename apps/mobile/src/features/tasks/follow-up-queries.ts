import type { UntrackedFollowUp } from '@saidso/core/insights/insight-store';
import { listUntrackedFollowUps, trackFollowUps } from '@saidso/core/tasks/track-follow-ups';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

export function useUntrackedFollowUpsQuery(
  conversationId: string | null,
): UseQueryResult<UntrackedFollowUp[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['untracked-follow-ups', conversationId],
    queryFn: () => listUntrackedFollowUps(services, conversationId),
    meta: { topics: ['conversations', 'insights', 'tasks'] },
  });
}

export function useTrackFollowUpsMutation(): UseMutationResult<void, Error, UntrackedFollowUp[]> {
  const services = useServices();
  return useMutation({
    // Runs in order, so that a double tap finds the task of the first.
    scope: { id: 'track-follow-ups' },
    async mutationFn(followUps) {
      await trackFollowUps(
        services,
        followUps.map(({ id }) => id),
      );
      if (followUps.some(({ deadline }) => deadline !== null))
        await services.reminders.requestPermission();
    },
  });
}
