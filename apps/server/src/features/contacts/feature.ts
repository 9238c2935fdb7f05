import { contactsApi } from '@rollbook/core/contacts/api';
import { chunks } from '@rollbook/core/shared/collections';
import { requireLocation } from '#features/institution/queries';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { canMail } from '#platform/outbox/mail';
import { contactErasure } from './erasure';
import { inviteParents } from './invites';
import { addLinks, newLink, PARENTS_PER_QUERY, replaceLinks, requireParent } from './links';
import { linkStateOf, listContacts, listPartedContacts, requireParents } from './queries';
import { changeSettings } from './settings';
import { expiredLinksJob } from './unscoped';

export const contacts: Feature = {
  erasure: contactErasure,
  jobs: [expiredLinksJob],
  routes: [
    route(contactsApi.list, async ({ app, db, caller, query, now }) => {
      const location = await requireLocation(db, caller, query.locationId);
      return { items: await listContacts(db, location, now), canMail: canMail(app) };
    }),
    route(contactsApi.parted, async ({ db }) => ({ items: await listPartedContacts(db) })),
    route(contactsApi.acknowledgeParted, async ({ db }) => {
      await db.update('parentSettings').set({ partedFromId: null }).where('partedFromId', 'is not', null).execute();
    }),
    route(contactsApi.link, async ({ app, db, caller, params: { id } }) => {
      await requireParent(db, id);
      const { hash, ...link } = newLink(app);
      await replaceLinks(db, [{ id, hash }], caller.memberId);
      return link;
    }),
    route(contactsApi.linkState, ({ app, db, params }) => linkStateOf(db, app, params.id)),
    route(contactsApi.revokeLink, async ({ db, params: { id } }) => {
      await requireParent(db, id);
      await replaceLinks(db, [{ id, hash: null }], null);
      await changeSettings(db, id, { revoked: 1 });
    }),
    route(contactsApi.invite, async ({ app, db, body }) => {
      const parentIds = await requireParents(db, body.parentIds);
      const emailed = await inviteParents(db, app, parentIds, body.keepLinks);
      return { emailed, notEmailed: parentIds.length - emailed };
    }),
    route(contactsApi.addLinks, async ({ app, db, caller, body }) => {
      const parentIds = await requireParents(db, body.parentIds);
      const links = parentIds.sort().map((id) => ({ id, ...newLink(app) }));
      for (const some of chunks(links, PARENTS_PER_QUERY)) await addLinks(db, some, caller.memberId);
      return { items: links.map(({ id, url }) => ({ parentId: id, url })) };
    }),
  ],
};
