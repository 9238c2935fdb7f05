import { randomBytes } from 'node:crypto';
import type { App } from '#platform/app';
import type { Connection } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { newSecret } from '#platform/secrets';
import { loadKeys, storeFirstKeys } from './unscoped';

export type Keys = Tables['mediaKeys'];
export type Part = 'file' | 'thumbnail';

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
