import { contactsApi } from '@rollbook/core/contacts/api';
import { chunks, unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { contactErasure } from './erasure';
import { inviteParents } from './invites';
import { linkStateOf, newLink, PARENTS_PER_QUERY, replaceLinks, requireParent } from './links';
import { changeSettings } from './settings';
import { expiredLinksJob } from './unscoped';

export const contacts: Feature = {
  erasure: contactErasure,
  jobs: [expiredLinksJob],
  routes: [
    route(contactsApi.link, async ({ app, db, caller, params }) => {
      const { id } = await requireParent(db, params.id);
      const { hash, ...link } = newLink(app);
      await replaceLinks(db, [{ id, hash }], caller.memberId);
      return link;
    }),

    route(contactsApi.linkState, ({ app, db, params }) => linkStateOf(db, app, params.id)),

    route(contactsApi.revokeLink, async ({ db, params }) => {
      const { id } = await requireParent(db, params.id);
      await replaceLinks(db, [{ id, hash: null }], null);
      await changeSettings(db, id, { revoked: 1 });
    }),

    route(contactsApi.invite, async ({ app, db, body }) => {
      const parentIds = unique(body.parentIds);
      for (const ids of chunks(parentIds, PARENTS_PER_QUERY)) {
        const known = await db.from('parents').select('id').where('id', 'in', ids).execute();
        if (known.length < ids.length) throw faults.notFound();
      }
      const emailed = await inviteParents(db, app, parentIds);
      return { emailed, notEmailed: parentIds.length - emailed };
    }),
  ],
};
