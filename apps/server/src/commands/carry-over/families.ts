import { refreshDevices } from '#features/deletion/devices';
import { WriteScope, type Transaction } from '#platform/database/scope';

const idsOf = async (db: WriteScope, table: 'children' | 'members') =>
  new Set((await db.from(table).select('id').execute()).map(({ id }) => id));

const parentsOf = (db: WriteScope) => db.from('parents').select(['id', 'email', 'linkHash', 'linkMakerId']).execute();
const contactsOf = (db: WriteScope) => db.from('childParents').select(['childId', 'parentId']).execute();

/** A contact who was taken off a child stays off. */
async function readContacts(db: WriteScope) {
  const children = await idsOf(db, 'children');
  const kept = new Set((await contactsOf(db)).map(({ childId, parentId }) => `${childId} ${parentId}`));
  return async () => {
    const removed = (await contactsOf(db)).filter(
      ({ childId, parentId }) => children.has(childId) && !kept.has(`${childId} ${parentId}`),
    );
    for (const { childId, parentId } of removed)
      await db.delete('childParents').where('childId', '=', childId).where('parentId', '=', parentId).execute();
    if (removed.length > 0) await refreshDevices(db);
  };
}

/** The links that work after the restore are those that worked just before it. */
async function readLinks(db: WriteScope) {
  const parents = new Map((await parentsOf(db)).map((parent) => [parent.id, parent]));
  const links = await db.from('parentLinks').selectAll().execute();
  const revoked = await db.from('parentSettings').select('parentId').where('revoked', '=', 1).execute();
  const revokedIds = new Set(revoked.map(({ parentId }) => parentId));

  return async () => {
    const members = await idsOf(db, 'members');
    const makerOf = (id: string | null) => (id && members.has(id) ? id : null);
    const unchanged = new Set<string>();
    await db.delete('parentLinks').execute();
    await db.update('parents').set({ linkHash: null, linkMakerId: null }).execute();
    for (const { id, email } of await parentsOf(db)) {
      const latest = parents.get(id);
      if (latest?.email === email) {
        unchanged.add(id);
        const link = { linkHash: latest.linkHash, linkMakerId: makerOf(latest.linkMakerId) };
        await db.update('parents').set(link).where('id', '=', id).execute();
      }
      // An address that was replaced may be somebody else's, so no link goes to it until a manager gives one out.
      if (!unchanged.has(id) || revokedIds.has(id)) {
        await db
          .insertInto('parentSettings', [{ parentId: id, revoked: 1 }])
          .onConflict((conflict) => conflict.column('parentId').doUpdateSet({ revoked: 1 }))
          .execute();
      }
    }
    const live = links.filter(({ parentId }) => unchanged.has(parentId));
    await db.insert(
      'parentLinks',
      live.map((link) => ({ ...link, makerId: makerOf(link.makerId) })),
    );
  };
}

export async function readFamilies(db: Transaction, knownIds: Set<string>) {
  const steps: (() => Promise<void>)[] = [];
  for (const scope of [...knownIds].map((id) => new WriteScope(db, id)))
    steps.push(await readContacts(scope), await readLinks(scope));
  return async () => {
    for (const step of steps) await step();
  };
}
