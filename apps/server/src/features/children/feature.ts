import { childrenApi } from '@rollbook/core/children/api';
import { childFaults } from '@rollbook/core/children/schema';
import { requireClass } from '#features/classes/access';
import { enrolledOn } from '#features/classes/queries';
import { inviteParents } from '#features/parents/invites';
import type { Feature } from '#platform/feature';
import { found, route, slowRoute } from '#platform/http/route';
import { loadPhoneReader } from './phones';
import { loadChildren } from './queries';
import { addChildren } from './service';

export const children: Feature = {
  routes: [
    route(childrenApi.list, async ({ db, caller, query, now }) => {
      const { id: classId, today } = await requireClass(db, caller, query.classId, now);
      const enrolled = await enrolledOn(db, query.date ?? today)
        .select('childId')
        .where('classId', '=', classId)
        .execute();
      const items = await loadChildren(
        db,
        enrolled.map((row) => row.childId),
      );
      return { items: items.map((child) => ({ ...child, classId })) };
    }),

    slowRoute(childrenApi.create, async ({ app, db, caller, body, now }) => {
      const { country, today } = await requireClass(db, caller, body.classId, now);
      if (body.birthDate > today) throw childFaults.bornInFuture({ field: 'birthDate' });
      const readPhone = await loadPhoneReader();
      const parents = body.parents.map((contact, position) => {
        const phone = contact.phone && readPhone(contact.phone, country);
        if (contact.phone && !phone) throw childFaults.badPhone({ field: `parents.${position}.phone` });
        return { ...contact, phone };
      });
      return app.database.write(caller.institutionId, async (writing) => {
        const added = await addChildren(
          writing,
          [{ ...body, parents, startsOn: body.startsOn ?? today }],
          caller.language,
        );
        await inviteParents(writing, app, added.newParentIds);
        return found((await loadChildren(writing, added.childIds))[0]);
      });
    }),
  ],
};
