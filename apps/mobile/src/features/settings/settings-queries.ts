import type { RequestLogEntry } from '@saidso/core/privacy/request-log';
import type { StorageUsage } from '@saidso/core/privacy/storage-store';
import type { Settings } from '@saidso/core/settings/settings-store';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

export function useSettingsQuery(): UseQueryResult<Settings> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['settings'],
    queryFn: () => stores.settings.getSettings(),
    meta: { topics: ['settings'] },
  });
}

export function useSettingsMutation(): UseMutationResult<void, Error, Partial<Settings>> {
  const { stores } = useServices();
  return useMutation({ mutationFn: (changes) => stores.settings.updateSettings(changes) });
}

export function useStorageUsageQuery(): UseQueryResult<StorageUsage> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => stores.storage.getUsage(),
    meta: { topics: ['attachments', 'conversations'] },
  });
}

export function useRequestLogQuery(): UseQueryResult<RequestLogEntry[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['requestLog'],
    queryFn: () => stores.requestLog.listEntries(),
    meta: { topics: ['requestLog'] },
  });
}
