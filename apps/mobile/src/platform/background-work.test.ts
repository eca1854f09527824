import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, BackgroundTaskStatus } from 'expo-background-task';
import nativeBackgroundTask from 'expo-background-task/build/ExpoBackgroundTaskModule';
import nativeTaskManager from 'expo-task-manager/build/ExpoTaskManager';

import { registerBackgroundWork } from './background-work';

jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager/build/ExpoTaskManager', () =>
  Object.assign(new globalThis.expo.NativeModule(), {
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: jest.fn(),
  }),
);

/** Resolves with the name under which the system will run the task. */
async function registerTask(runWork: () => Promise<void>) {
  registerBackgroundWork(runWork);
  await waitFor(() => expect(nativeBackgroundTask.registerTaskAsync).toHaveBeenCalled());
  return nativeBackgroundTask.registerTaskAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeBackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
});

test('asks the system to run the task every 15 minutes', async () => {
  const taskName = await registerTask(async () => {});

  expect(nativeBackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 15,
  });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('work failed'))],
])('reports %s to the system', async (resultName, runWork) => {
  const taskName = await registerTask(runWork);

  nativeTaskManager.emit(nativeTaskManager.EVENT_NAME, {
    executionInfo: { taskName, eventId: '1' },
  });

  await waitFor(() =>
    expect(nativeTaskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith(taskName, {
      eventId: '1',
      result: BackgroundTaskResult[resultName],
    }),
  );
});
