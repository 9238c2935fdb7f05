import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { accountsApi } from '@rollbook/core/accounts/api';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { withBilling } from '#testing/billing';
import { startTestServer } from '#testing/harness';
import { upload } from '#testing/media';
import { startSmtp } from '#testing/smtp';
import { allRows } from '#testing/traces';
import { jobs } from '../server';
import { watchClock } from './clock-watch';

// It is down, so that mail stays queued.
const smtp = await startSmtp();
await smtp.stop();

let server, oaks;
beforeEach(async () => {
  server = await startTestServer({ SMTP_URL: smtp.url, DAILY_BACKUPS: '0' }, { isClockWatched: true });
  oaks = withBilling(await server.daycare({ children: 1 }));
});
afterEach(() => server.close());

async function runJobsAt(now) {
  server.setNow(now);
  for (const { name } of jobs) if (name !== 'clock') await server.runJob(name);
}

it.each(['2027-03-16T17:00:00Z', '2028-03-01T17:00:00Z'])(
  'sends and deletes nothing when the clock leaps to %s',
  async (wrong) => {
    await oaks.sent({ dueDate: '2027-03-15' });
    await oaks.plan({ dayOfMonth: 5, autoSend: true });
    await upload(oaks.manager, 'document');
    const stored = async () => {
      const { outbox, ...tables } = await allRows(server.app);
      return { ...tables, outbox: outbox.map(({ id, status }) => `${id} ${status}`).sort() };
    };
    const before = await stored();
    await runJobsAt(wrong);
    expect(await stored()).toEqual(before);
  },
);

it('catches up after a long stop as soon as a device shows the same time', async () => {
  const invoice = await oaks.sent({ dueDate: '2027-03-15' });
  await runJobsAt('2027-03-16T08:00:00Z');
  async function remindersAfterHearing(time) {
    const body = { refreshToken: oaks.manager.tokens.refreshToken, deviceTime: Date.parse(time) };
    await server.anonymous.call(accountsApi.refresh, { body });
    return (await oaks.detail(invoice)).remindersSent;
  }
  expect(await remindersAfterHearing('2027-03-01T09:00:00Z')).toBe(0);
  expect(await remindersAfterHearing('2027-03-16T08:03:00Z')).toBe(1);
});

it('remembers its doubt across a restart, and believes a clock that has run on for two days', async () => {
  const DATA_DIR = mkdtempSync(join(server.env.DATA_DIR, 'restarts-'));
  async function isTrustedAtStart(now) {
    server.setNow(now);
    const watch = await watchClock({ ...server.app, config: { DATA_DIR } }, server.app.clock());
    await watch.save();
    return watch.isTrusted();
  }
  const answers = [];
  for (const day of ['01', '02', '10', '11', '12']) answers.push(await isTrustedAtStart(`2027-03-${day}T08:00:00Z`));
  expect(answers).toEqual([true, true, false, false, true]);
});
