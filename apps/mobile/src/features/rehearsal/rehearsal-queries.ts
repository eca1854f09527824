import type { RehearsalAnswerListItem, RehearsalRun } from '@saidso/core/rehearsal/rehearsal-store';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

export function useRunsQuery(briefId: string): UseQueryResult<RehearsalRun[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['rehearsal-runs', briefId],
    queryFn: () => stores.rehearsals.listRuns(briefId),
    meta: { topics: ['rehearsals'] },
  });
}

export function useAnswersQuery(runId: string): UseQueryResult<RehearsalAnswerListItem[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['rehearsal-answers', runId],
    queryFn: () => stores.rehearsals.listAnswers(runId),
    meta: { topics: ['rehearsals'] },
  });
}
