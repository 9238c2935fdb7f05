import { randomUUID } from 'node:crypto';
import { DAYS_UNTIL_ERASURE, type DeletionRequest } from '@rollbook/core/deletion/schema';
import type { Connection, Scope, Transaction } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import type { Hidden } from '#platform/erasure';
import { after, DAY } from '#platform/time';
import { allRequests, insertRequest } from './unscoped';

export type RequestRow = Tables['deletionRequests'];

const REQUESTS_PER_PAGE = 50;

export const hiddenOf = (row: RequestRow) => (row.hidden === null ? null : (JSON.parse(row.hidden) as Hidden));

export function toRequest(row: RequestRow): DeletionRequest {
  const { id, kind, requestedAt, eraseAt, status } = row;
  const userId = kind === 'account' && status === 'open' ? row.subjectId : null;
  return { id, kind, userId, name: hiddenOf(row)?.name ?? null, requestedAt, eraseAt, status };
}

export const requestsIn = (db: Scope) => allRequests(db).where('institutionId', '=', db.institutionId);

export const openRequestFor = (db: Connection, subjectId: string) =>
  allRequests(db).where('subjectId', '=', subjectId).where('status', '=', 'open').executeTakeFirst();

export async function addRequest(
  db: Transaction,
  about: Pick<RequestRow, 'kind' | 'subjectId' | 'institutionId'> & { locationId?: string; hidden: Hidden },
  now: Date,
) {
  const row: RequestRow = {
    ...about,
    id: randomUUID(),
    locationId: about.locationId ?? null,
    hidden: JSON.stringify(about.hidden),
    requestedAt: now.toISOString(),
    eraseAt: after(now, DAYS_UNTIL_ERASURE * DAY),
    claimedUntil: now.toISOString(),
    compacted: 0,
    status: 'open',
  };
  await insertRequest(db, row);
  return row;
}

export async function listRequests(db: Scope, { locationId, cursor }: { locationId?: string; cursor?: string }) {
  let query = requestsIn(db);
  if (locationId) query = query.where((eb) => eb('locationId', 'is', null).or('locationId', '=', locationId));
  const last = cursor && (await requestsIn(db).where('id', '=', cursor).executeTakeFirst());
  if (last) query = query.where((eb) => eb(eb.refTuple('requestedAt', 'id'), '<', eb.tuple(last.requestedAt, last.id)));
  const rows = await query
    .orderBy('requestedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(REQUESTS_PER_PAGE + 1)
    .execute();
  const items = rows.slice(0, REQUESTS_PER_PAGE).map(toRequest);
  return { items, next: rows.length > items.length ? items.at(-1)?.id : undefined };
}
