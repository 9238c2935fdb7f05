import { parentPort, workerData } from 'node:worker_threads';
import { chunks } from '@rollbook/core/shared/collections';
import { Fault } from '@rollbook/core/shared/faults';
import { readFile } from './read-file';
import type { Answer, Job } from './reader';

const PER_PIECE = 1000;
const inPieces = (items: unknown[]) => chunks(items, PER_PIECE).map((piece) => JSON.stringify(piece));

async function answer({ bytes, settings }: Job): Promise<Answer> {
  try {
    const { children, places, problems, ...rest } = await readFile(Buffer.from(bytes), settings);
    return { rest, children: inPieces(children), places: inPieces(places), problems: inPieces(problems) };
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    return { fault: { status: error.status, code: error.code, details: error.details } };
  }
}

parentPort?.postMessage(await answer(workerData as Job));
