import { type BotGroups, groupBots } from '@saidso/adapters/presenters/bot-status';
import type { MeetingPlatform } from '@saidso/contracts/meeting-link';
import type { ConnectionStatus } from '@saidso/core/meetings/platform-connections';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../../providers/services-context';

export function useBotGroupsQuery(): UseQueryResult<BotGroups> {
  const { device, stores } = useServices();
  return useQuery({
    queryKey: ['meeting-bots'],
    queryFn: async () => groupBots(await stores.meetings.listBots(), device.clock.getCurrentTime()),
    meta: { topics: ['meetings'] },
  });
}

export function useAvailablePlatformsQuery(): UseQueryResult<MeetingPlatform[]> {
  const { agent } = useServices();
  return useQuery({
    queryKey: ['meeting-platforms'],
    queryFn: async () => (await agent.listPlatforms()).platforms,
    meta: { topics: ['settings'] },
  });
}

export function useConnectionStatus(platform: MeetingPlatform): ConnectionStatus {
  return useStore(useServices().connections.state, (state) => state[platform]);
}
