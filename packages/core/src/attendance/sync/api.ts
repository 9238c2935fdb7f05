import * as z from 'zod';
import { endpoint } from '../../shared/endpoint';
import { defineFaults } from '../../shared/faults';
import { id, instant, localDate, rangeOfAtMost } from '../../shared/fields';
import { MAX_REGISTER_DAYS } from '../api';
import { editReplySchema } from '../edit-schema';
import { registerSchema } from '../schema';
import { packedMarksSchema } from './packed-marks';
import { PROTOCOL } from './protocol';

export const MAX_EDITS_PER_SYNC = 200;
export const MAX_COPIES_PER_SYNC = 500;

export const syncRefusals = defineFaults({ updateApp: 426, tooManyEdits: 413 });

/** Some days of one class that a device wants, and what it holds of them already. */
const wantedSchema = z
  .object({
    classId: id,
    from: localDate,
    /** Without it the days have no end, and may begin at most 62 days ago. */
    to: localDate.optional(),
    /** The version of the device's copy. Without it the answer is a full copy. */
    version: z.int().optional(),
    /** The first day of the device's copy, where that is later than `from`. */
    heldFrom: localDate.optional(),
  })
  .superRefine(rangeOfAtMost(MAX_REGISTER_DAYS));
export type Wanted = z.output<typeof wantedSchema>;

const packedRegister = registerSchema.extend({ marks: packedMarksSchema });

const changesSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unchanged') }),
  z.object({ kind: z.literal('forbidden') }),
  z.object({ kind: z.literal('full'), register: packedRegister }),
  /** The marks written since the version held. */
  z.object({ kind: z.literal('marks'), version: z.int(), marks: packedMarksSchema }),
  /** A register that begins earlier than the copy, without the children and marks that the copy has. */
  z.object({ kind: z.literal('earlier'), register: packedRegister }),
]);
export type ClassChanges = z.output<typeof changesSchema>;

/** `refusal` is a fault code, and is set when the whole edit was refused. */
const resultSchema = editReplySchema
  .pick({ id: true, conflicts: true, refused: true })
  .extend({ refusal: z.string().optional() });
export type EditResult = z.output<typeof resultSchema>;

export const syncApi = {
  sync: endpoint({
    method: 'POST',
    path: '/attendance/sync',
    summary:
      "Apply a device's edits in order, each once, and then answer with what changed in the classes that it holds",
    access: 'staff',
    body: z.object({
      protocol: z.int().default(PROTOCOL),
      /** Each is checked by itself, so that a bad one does not hold up the rest. */
      edits: z.array(z.looseObject({ id: z.string() })).default([]),
      wanted: z.array(wantedSchema).max(MAX_COPIES_PER_SYNC).default([]),
    }),
    /** `results` follows the order of `edits`, and `changes` that of `wanted`. */
    response: z.object({ results: z.array(resultSchema), changes: z.array(changesSchema), serverTime: instant }),
  }),
};
