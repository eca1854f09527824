import type { Mark } from '@saidso/core/recording/mark';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

export function useMarksQuery(conversationId: string): UseQueryResult<Mark[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['marks', conversationId],
    queryFn: () => stores.marks.listMarks(conversationId),
    meta: { topics: ['marks'] },
  });
}
