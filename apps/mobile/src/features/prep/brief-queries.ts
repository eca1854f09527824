import type { BriefSource } from '@saidso/contracts/brief';
import type { Brief, BriefVersion } from '@saidso/core/briefs/brief';
import type { BriefListItem } from '@saidso/core/briefs/brief-store';
import { type Moment, resolveMoment } from '@saidso/core/briefs/resolve-moment';
import { listSkippedPages, type SkippedPages } from '@saidso/core/briefs/skipped-pages';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';

import { useServices } from '../../providers/services-context';
import { useToday } from '../../providers/useToday';

export interface BriefWithVersions {
  brief: Brief;
  versions: BriefVersion[];
}

export function useBriefListQuery(): UseQueryResult<BriefListItem[]> {
  const { device, stores } = useServices();
  return useQuery({
    queryKey: ['briefs', useToday()],
    queryFn: () => stores.briefs.listBriefs(startOfDay(device.clock.getCurrentTime())),
    meta: { topics: ['briefs', 'rehearsals'] },
  });
}

export function useBriefQuery(id: string): UseQueryResult<BriefWithVersions | null> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['brief', id],
    async queryFn() {
      const versions = await stores.briefVersions.listVersions(id);
      const brief = await stores.briefs.getBrief(id);
      return brief && { brief, versions };
    },
    meta: { topics: ['briefs'] },
  });
}

export function useSkippedPagesQuery(brief: Brief): UseQueryResult<SkippedPages[]> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['brief-skipped-pages', brief],
    queryFn: () => listSkippedPages(stores.briefs, brief),
    meta: { topics: ['briefs'] },
  });
}

export function useMomentQuery(source: BriefSource): UseQueryResult<Moment | null> {
  const { stores } = useServices();
  return useQuery({
    queryKey: ['brief-moment', source],
    queryFn: () => resolveMoment(stores, source),
    enabled: source.kind === 'conversation',
    meta: { topics: ['conversations', 'segments'] },
  });
}
