import { deletionApi } from '@rollbook/core/deletion/api';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { withBilling } from '#testing/billing';
import { rollbook } from '#testing/command';
import { useTestServer } from '#testing/harness';

const server = useTestServer({ DAILY_BACKUPS: '0' });

it('prints the kept invoices of an erased institution without names, and those of no other', async () => {
  const [erased, living] = [withBilling(await server.daycare()), withBilling(await server.daycare())];
  for (const oaks of [erased, erased, living]) await oaks.sent();
  await erased.draft();
  await erased.manager.call(deletionApi.requestOwn, { body: { eraseInstitution: true } });
  server.setNow('2027-03-08T08:00:00Z');
  await server.runJob('erasure');

  const run = (...args) => rollbook(['invoices', ...args], server.env);
  const { id } = erased.institution;
  expect((await run()).output).toBe(`${id}  issued 2027-03-01 to 2027-03-01, from INV-0001, 2 in all\n`);
  const { output } = await run(id);
  expect(parse(output, { bom: true, from: 2 }).map((row) => [row[0], row[7]])).toEqual([
    ['INV-0001', '335.5'],
    ['INV-0002', '335.5'],
  ]);
  expect(output).not.toContain('Adler');
  expect(await run(living.institution.id)).toMatchObject({ code: 1, output: expect.stringContaining('No erased') });
});
