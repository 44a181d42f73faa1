import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundScheduler, defineBackgroundTask } from './backgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

function defineTask(runSync: () => Promise<void>) {
  defineBackgroundTask(runSync);
  const [taskName, executor] = jest.mocked(TaskManager.defineTask).mock.lastCall ?? [];
  return { taskName, runTask: () => executor?.({} as TaskManager.TaskManagerTaskBody) };
}

test('registers the task that it defined', async () => {
  const { taskName } = defineTask(jest.fn());

  await backgroundScheduler.register();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('reports success after the sync', async () => {
  const runSync = jest.fn(async () => undefined);

  expect(await defineTask(runSync).runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(runSync).toHaveBeenCalledTimes(1);
});
