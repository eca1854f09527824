import type { HealthResponse } from '@saidso/contracts/health';
import { getRelayHost, type RelayConnection } from '@saidso/core/settings/relay-connection';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '../../components/toast-store';
import { useServices } from '../../providers/services-context';

interface ConnectionAttempt {
  connection: RelayConnection;
  /** Saves the connection if its test passes. */
  shouldSave: boolean;
}

export function useRelayConnection(): RelayConnection | null {
  return useStore(useServices().relay.state, (state) => state.connection);
}

export function useConnectionMutation(): UseMutationResult<
  HealthResponse,
  Error,
  ConnectionAttempt
> {
  const { t } = useTranslation('settings');
  const { relay } = useServices();
  return useMutation({
    async mutationFn({ connection, shouldSave }) {
      const health = await relay.testConnection(connection);
      if (shouldSave) {
        await relay.saveConnection(connection);
        showToast({ message: t('relay.connected', { host: getRelayHost(connection) }) });
      }
      return health;
    },
    meta: { hasInlineError: true },
  });
}
