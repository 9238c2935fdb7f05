import { once } from 'node:events';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import type { Place } from '@rollbook/core/roster-import/children';
import { importFaults } from '@rollbook/core/roster-import/faults';
import type { ListSettings, ReadList } from '@rollbook/core/roster-import/read-list';
import type { ListedChild, Problem } from '@rollbook/core/roster-import/schema';
import { Fault } from '@rollbook/core/shared/faults';
import pLimit from 'p-limit';
import { DIST } from '#platform/config';

export interface Job {
  bytes: Uint8Array;
  settings: ListSettings;
}

/** The long lists cross as pieces of JSON: cloning them in one go would stall the main thread. */
export type Answer =
  | {
      rest: Omit<ReadList, 'children' | 'places' | 'problems'>;
      children: string[];
      places: string[];
      problems: string[];
    }
  | { fault: Pick<Fault, 'status' | 'code' | 'details'> };

const HEAP_MB = 512;
const LONGEST_MS = 60_000;

async function work(job: Job): Promise<Answer> {
  const worker = new Worker(join(DIST, 'server', 'roster.worker.js'), {
    workerData: job,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    const [answer] = (await once(worker, 'message', { signal: AbortSignal.timeout(LONGEST_MS) })) as [Answer];
    return answer;
  } catch (error) {
    const { code } = error as { code?: string };
    throw code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR' ? importFaults.listUnpacksTooLarge() : error;
  } finally {
    await worker.terminate();
  }
}

async function joined<Item>(pieces: string[]): Promise<Item[]> {
  const items: Item[] = [];
  for (const piece of pieces) {
    items.push(...(JSON.parse(piece) as Item[]));
    await setImmediate();
  }
  return items;
}

const inTurn = pLimit(1);

/** Reads a file off the main thread. Files take turns, which bounds the memory that they can claim. */
export async function readInWorker(job: Job): Promise<ReadList> {
  const answer = await inTurn(() => work(job));
  if ('fault' in answer) throw new Fault(answer.fault.status, answer.fault.code, answer.fault.details);
  return {
    ...answer.rest,
    children: await joined<ListedChild>(answer.children),
    places: await joined<Place>(answer.places),
    problems: await joined<Problem>(answer.problems),
  };
}
