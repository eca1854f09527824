import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundWork } from './background-work';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

test('registers the task that it defines', () => {
  registerBackgroundWork(async () => {});

  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('work failed'))],
])('reports %s to the system', async (resultName, runWork) => {
  registerBackgroundWork(runWork);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
});
