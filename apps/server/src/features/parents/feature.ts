import { parentsApi } from '@rollbook/core/parents/api';
import type { Feature } from '#platform/feature';
import { found, route } from '#platform/http/route';
import { makeParentLink } from './invites';

export const parents: Feature = {
  routes: [
    route(parentsApi.link, async ({ app, db, caller, params }) => {
      const parent = found(await db.from('parents').select('id').where('id', '=', params.id).executeTakeFirst());
      return makeParentLink(db, app, parent.id, caller.memberId);
    }),
  ],
};
