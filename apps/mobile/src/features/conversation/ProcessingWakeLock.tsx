import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { WakeLock } from '../../components/WakeLock';
import { useServices } from '../../providers/services-context';

/** Keeps the screen on during imports and queue jobs, which the automatic lock would suspend. */
export function ProcessingWakeLock(): ReactNode {
  const { imports, queue } = useServices();
  const isImporting = useStore(imports.state, (state) => state.pendingFiles.length > 0);
  const isProcessing = useStore(queue.state, (state) =>
    Object.values(state.progressByConversationId).some((fraction) => fraction !== undefined),
  );
  return (isImporting || isProcessing) && <WakeLock />;
}
