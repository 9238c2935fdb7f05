import type * as z from 'zod';
import { accountFaults, type passwordChangeSchema } from '@rollbook/core/accounts/schema';
import type { FastifyRequest } from 'fastify';
import type { App } from '#platform/app';
import type { Account } from '#platform/http/callers';
import { dropLinks } from './links';
import { hashPassword } from './passwords';
import { findByPassword } from './service';

/** The calling device stays signed in. Every other session ends, and so does any reset link. */
export async function changePassword(
  app: App,
  request: FastifyRequest,
  { userId, sessionId, email, staff }: Account,
  { current, password }: z.output<typeof passwordChangeSchema>,
) {
  const wrong = accountFaults.wrongPassword({ field: 'current' });
  // The new password is right too, when this call repeats one whose reply was lost.
  const user =
    (await findByPassword(app, request, email, current)) ?? (await findByPassword(app, request, email, password));
  if (!user) throw wrong;
  const passwordHash = await hashPassword(password);
  await app.database.transaction(async (db) => {
    const changed = await db.unscoped
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .where('passwordHash', '=', user.passwordHash)
      .returning('id')
      .executeTakeFirst();
    if (!changed) throw wrong;
    await dropLinks(db, 'userId', userId);
    await db.unscoped.deleteFrom('sessions').where('userId', '=', userId).where('id', '<>', sessionId).execute();
    if (staff) db.notify({ institutionId: staff.institutionId, event: { type: 'workspace.changed' } });
  });
}
