import { router } from 'expo-router';

export function openTask(id: string): void {
  router.navigate({ pathname: '/tasks/[id]', params: { id } });
}

export function openNewTask(
  source: { conversationId?: string; insightId?: string; segmentId?: string } = {},
): void {
  router.navigate({ pathname: '/tasks/new', params: source });
}
