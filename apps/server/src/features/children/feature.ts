import { randomUUID } from 'node:crypto';
import { childrenApi } from '@rollbook/core/children/api';
import { childFaults, type Child, type ChildChange } from '@rollbook/core/children/schema';
import { requireClass, type ClassAccess } from '#features/classes/access';
import { inviteParents } from '#features/contacts/invites';
import { enrolledOn } from '#features/enrolments/queries';
import type { Feature } from '#platform/feature';
import { route, slowRoute } from '#platform/http/route';
import { requireChild } from './access';
import { bookDays } from './bookings';
import { moveChildren } from './enrolments';
import { childErasure } from './erasure';
import { withFullPhones } from './phones';
import { listLeavers, loadChild, loadChildDetail, loadChildren, loadChildrenFor } from './queries';
import { addChild, changeChild } from './service';

/** The checks that depend on the location's date and country. */
async function checked<Input extends ChildChange>(
  input: Input,
  { today, country }: ClassAccess,
  held?: Child,
): Promise<Input> {
  if (input.birthDate > today) throw childFaults.bornInFuture({ field: 'birthDate' });
  return {
    ...input,
    parents: await withFullPhones(input.parents, country, held?.parents.map(({ phone }) => phone) ?? []),
  };
}

export const children: Feature = {
  erasure: childErasure,
  routes: [
    route(childrenApi.list, async ({ db, caller, query, now }) => {
      const { id: classId, today } = await requireClass(db, caller, query.classId, now);
      const enrolled = await enrolledOn(db, query.date ?? today)
        .select('childId')
        .where('classId', '=', classId)
        .execute();
      const items = await loadChildrenFor(
        db,
        caller,
        enrolled.map((row) => row.childId),
        now,
      );
      return { items: items.map((child) => ({ ...child, classId })) };
    }),

    route(childrenApi.leavers, async ({ db, caller, params, now }) => {
      const { id, today } = await requireClass(db, caller, params.id, now);
      return { items: await listLeavers(db, id, today) };
    }),

    route(childrenApi.get, async ({ db, caller, params, now }) => {
      await requireChild(db, caller, params.id);
      return loadChildDetail(db, caller, params.id, now);
    }),

    slowRoute(childrenApi.create, async ({ app, db, caller, body, now }) => {
      const draft = await checked(
        { ...body, id: body.id ?? randomUUID() },
        await requireClass(db, caller, body.classId, now),
      );
      return app.database.write(caller.institutionId, async (writing) => {
        await inviteParents(writing, app, await addChild(writing, caller, draft, now));
        return loadChild(writing, draft.id);
      });
    }),

    slowRoute(childrenApi.update, async ({ app, db, caller, params, body, now }) => {
      const { id, classId } = await requireChild(db, caller, params.id);
      const change = await checked(body, await requireClass(db, caller, classId, now), await loadChild(db, id));
      return app.database.write(caller.institutionId, async (writing) => {
        await inviteParents(writing, app, await changeChild(writing, caller, id, change, now));
        return loadChild(writing, id);
      });
    }),

    route(childrenApi.book, async ({ db, body, now }) => {
      await bookDays(db, body, now);
      return { items: await loadChildren(db, body.childIds) };
    }),

    route(childrenApi.move, async ({ db, caller, body, now }) => {
      await moveChildren(db, caller, body, now);
      return { items: await loadChildren(db, body.childIds) };
    }),
  ],
};
