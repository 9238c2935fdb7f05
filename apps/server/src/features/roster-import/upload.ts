import { finished } from 'node:stream/promises';
import { importFaults } from '@rollbook/core/roster-import/faults';
import { importFieldsSchema, LIMITS } from '@rollbook/core/roster-import/schema';
import { Fault, faults } from '@rollbook/core/shared/faults';
import { parseInput } from '@rollbook/core/shared/fields';
import type { FastifyRequest } from 'fastify';

/** Room for the other fields and the multipart framing. */
const ENVELOPE = 2 ** 16;

async function readParts(request: FastifyRequest) {
  if (Number(request.headers['content-length']) > LIMITS.bytes + ENVELOPE) throw importFaults.listTooLarge();
  const fields: Record<string, unknown> = {};
  const pieces: Buffer[] = [];
  let size = 0;
  const count = (piece: Buffer) => {
    if ((size += piece.length) > LIMITS.bytes) throw importFaults.listTooLarge();
    pieces.push(piece);
  };
  const limits = { fileSize: LIMITS.bytes + 1, fieldSize: LIMITS.bytes + 1, files: 1, fields: 32 };
  let hasFile = false;
  for await (const part of request.parts({ limits })) {
    hasFile ||= part.type === 'file' || part.fieldname === 'file';
    if (part.type === 'file') for await (const piece of part.file) count(piece as Buffer);
    // Pasted cells come as a text field, since a phone's FormData cannot make a file of a string.
    else if (part.fieldname === 'file') count(Buffer.from(String(part.value)));
    else if (part.value !== '') fields[part.fieldname] = part.value;
  }
  if (!hasFile) throw faults.invalid({ fields: { file: 'required' } });
  return { fields: parseInput(importFieldsSchema, fields), bytes: Buffer.concat(pieces) };
}

export async function readUpload(request: FastifyRequest) {
  try {
    return await readParts(request);
  } catch (error) {
    // The rest is read and thrown away. Closing on a client that is still sending would lose it the answer.
    request.raw.unpipe().resume();
    if (request.headers.connection === 'close') await finished(request.raw).catch(() => undefined);
    throw error instanceof Fault ? error : faults.malformed();
  }
}
