import {
  type Preferences,
  readPreferences,
  updatePreferences,
} from '@saidso/core/settings/preferences';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from './services-context';

const QUERY_KEY = ['preferences'];

export function usePreferencesQuery(): UseQueryResult<Preferences> {
  const { device } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => readPreferences(device.preferences) });
}

export function usePreferencesMutation(): UseMutationResult<
  Preferences,
  Error,
  Partial<Preferences>
> {
  const { device } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updatePreferences(device.preferences, changes),
    onSuccess: (preferences) => client.setQueryData(QUERY_KEY, preferences),
  });
}
