import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runScript } from '@/scripts/runScript';

import { ServerStorage } from '../support/goServer';
import type { ScheduleResult, WorkerTask } from './worker';

const MAX_DEFAULT_WORKER_COUNT = 4;
const PROGRESS_INTERVAL = 100;
/** The simulated phones' databases last as long as their process, and sql.js runs out of file descriptors. */
const MAX_SCHEDULES_PER_PROCESS = 100;

function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}

function parseInteger(name: string, text: string, minimum: number): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value) || value < minimum) {
    throw new Error(`--${name} must be an integer of at least ${minimum}, got "${text}"`);
  }
  return value;
}

function parseOptions(): { firstSeed: number; scheduleCount: number; workerCount: number } {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(1e9)) },
      schedules: { type: 'string', default: '1000' },
      workers: {
        type: 'string',
        default: String(Math.min(MAX_DEFAULT_WORKER_COUNT, availableParallelism())),
      },
    },
  });
  const scheduleCount = parseInteger('schedules', values.schedules, 1);
  return {
    firstSeed: parseInteger('seed', values.seed, 0),
    scheduleCount,
    workerCount: Math.min(scheduleCount, parseInteger('workers', values.workers, 1)),
  };
}

async function runWorker(task: WorkerTask, onResult: (result: ScheduleResult) => void): Promise<void> {
  const worker = fork(path.join(__dirname, 'worker.ts'), { env: { ...process.env, TZ: 'Europe/Berlin' } });
  worker.on('message', onResult);
  worker.send(task);
  const [exitCode] = await once(worker, 'exit');
  if (exitCode !== 0) throw new Error(`worker ${task.workerIndex} exited with code ${exitCode}`);
}

async function runInBatches(task: WorkerTask, onResult: (result: ScheduleResult) => void): Promise<void> {
  for (let index = 0; index < task.seeds.length; index += MAX_SCHEDULES_PER_PROCESS) {
    await runWorker({ ...task, seeds: task.seeds.slice(index, index + MAX_SCHEDULES_PER_PROCESS) }, onResult);
  }
}

function printFailure({ seed, failure }: ScheduleResult, includesTrace: boolean): void {
  if (!failure) return;
  if (includesTrace) printLine(failure.trace.join('\n'));
  printLine(`Seed ${seed} failed: ${failure.message}`);
  printLine(`Replay it with its trace: npm run test:faults -- --seed ${seed} --schedules 1\n`);
}

function printCounts(results: ScheduleResult[]): void {
  const totals = new Map<string, number>();
  for (const [name, count] of results.flatMap((result) => Object.entries(result.counts))) {
    totals.set(name, (totals.get(name) ?? 0) + count);
  }
  for (const name of [...totals.keys()].sort()) printLine(`${String(totals.get(name)).padStart(8)}  ${name}`);
}

async function runSchedules(): Promise<void> {
  const { firstSeed, scheduleCount, workerCount } = parseOptions();
  printLine(`Running ${scheduleCount} schedules from seed ${firstSeed} on ${workerCount} workers`);
  const buildStorage = new ServerStorage('faults_build');
  const executables = {
    dev: await buildStorage.buildExecutable('./dev'),
    release: await buildStorage.buildExecutable('./cmd/standfest-server'),
  };

  const startTimeMs = Date.now();
  const seeds = Array.from({ length: scheduleCount }, (_, index) => firstSeed + index);
  const results: ScheduleResult[] = [];
  const workers = Array.from({ length: workerCount }, (_, workerIndex) =>
    runInBatches(
      { workerIndex, executables, seeds: seeds.filter((seed) => seed % workerCount === workerIndex) },
      (result) => {
        results.push(result);
        printFailure(result, scheduleCount === 1);
        if (results.length % PROGRESS_INTERVAL === 0) printLine(`${results.length} schedules done`);
      },
    ),
  );
  await Promise.all(workers);
  await buildStorage.remove();

  printCounts(results);
  const passedCount = results.filter((result) => result.failure === null).length;
  printLine(
    `${passedCount} of ${scheduleCount} schedules passed in ${Math.round((Date.now() - startTimeMs) / 1000)} s`,
  );
  process.exitCode = passedCount === scheduleCount ? 0 : 1;
}

runScript(runSchedules);
