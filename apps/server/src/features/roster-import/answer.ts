import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { ImportResult } from '@rollbook/core/roster-import/schema';
import { chunks } from '@rollbook/core/shared/collections';
import type { FastifyReply } from 'fastify';

const PER_PIECE = 500;

async function* jsonOf({ children, problems, ...rest }: ImportResult) {
  yield JSON.stringify(rest).slice(0, -1);
  for (const [name, items] of Object.entries<unknown[]>({ children, problems })) {
    yield `,"${name}":[`;
    for (const [index, piece] of chunks(items, PER_PIECE).entries()) {
      yield (index > 0 ? ',' : '') + JSON.stringify(piece).slice(1, -1);
      await setImmediate();
    }
    yield ']';
  }
  yield '}';
}

/** Sends the result in pieces, since writing a long list as JSON in one go would stall every other request. */
export async function sendResult(reply: FastifyReply, result: ImportResult): Promise<ImportResult> {
  // Fastify's reply resolves once it is sent, with nothing that would be sent again.
  return (await reply.type('application/json; charset=utf-8').send(Readable.from(jsonOf(result)))) as never;
}
