import { accountsApi } from '@rollbook/core/accounts/api';
import type { Workspace } from '@rollbook/core/accounts/schema';
import { listClasses } from '#features/classes/queries';
import { listLocations, toInstitution } from '#features/institution/queries';
import { Scope } from '#platform/database/scope';
import type { Feature } from '#platform/feature';
import type { Staff } from '#platform/http/callers';
import { route } from '#platform/http/route';

const loadWorkspace = async (db: Scope, caller: Staff, now: Date): Promise<Workspace> => ({
  memberId: caller.memberId,
  role: caller.role,
  institution: toInstitution(await db.institution()),
  locations: await listLocations(db, caller),
  classes: await listClasses(db, caller, now),
});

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
