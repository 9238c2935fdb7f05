import type { Edit } from '@rollbook/core/attendance/edit-schema';
import type { Wanted } from '@rollbook/core/attendance/sync/api';
import { PROTOCOL } from '@rollbook/core/attendance/sync/protocol';
import { ApiError } from '@/src/services/api-error';
import { syncReplySchema, type Entry, type SyncReply } from './stored';

/** Calls the server as the engine's user. A failure rejects with an `ApiError`. */
export interface Transport {
  sync: (body: { protocol: number; edits: Edit[]; wanted: Wanted[] }) => Promise<unknown>;
}

/** Only our own JSON that answers for each edit by its id counts. Anything else may be a captive portal or a proxy. */
export async function exchange(transport: Transport, edits: Edit[], wanted: Wanted[]): Promise<SyncReply> {
  const reply = syncReplySchema.safeParse(await transport.sync({ protocol: PROTOCOL, edits, wanted })).data;
  const isOurs =
    reply?.changes.length === wanted.length && edits.every(({ id }, index) => reply.results[index]?.id === id);
  if (!reply || !isOurs) throw new ApiError(0, { code: 'offline' });
  return reply;
}

const MOST_EDITS = 100;
const MOST_CHARACTERS = 200_000;

/** Decides how many edits go in one call. A proxy may allow less than our server does, so a 413 halves it. */
export function createBatcher() {
  let most = MOST_EDITS;
  return {
    take(entries: Entry[]): Entry[] {
      let size = 0;
      const fits = (entry: Entry, index: number) =>
        (size += JSON.stringify(entry.edit).length) <= MOST_CHARACTERS || index === 0;
      return entries.slice(0, most).filter(fits);
    },
    /** Answers whether a smaller batch is worth trying at once. */
    shrink(sent: Entry[]) {
      most = Math.ceil(sent.length / 2);
      return sent.length > 1;
    },
  };
}
