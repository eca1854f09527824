import type { Services } from '../services';

/** Resolves once nothing is left to run, because the system then suspends or ends the app. */
export async function runBackgroundWork({
  bots,
  queue,
  recorder,
  reminders,
}: Services): Promise<void> {
  // A collected meeting and a recovered recording both add to the queue.
  await Promise.all([reminders.updateReminders(), bots.syncBots(), recorder.waitUntilIdle()]);
  queue.resumeProcessing();
  await queue.waitUntilIdle();
}
