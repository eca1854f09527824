import type { Segment } from '@saidso/core/transcripts/segment';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

export function useSegmentsQuery(conversationId: string): UseQueryResult<Segment[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['segments', conversationId],
    queryFn: () => stores.segments.listSegments(conversationId),
    meta: { topics: ['segments'] },
  });
}
