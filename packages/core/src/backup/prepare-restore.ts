import { isTerminalState } from '@saidso/contracts/bots';

import { AppError } from '../errors/app-error';
import type { Services } from '../services';

/** A restore would discard an active recording, and the only secret that can cancel an active bot. */
async function assertRestorable({ recorder, stores }: Services): Promise<void> {
  if (recorder.state.getState().session) {
    throw new AppError('unsaved_recording', 'A recording session is active');
  }
  const bots = await stores.meetings.listBots();
  if (bots.some(({ state }) => !isTerminalState(state))) {
    throw new AppError('restore_blocked_by_bot', 'A meeting bot is not in a terminal state');
  }
}

/** Must resolve before a backup is staged while the services run. */
export async function prepareRestore(services: Services): Promise<void> {
  await assertRestorable(services);
  // No row refers to a staged file yet, so the cleanup would delete it.
  await services.stopStorageCleanup();
}
