import type { InsightListItem } from '@saidso/core/insights/insight';
import {
  acceptSuggestion,
  dismissInsight,
  editInsight,
  type InsightEdit,
  restoreInsight,
} from '@saidso/core/insights/review-insight';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast-store';
import { useServices } from '../../providers/services-context';

/** Takes the insight's id. */
type InsightMutation = UseMutationResult<void, Error, string>;

export function useInsightsQuery(conversationId: string): UseQueryResult<InsightListItem[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['insights', conversationId],
    queryFn: () => stores.insights.listInsights(conversationId),
    meta: { topics: ['insights', 'segments', 'tasks'] },
  });
}

export function useEditInsightMutation(id: string): UseMutationResult<void, Error, InsightEdit> {
  const services = useServices();
  return useMutation({ mutationFn: (edit) => editInsight(services, id, edit) });
}

export function useAcceptSuggestionMutation(): InsightMutation {
  const services = useServices();
  return useMutation({ mutationFn: (id) => acceptSuggestion(services, id) });
}

export function useRestoreInsightMutation(): InsightMutation {
  const services = useServices();
  return useMutation({ mutationFn: (id) => restoreInsight(services, id) });
}

export function useDismissInsightMutation(): InsightMutation {
  const { t } = useTranslation(['insights', 'common']);
  const services = useServices();
  const restoreMutation = useRestoreInsightMutation();
  return useMutation({
    mutationFn: (id) => dismissInsight(services, id),
    onSuccess: (_result, id) =>
      showToast({
        message: t('dismissed.toast'),
        action: { label: t('common:undo'), onPress: () => restoreMutation.mutate(id) },
      }),
  });
}
