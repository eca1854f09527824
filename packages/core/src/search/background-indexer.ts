import type { ChangeTopic } from '../change-feed';
import { normalizeError } from '../errors/app-error';
import { getWaitReason } from '../queue/wait-reason';
import type { ProcessingServices } from '../services';
import { embedConversation, syncEmbeddingModel } from './index-conversation';

/** Batches the writes of a recording or a restore. Keyword search covers them meanwhile. */
export const INDEXING_DELAY_MS = 15_000;

const OBSERVED_TOPICS = new Set<ChangeTopic>([
  'chat',
  'conversations',
  'segments',
  'settings',
  'vectors',
]);

async function indexStaleConversations(
  services: ProcessingServices,
  signal: AbortSignal,
): Promise<void> {
  const conversationIds = await services.stores.vectors.listStaleConversationIds();
  if (conversationIds.length === 0 || !(await services.device.network.isOnline())) return;
  const model = await syncEmbeddingModel(services, signal);
  for (const conversationId of conversationIds) {
    try {
      await embedConversation(services, conversationId, model, signal);
    } catch (error) {
      // Any other error may be specific to this conversation, which must not block the rest.
      if (getWaitReason(normalizeError(error).code)) return;
    }
    if (signal.aborted) return;
  }
}

/** Re-embeds stale conversations after a write or a change of model. Returns its stop function. */
export function startBackgroundIndexer(services: ProcessingServices): () => Promise<void> {
  const { changes, device } = services;
  const controller = new AbortController();
  let cancelTimer: (() => void) | undefined;
  let lastRun = Promise.resolve();

  function scheduleRun(): void {
    cancelTimer ??= device.clock.scheduleCallback(INDEXING_DELAY_MS, () => {
      cancelTimer = undefined;
      lastRun = lastRun
        .then(() => indexStaleConversations(services, controller.signal))
        // The conversations stay stale, so the next event retries them.
        .catch(() => {});
    });
  }

  const subscriptions = [
    changes.subscribe((topics) => {
      if (topics.some((topic) => OBSERVED_TOPICS.has(topic))) scheduleRun();
    }),
    device.network.subscribe(scheduleRun),
    device.lifecycle.subscribeToForeground(scheduleRun),
  ];
  scheduleRun();

  return async () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    cancelTimer?.();
    controller.abort();
    await lastRun;
  };
}
