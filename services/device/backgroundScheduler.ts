import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from './types';

const TASK_NAME = 'sync';

/** The shortest interval that Android allows. Both systems decide when the task really runs. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: the system starts the bundle for this task without mounting any view. */
export function defineBackgroundTask(runSync: () => Promise<void>): void {
  // TaskManager logs a rejection and still reports the task as finished.
  TaskManager.defineTask(TASK_NAME, async () => {
    await runSync();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export const backgroundScheduler: BackgroundScheduler = {
  register: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
