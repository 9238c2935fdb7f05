import { accountsApi } from '@rollbook/core/accounts/api';
import { faults } from '@rollbook/core/shared/faults';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { canMail } from '#platform/outbox/mail';
import { addressOf, spend } from '#platform/rate-limit';
import { changePassword } from './change-password';
import { cookieToken, dropCookie, handOver } from './cookie';
import { loadStanding } from './founders';
import { acceptLink } from './join';
import { LIMITS } from './limits';
import { describeLink } from './links';
import { connectIdentity, isConnected, signInWithOidc } from './oidc/identities';
import { providerName, returnAddress, startAttempt } from './oidc/provider';
import { purgeJob } from './purge';
import { mailResetLink, resetPassword } from './reset';
import { isSignUpOpen, signInWithPassword, signUp } from './service';
import { endSession, refreshSession } from './sessions';

export const accounts: Feature = {
  jobs: [purgeJob],
  routes: [
    route(accountsApi.options, ({ app, request }) =>
      Promise.resolve({
        signUpOpen: isSignUpOpen(app.config, request),
        resetByMail: canMail(app),
        providerName: providerName(app.config),
      }),
    ),

    route(accountsApi.signUp, async (call) => handOver(call, await signUp(call.app, call.request, call.body))),

    route(accountsApi.signIn, async (call) => {
      const { app, request, body } = call;
      const signIn =
        body.provider === 'oidc' ? signInWithOidc(app, request, body) : signInWithPassword(app, request, body);
      return handOver(call, await signIn);
    }),

    route(accountsApi.startOidc, async ({ app, request, body }) => {
      await spend(app, LIMITS.oidcAttempts, addressOf(request));
      return startAttempt(app, body.device);
    }),

    route(accountsApi.oidcCallback, async ({ app, request, reply }) => {
      await reply.redirect(returnAddress(app, request.url), 303);
    }),

    route(accountsApi.identity, async ({ app, caller }) => ({
      providerName: providerName(app.config),
      connected: await isConnected(app, caller.userId),
    })),

    route(accountsApi.connectIdentity, ({ app, caller, body }) => connectIdentity(app, caller.userId, body)),

    route(accountsApi.refresh, async (call) => {
      const token = call.body?.refreshToken ?? cookieToken(call.request);
      if (!token) throw faults.unauthorized();
      const tokens = await call.app.database.transaction((db) => refreshSession(db, token, call.now));
      if (call.body?.deviceTime !== undefined) call.app.clockWatch.compare(call.body.deviceTime);
      return handOver(call, tokens);
    }),

    route(accountsApi.signOut, async ({ app, body, request, reply }) => {
      const token = body?.refreshToken ?? cookieToken(request);
      if (token) await app.database.transaction((db) => endSession(db, token));
      dropCookie(reply);
    }),

    route(accountsApi.describeLink, ({ app, body, now }) => describeLink(app.database, body.token, now)),

    route(accountsApi.forgotPassword, ({ app, request, body }) => mailResetLink(app, request, body.email)),

    route(accountsApi.resetPassword, async (call) => handOver(call, await resetPassword(call.app, call.body))),

    route(accountsApi.join, ({ app, caller, body, now }) =>
      app.database.transaction((db) => acceptLink(db, body.token, caller, now)),
    ),

    route(accountsApi.update, ({ app, caller: { userId, staff }, body }) =>
      app.database.transaction(async (db) => {
        if (!body.name && !body.language) throw faults.required({ field: 'language' });
        await db.unscoped.updateTable('users').set(body).where('id', '=', userId).execute();
        if (body.name && staff) db.notify({ institutionId: staff.institutionId, event: { type: 'workspace.changed' } });
      }),
    ),

    route(accountsApi.language, ({ caller: { language } }) => Promise.resolve({ language })),

    route(accountsApi.changePassword, ({ app, request, caller, body }) => changePassword(app, request, caller, body)),

    route(accountsApi.standing, ({ app, request, caller }) =>
      loadStanding(app.database, caller.userId, isSignUpOpen(app.config, request)),
    ),
  ],
};
