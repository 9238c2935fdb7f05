import { accountsApi } from '@rollbook/core/accounts/api';
import { faults } from '@rollbook/core/shared/faults';
import { loadWorkspace } from '#features/institution/workspace';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { cookieToken, dropCookie, handOver } from './cookie';
import { signIn, signUp } from './service';
import { endSession, refreshSession } from './sessions';

export const accounts: Feature = {
  routes: [
    route(accountsApi.signUp, async (call) => handOver(call, await signUp(call.app, call.request, call.body))),

    route(accountsApi.signIn, async (call) => handOver(call, await signIn(call.app, call.body))),

    route(accountsApi.refresh, async (call) => {
      const token = call.body?.refreshToken ?? cookieToken(call.request);
      if (!token) throw faults.unauthorized();
      return handOver(call, await call.app.database.transaction((db) => refreshSession(db, token, call.now)));
    }),

    route(accountsApi.signOut, async ({ app, body, request, reply }) => {
      const token = body?.refreshToken ?? cookieToken(request);
      if (token) await app.database.transaction((db) => endSession(db, token));
      dropCookie(reply);
    }),

    route(accountsApi.profile, async ({ app, now, caller: { userId, name, email, staff } }) => ({
      user: { id: userId, name, email },
      workspace: staff && (await loadWorkspace(app.database.read(staff.institutionId), staff, now)),
      serverTime: now.toISOString(),
    })),
  ],
};
