import { fork } from 'node:child_process';
import { join } from 'node:path';
import { DIST } from '#platform/config';

/*
 * Pictures are decoded in a process of their own. In the server's, the allocator kept every thread's freed pixels, so
 * that memory grew with each photo. Its settings can only be given at a process's start.
 */

export interface ImageJob {
  id: number;
  path: string;
  animated: boolean;
}

/** The cleaned picture, the limit that it is past, or a failure. Without a system error, the picture was unreadable. */
export type ImageOutcome =
  { format: string; thumbnail: Buffer } | { megapixels: number } | { systemError: string | null };

export interface ImageAnswer {
  id: number;
  outcome: ImageOutcome;
}

const ALLOCATOR = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '131072' };
/** The process ends, and gives all its memory back, after this long without work. */
const IDLE_MS = 30_000;

let current: ReturnType<typeof start> | undefined;

function start(): (job: Omit<ImageJob, 'id'>) => Promise<ImageOutcome> {
  const child = fork(join(DIST, 'server', 'image.worker.js'), {
    // Its own JavaScript does next to nothing, so V8 is kept small.
    execArgv: ['--max-semi-space-size=1', '--max-lazy', '--no-opt', '--expose-gc'],
    env: { ...process.env, ...ALLOCATOR },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const waiting = new Map<number, (outcome: ImageOutcome) => void>();
  let nextId = 0;
  let idle: NodeJS.Timeout | undefined;

  function retire() {
    if (current === run) current = undefined;
    if (child.connected) child.disconnect();
    for (const answer of waiting.values()) answer({ systemError: 'ECHILD' });
  }

  function run(job: Omit<ImageJob, 'id'>) {
    clearTimeout(idle);
    child.channel?.ref();
    const id = nextId++;
    child.send({ ...job, id });
    return new Promise<ImageOutcome>((resolve) => waiting.set(id, resolve));
  }

  child.on('message', ({ id, outcome }: ImageAnswer) => {
    waiting.get(id)?.(outcome);
    waiting.delete(id);
    if (waiting.size > 0) return;
    child.channel?.unref();
    idle = setTimeout(retire, IDLE_MS).unref();
  });
  child.on('error', retire).on('disconnect', retire).unref();
  return run;
}

export const processImage = (job: Omit<ImageJob, 'id'>) => (current ??= start())(job);
