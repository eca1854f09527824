import { router, useLocalSearchParams } from 'expo-router';

export function useBriefParams(): { id: string; versionId?: string } {
  return useLocalSearchParams<{ id: string; versionId?: string }>();
}

export function openNewBrief(): void {
  router.navigate('/briefs/new');
}

export function openBrief(id: string): void {
  router.navigate({ pathname: '/briefs/[id]', params: { id } });
}

export function openBriefEditor(id: string): void {
  router.navigate({ pathname: '/briefs/[id]/edit', params: { id } });
}

export function openRehearsal(id: string, versionId: string): void {
  router.navigate({ pathname: '/briefs/[id]/rehearse', params: { id, versionId } });
}
