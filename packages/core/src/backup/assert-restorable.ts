import { isTerminalState } from '@saidso/contracts/bots';

import { AppError } from '../errors/app-error';
import type { Services } from '../services';

/** A restore would discard an active recording, and the only secret that can cancel an active bot. */
export async function assertRestorable({ recorder, stores }: Services): Promise<void> {
  if (recorder.state.getState().session) {
    throw new AppError('unsaved_recording', 'A recording session is active');
  }
  const bots = await stores.meetings.listBots();
  if (bots.some(({ state }) => !isTerminalState(state))) {
    throw new AppError('restore_blocked_by_bot', 'A meeting bot is not in a terminal state');
  }
}
