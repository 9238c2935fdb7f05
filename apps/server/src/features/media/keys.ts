import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { App } from '#platform/app';
import type { Connection } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { newSecret } from '#platform/secrets';
import { MINUTE } from '#platform/time';
import { loadKeys, storeFirstKeys } from './unscoped';

export type Keys = Tables['mediaKeys'];
type Part = 'file' | 'thumbnail';

/** An address stays the same for this long, so that pictures stay cached, and works for as long again. */
const WINDOW = 30 * MINUTE;

const known = new WeakMap<App['database'], Keys>();

/** Undefined until the first upload. */
export async function readKeys(db: Connection, { database }: App): Promise<Keys | undefined> {
  const keys = known.get(database) ?? (await loadKeys(db));
  if (keys) known.set(database, keys);
  return keys;
}

/** Call it outside any transaction. */
export async function ensureKeys(app: App): Promise<Keys> {
  const keys = await readKeys(app.database, app);
  if (keys) return keys;
  await storeFirstKeys(app.database, { id: 1, secret: newSecret().token, prefix: randomBytes(4).toString('hex') });
  return ensureKeys(app);
}

export const storageKeyOf = ({ prefix }: Keys, id: string) => `${prefix}_${id}`;

export const keyOfPart = (storageKey: string, part: Part) => (part === 'file' ? storageKey : `${storageKey}_${part}`);

/** The Media that a stored file belongs to. Undefined for a file that this database never stored. */
export function mediaIdOf({ prefix }: Keys, key: string): string | undefined {
  const [owner, id] = key.split('_');
  return owner === prefix ? id : undefined;
}

const signatureOf = ({ secret }: Keys, id: string, part: Part, expires: string) =>
  createHmac('sha256', secret).update(`${id} ${part} ${expires}`).digest('base64url');

export function signedPath(keys: Keys, id: string, part: Part, now: Date) {
  const expires = String(((Math.floor(now.getTime() / WINDOW) + 2) * WINDOW) / 1000);
  return `/api/media/${id}/${part}?expires=${expires}&signature=${signatureOf(keys, id, part, expires)}`;
}

export function isSigned(keys: Keys, id: string, part: Part, given: { expires: string; signature: string }) {
  const expected = Buffer.from(signatureOf(keys, id, part, given.expires));
  const actual = Buffer.from(given.signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
