import type { ChangeTopic } from '@saidso/core/change-feed';
import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { showToast } from '../components/toast-store';
import { describeError } from './describe-error';
import { useServices } from './services-context';

declare module '@tanstack/react-query' {
  interface Register {
    /** The query is refetched after a write to any of `topics`. */
    queryMeta: { topics: ChangeTopic[] };
    /** Without `hasInlineError`, a failed mutation is reported in a toast. */
    mutationMeta: { hasInlineError: boolean };
  }
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads are local, so they must not pause while the device is offline.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError) showToast({ message: describeError(error) });
      },
    }),
  });
}

async function refetchQueries(client: QueryClient, topics: readonly ChangeTopic[]): Promise<void> {
  const filters: Parameters<QueryClient['cancelQueries']>[0] = {
    predicate: (query) => query.meta?.topics.some((topic) => topics.includes(topic)) ?? false,
  };
  // Invalidation alone keeps a first fetch that is in flight, which may have read the old rows.
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { changes } = useServices();
  const [client] = useState(createQueryClient);
  useEffect(
    () => changes.subscribe((topics) => void refetchQueries(client, topics)),
    [changes, client],
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
