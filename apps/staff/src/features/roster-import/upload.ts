import { rosterImportApi } from '@rollbook/core/roster-import/api';
import { importFaults } from '@rollbook/core/roster-import/faults';
import { LIMITS, type Question, type Role } from '@rollbook/core/roster-import/schema';
import { request } from '@/src/services/http';
import type { PickedDocument } from '@/src/services/pick-document';

/** A file, or pasted cells. */
export type Source = PickedDocument | string;

export type Answers = Partial<Record<Exclude<Question['field'], 'mapping' | 'sameChild'>, string>> & {
  sameChild?: Record<string, boolean>;
  mapping?: Record<string, Role>;
};

/** A long list on slow Wi-Fi needs more than the usual time-out. */
const TIMEOUT_MS = 180_000;

export async function sendList(
  source: Source,
  fields: Answers & { locationId: string; startsOn?: string; commit?: 'true' },
  signal?: AbortSignal,
) {
  const isPasted = typeof source === 'string';
  if ((isPasted ? source.length : (source.size ?? 0)) > LIMITS.bytes) throw importFaults.listTooLarge();
  const data = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value) data.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  data.append('file', isPasted ? source : source.part);
  const headers = { 'content-type': 'multipart/form-data' };
  return request(rosterImportApi.run, undefined, { data, headers, signal, timeout: TIMEOUT_MS });
}
