import type { NamedFiles } from '#platform/files/store';
import { keyOfPart } from './keys';
import { allMedia } from './unscoped';

/** A row is written before its file and outlives it, so only an attached one is sure to have its bytes. */
export const namedFiles: NamedFiles = async (db) => {
  const named = { required: new Set<string>(), optional: new Set<string>() };
  const rows = await allMedia(db).select(['storageKey', 'thumbnailBytes', 'state']).execute();
  for (const { storageKey, thumbnailBytes, state } of rows) {
    const keys = state === 'attached' ? named.required : named.optional;
    keys.add(storageKey);
    if (thumbnailBytes !== null) keys.add(keyOfPart(storageKey, 'thumbnail'));
  }
  return named;
};
