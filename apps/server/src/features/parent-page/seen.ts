import { changeSettings, settingsOf } from '#features/contacts/settings';
import type { Scope } from '#platform/database/scope';
import { after, DAY } from '#platform/time';
import { noteDown, type Visit } from './section';

/** For a parent who has never looked, only this much counts as new. */
const FIRST_LOOK_BACK = 7 * DAY;

/** Counts what has come since the parent last looked at a section, and notes each look. */
export function newSince(
  seenAt: 'newsSeenAt' | 'albumsSeenAt',
  countSince: (db: Scope, parentId: string, since: string) => Promise<number>,
) {
  const count = async ({ db, parent: { parentId }, now }: Visit) =>
    countSince(db, parentId, (await settingsOf(db, parentId))[seenAt] ?? after(now, -FIRST_LOOK_BACK));

  async function markSeen(visit: Visit) {
    if (visit.isRefresh || (await count(visit)) === 0) return;
    await noteDown(visit, (db) => changeSettings(db, visit.parent.parentId, { [seenAt]: visit.now.toISOString() }));
  }

  return { count, markSeen };
}
