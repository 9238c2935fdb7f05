import * as z from 'zod';
import { defineFaults } from './faults';

const editFaults = defineFaults({ changedMeanwhile: 409 });

/** The `seen` member of an edit's body: the values that the form showed when it was opened, under the body's names. */
export const seen = z.record(z.string(), z.unknown()).optional();
export type Seen = z.output<typeof seen>;

/** What a `changedMeanwhile` answer holds beside `fields`. */
export const clashSchema = z.object({
  /** The stored value of each field that clashed, by its path. */
  theirs: z.record(z.string(), z.unknown()),
  /** Sent as `seen` with the same edit, this overwrites those values. */
  seen: seen.unwrap(),
});

/** A list is one value, unless it is a `set` whose members come and go singly, or `records` that are matched by `id`. */
type ListKind = 'set' | 'records';
type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

/** Compares values as they travel in JSON, where a missing value is null. */
function isSame(a: unknown, b: unknown): boolean {
  if (!isFields(a) || !isFields(b)) return (a ?? null) === (b ?? null);
  return Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key]));
}

interface Versions<Value> {
  held: Value;
  edited: Value;
  seen: Value;
}

function mergeSet({ held, edited, seen }: Versions<unknown[]>) {
  const kept = held.filter((member) => edited.includes(member) || !seen.includes(member));
  return [...kept, ...edited.filter((member) => !seen.includes(member) && !held.includes(member))];
}

/** `clashes` gains the stored value of each field that both sides changed. `known` is `seen` with those values. */
function mergeRecords({ held, edited, seen }: Versions<Fields[]>, path: string, clashes: Fields) {
  const twinIn = (list: Fields[], { id }: Fields) => (id ? list.find((each) => each.id === id) : undefined);
  const known = seen.filter((record) => !twinIn(edited, record));
  const merged = edited.flatMap((record, index) => {
    const stored = twinIn(held, record);
    const shown = twinIn(seen, record);
    if (!shown) return [record];
    if (stored) {
      const result = mergeFields({ held: stored, edited: record, seen: shown }, {}, `${path}.${index}.`, clashes);
      known.push(result.known);
      return [result.merged];
    }
    // The record was removed meanwhile, which clashes only with a change to it.
    const changed = Object.keys(record).find((key) => !isSame(record[key], shown[key]));
    if (changed) clashes[`${path}.${index}.${changed}`] = null;
    else known.push(shown);
    return [];
  });
  const addedMeanwhile = held.filter((record) => !twinIn(seen, record) && !twinIn(edited, record));
  return { merged: [...merged, ...addedMeanwhile], known };
}

function mergeFields(
  { held, edited, seen }: Versions<Fields>,
  lists: Partial<Record<string, ListKind>>,
  prefix: string,
  clashes: Fields,
) {
  const merged = { ...edited };
  const known = { ...seen };
  for (const key of Object.keys(edited)) {
    if (edited[key] === undefined || !(key in held) || !(key in seen)) continue;
    const list = { held: listOf(held[key]), edited: listOf(edited[key]), seen: listOf(seen[key]) };
    if (isSame(edited[key], seen[key])) merged[key] = held[key];
    else if (lists[key] === 'set') merged[key] = mergeSet(list);
    else if (lists[key] === 'records') {
      const records = {
        held: list.held.filter(isFields),
        edited: list.edited.filter(isFields),
        seen: list.seen.filter(isFields),
      };
      ({ merged: merged[key], known: known[key] } = mergeRecords(records, prefix + key, clashes));
    } else if (!isSame(held[key], seen[key]) && !isSame(held[key], edited[key]))
      clashes[prefix + key] = known[key] = held[key] ?? null;
  }
  return { merged, known };
}

/**
 * The edit to store, in which every field that the person left as they saw it has its stored value. A field that both
 * sides changed to different values is a 409. Without `seen` the edit is stored as sent.
 *
 * Read `held` under a lock, with the body's names and formats. Rules that span fields must be checked on the result.
 */
export function mergeEdit<Body extends { seen?: Seen }>(
  held: NoInfer<{ [Key in keyof Body]?: unknown }>,
  { seen = {}, ...edited }: Body,
  lists: NoInfer<{ [Key in keyof Body]?: ListKind }> = {},
): Omit<Body, 'seen'> {
  const theirs: Fields = {};
  const { merged, known } = mergeFields({ held, edited, seen }, lists, '', theirs);
  const fields = Object.keys(theirs).map((path) => [path, 'changedMeanwhile'] as const);
  if (fields.length > 0)
    throw editFaults.changedMeanwhile({ fields: Object.fromEntries(fields), extra: { theirs, seen: known } });
  return merged as Omit<Body, 'seen'>;
}
