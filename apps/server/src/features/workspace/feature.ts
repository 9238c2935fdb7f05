import { accountsApi } from '@rollbook/core/accounts/api';
import type { Workspace } from '@rollbook/core/accounts/schema';
import { visibleClasses } from '#features/classes/access';
import { listClasses } from '#features/classes/queries';
import { listLocations, toInstitution } from '#features/institution/queries';
import { isAmong } from '#platform/database/batches';
import { Scope } from '#platform/database/scope';
import type { Feature } from '#platform/feature';
import type { Staff } from '#platform/http/callers';
import { route } from '#platform/http/route';

async function loadWorkspace(db: Scope, caller: Staff, now: Date): Promise<Workspace> {
  const locations = await listLocations(db, caller);
  const otherClasses = db
    .from('classes')
    .select(['id', 'name', 'locationId'])
    .where('archived', '=', 0)
    .where(isAmong(db, 'locationId', JSON.stringify(locations.map(({ id }) => id))))
    .where('id', 'not in', visibleClasses(db, caller).select('classes.id'))
    .orderBy('name');
  return {
    memberId: caller.memberId,
    role: caller.role,
    institution: toInstitution(await db.institution()),
    locations,
    classes: await listClasses(db, caller, now),
    otherClasses: await otherClasses.execute(),
  };
}

/** What the app needs at start-up. */
export const workspace: Feature = {
  routes: [
    route(accountsApi.profile, async ({ app, now, caller: { userId, name, email, staff } }) => ({
      user: { id: userId, name, email },
      workspace: staff && (await loadWorkspace(app.database.read(staff.institutionId), staff, now)),
      serverTime: now.toISOString(),
    })),
  ],
};
