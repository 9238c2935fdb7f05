import { randomUUID } from 'node:crypto';
import { childrenApi } from '@rollbook/core/children/api';
import { deletionApi } from '@rollbook/core/deletion/api';
import { expect, it } from 'vitest';
import { withBilling } from '#testing/billing';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { tracesOf } from '#testing/traces';

const server = useTestServer({ DAILY_BACKUPS: '0' });

async function erase({ manager }, child) {
  await manager.call(deletionApi.recordForChild, { params: { id: child.id } });
  server.setNow('2027-03-09T08:00:00Z');
  for (const job of ['erasure', 'compaction']) await server.runJob(job);
}

it('finds every mention among more children and more texts than one read takes', async () => {
  const oaks = await server.daycare({ children: 0 });
  const child = await oaks.addChild(oaks.bees.id, { firstName: 'Zebedee', lastName: 'Vanterpool' });
  const [classId, words] = [oaks.bees.id, 'Ask Zebedee Vanterpool'];
  const owls = await oaks.addClass('Owls');
  const many = (row) =>
    Array.from({ length: 2100 }, (_, n) => ({ id: randomUUID(), ...row(n % 50 ? 'Hello' : words) }));
  const post = { classId: owls.id, authorId: oaks.manager.userId, type: 'text', wholeClass: 1, date: '2027-03-01' };
  await server.app.database.write(oaks.institution.id, async (db) => {
    await db.insert(
      'children',
      many((careNote) => ({ classId, firstName: 'A', lastName: 'B', birthDate: '2022-05-04', careNote })),
    );
    await db.insert(
      'posts',
      many((body) => ({ ...post, body, createdAt: '2027-03-01T07:00:00.000Z' })),
    );
  });
  await erase(oaks, child);
  expect(await tracesOf(server.app, ['Zebedee'])).toEqual([]);
  const db = server.app.database.read(oaks.institution.id);
  expect(await db.from('posts').select('id').where('body', '=', 'Ask *** ***').execute()).toHaveLength(42);
});

it("erases with a child the contacts who were taken off that child, unless they are in another's records", async () => {
  const oaks = withBilling(await server.daycare({ children: 1 }));
  const [former, shared] = ['Quentin Former', 'Ursula Shared'].map((name) => ({ name, email: newEmail() }));
  const child = await oaks.addChild(oaks.bees.id, { parents: [former, shared] });
  await oaks.addChild(oaks.bees.id, { parents: [shared] });
  for (const parentId of child.parentIds) await oaks.step('pay', await oaks.sent({ childId: child.id, parentId }), {});
  await oaks.manager.call(childrenApi.update, { params: { id: child.id }, body: { ...child, parents: [] } });
  expect(await tracesOf(server.app, ['Quentin'])).toContain('Quentin in parents');
  await erase(oaks, child);
  expect(await tracesOf(server.app, ['Quentin', former.email])).toEqual([]);
  expect(await tracesOf(server.app, [shared.email])).toContain(`${shared.email} in parents`);
});
