import type { Insight } from '@saidso/core/insights/insight';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

export function useInsightsQuery(conversationId: string): UseQueryResult<Insight[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['insights', conversationId],
    queryFn: () => stores.insights.listInsights(conversationId),
    meta: { topics: ['insights'] },
  });
}
