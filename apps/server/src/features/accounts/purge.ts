import type { Job } from '#platform/jobs';
import { after } from '#platform/time';
import { LINK_KINDS, RESET_MAIL } from './links';

/** Whatever has expired is already refused. This only keeps the tables small. */
export const purgeJob: Job = {
  name: 'purgeExpired',
  schedule: '17 * * * *',
  async run({ database: { unscoped }, clock, clockWatch }) {
    if (!clockWatch.isTrusted()) return;
    const now = clock();
    for (const table of ['accessTokens', 'sessions', 'links', 'oidcAttempts', 'rateLimits'] as const)
      await unscoped.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute();
    await unscoped
      .deleteFrom('outbox')
      .where('topic', '=', RESET_MAIL)
      .where('createdAt', '<=', after(now, -LINK_KINDS.reset.lifetime))
      .execute();
  },
};
