import type { FastifyRequest } from 'fastify';
import { HOUR } from '../time';

/** The largest video takes a little over an hour at one megabit a second. */
export const LONGEST_REQUEST = 3 * HOUR;

/** A sender has stalled when less than this arrives in one interval. The app gives up sooner by itself. */
const PACE = { bytes: 1024, interval: 30_000 };

/** Past this, the sender of a refused body loses the connection instead of getting the answer. */
const MOST_DISCARDED = 64 * 2 ** 20;

/** Closes the connection of a request whose body has stalled. */
export function watchBody({ raw, headers }: FastifyRequest) {
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) return;
  const { socket } = raw;
  let seen = socket.bytesRead;
  const watch = setInterval(() => {
    if (raw.complete || socket.destroyed) clearInterval(watch);
    else if (socket.bytesRead - seen < PACE.bytes) socket.destroy();
    seen = socket.bytesRead;
  }, PACE.interval).unref();
  raw.once('close', () => clearInterval(watch));
}

/** Reads the rest of a refused body and throws it away. Closing on a client that still sends would lose it the answer. */
export async function discardBody({ raw }: FastifyRequest) {
  let size = 0;
  try {
    for await (const piece of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer | string>)
      if ((size += piece.length) > MOST_DISCARDED) return;
  } catch {
    // The client has gone, so there is nobody to answer.
  }
}
