import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'resume-processing';

/** The shortest interval that Android's WorkManager allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function registerBackgroundWork(runWork: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runWork().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
