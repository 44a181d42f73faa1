import { Backend, type Executables } from './backend';
import { runScenario } from './scenarios';
import { World } from './world';

export interface WorkerTask {
  workerIndex: number;
  executables: Executables;
  seeds: number[];
}

export interface ScheduleResult {
  seed: number;
  counts: World['counts'];
  failure: { message: string; trace: string[] } | null;
}

async function runSchedule(seed: number, backend: Backend): Promise<ScheduleResult> {
  const world = new World(seed, backend);
  try {
    await runScenario(world);
    return { seed, counts: world.counts, failure: null };
  } catch (error) {
    const message = error instanceof Error ? String(error.stack) : String(error);
    return { seed, counts: world.counts, failure: { message, trace: world.trace } };
  }
}

async function runTask({ workerIndex, executables, seeds }: WorkerTask): Promise<void> {
  const backend = new Backend(workerIndex, executables);
  try {
    await backend.create();
    for (const seed of seeds) {
      const result = await runSchedule(seed, backend);
      if (!process.connected) return;
      process.send?.(result);
    }
  } finally {
    await backend.remove();
    if (process.connected) process.disconnect();
  }
}

process.once('message', (task: WorkerTask) => void runTask(task));
