import type { Job } from '#platform/jobs';

export const expiredLinksJob: Job = {
  name: 'expiredParentLinks',
  schedule: '17 * * * *',
  async run({ database, clock, clockWatch }) {
    if (!clockWatch.isTrusted()) return;
    await database.unscoped.deleteFrom('parentLinks').where('expiresAt', '<=', clock().toISOString()).execute();
  },
};
