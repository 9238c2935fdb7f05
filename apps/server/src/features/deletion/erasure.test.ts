import { Readable } from 'node:stream';
import { accountsApi } from '@rollbook/core/accounts/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { deletionApi } from '@rollbook/core/deletion/api';
import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '#testing/harness';
import { FATHER, livedIn, MOTHER } from '#testing/lived-in';
import { freshBucket } from '#testing/s3';
import { startSmsGateway } from '#testing/sms';
import { startSmtp } from '#testing/smtp';
import { allRows, tracesOf } from '#testing/traces';

// Both are down, so that mail and SMS stay queued with their text.
const [smtp, gateway] = [await startSmtp(), await startSmsGateway()];
await smtp.stop();
for (const { phone } of [MOTHER, FATHER]) gateway.answers.set(phone, 503);
afterAll(() => gateway.close());

let server, oaks;
beforeEach(async () => {
  const store = process.env.TEST_S3_URL ? await freshBucket() : {};
  const mail = { SMTP_URL: smtp.url, MAIL_FROM: 'rollbook@example.com' };
  server = await startTestServer({ ...store, ...mail, SMS_URL: gateway.url, DAILY_BACKUPS: '0' });
  oaks = await livedIn(server);
});
afterEach(() => server.close());

const rows = () => allRows(server.app);
const wordsOf = ({ name, email, phone }: any) => [...name.split(' '), email, phone?.slice(-9)].filter(Boolean);

/** Makes sure that each word can be found at first, so that finding none on day 7 means something. */
async function expectErased(words, ask) {
  const before = (await tracesOf(server.app, words)).join();
  for (const word of words) expect(before).toContain(word);
  await ask();
  server.setNow('2027-03-08T08:00:00Z');
  await server.runJob('erasure');
  expect((await rows()).deletionRequests.filter(({ status }) => status === 'open')).toEqual([]);
  await server.runJob('compaction');
  expect(await tracesOf(server.app, words)).toEqual([]);
}

it('erases a member, and keeps her marks and grades with no author', async () => {
  const { teacher } = oaks;
  const before = await rows();
  await expectErased([...wordsOf(teacher), 'by-teacher'], async () => {
    await teacher.call(deletionApi.requestOwn);
    expect((await rows()).identities).toEqual([]);
  });
  const after = await rows();
  expect(after.attendanceRecords.map(({ userId }) => userId).filter(Boolean)).toEqual([oaks.manager.userId]);
  for (const table of [
    'attendanceRecords',
    'grades',
    'attendanceHistory',
    'absenceRequests',
    'slots',
    'invoices',
    'parents',
  ])
    expect(after[table], table).toHaveLength(before[table].length);
  expect(await oaks.history(oaks.child)).toContainEqual(expect.objectContaining({ kind: 'mark', byName: null }));
  expect(after.messages.map(({ body }) => body)).toContain(
    `Ask\n*** ***, ${MOTHER.name} and Zebedee Vanterpool: ***, ${MOTHER.email}, ${MOTHER.phone}`,
  );
});

it('erases a parent, and keeps her children and their other contact', async () => {
  const { manager, mother, child, sister } = oaks;
  await expectErased([...wordsOf(MOTHER), 'by-mother'], async () => {
    await manager.call(deletionApi.recordForParent, { params: { id: mother.parentId } });
    expect((await mother.attempt(requestsApi.parentList)).status).toBe(401);
  });
  const contactsOf = async ({ id }) => (await manager.call(childrenApi.get, { params: { id } })).parents;
  expect([await contactsOf(child), await contactsOf(sister)]).toMatchObject([[FATHER], []]);
  expect((await rows()).absenceRequests).toHaveLength(3);
  expect((await oaks.invoices()).at(-1)).toMatchObject({
    number: 'INV-0001',
    total: '300.00',
    childName: 'Zebedee Vanterpool',
    payerName: null,
  });
});

it("erases a child with what was for him alone, and keeps his sister and her mother's link", async () => {
  const { manager, mother, child, sister } = oaks;
  const words = ['Zebedee', 'Vanterpool', 'about-child', ...wordsOf(FATHER)];
  await expectErased(words, () => manager.call(deletionApi.recordForChild, { params: { id: child.id } }));
  const after = await rows();
  expect([after.postChildren, after.albumChildren]).toMatchObject([[{ childId: sister.id }], [{ childId: sister.id }]]);
  // The records are the other two children's marks, and a requested day of one of them.
  expect([after.albums.length, after.grades.length, after.attendanceRecords.length, after.billingPlans.length]).toEqual(
    [1, 1, 3, 1],
  );
  expect(await tracesOf(server.app, ['%kept'])).toEqual(['%kept in file store']);
  expect((await mother.call(requestsApi.parentChildren)).items).toMatchObject([{ id: sister.id }]);
  expect(await oaks.invoices()).toMatchObject([
    { number: 'INV-0003' },
    { childName: 'Philippa Marchbanks', payerName: MOTHER.name, lines: [{ description: 'Discount, with ***' }] },
    { number: 'INV-0001', total: '300.00', childName: null, lines: [{ description: 'Fees for ***' }] },
  ]);
});

it('erases an institution, and keeps only its invoices', async () => {
  const { manager, teacher, mother, institution } = oaks;
  const owned = async () =>
    Object.entries(await rows()).filter(([, all]) => all.some((row) => row.institutionId === institution.id));
  // A new table fails here until `livedIn` fills it, and so brings it into all of these tests.
  const unfilled = Object.entries(await rows()).flatMap(([table, all]) => (all.length === 0 ? table : []));
  const withoutText = ['founders', 'oidcAttempts', 'parentSettings', 'restores'];
  expect(unfilled.filter((table) => !withoutText.includes(table))).toEqual(['deletionRequests']);

  const family = ['Zebedee', 'Vanterpool', 'Philippa', ...wordsOf(MOTHER), ...wordsOf(FATHER)];
  const markers = ['by-teacher', 'by-mother', 'about-child', 'invited@example.com', 'Little Oaks'];
  await expectErased([manager.name, manager.email, ...family, ...markers], async () => {
    await manager.call(deletionApi.recordForParent, { params: { id: oaks.child.parentIds[1] } });
    await manager.call(deletionApi.requestOwn, { body: { eraseInstitution: true } });
    expect((await teacher.attempt(accountsApi.profile)).status).toBe(401);
    expect((await mother.attempt(requestsApi.parentList)).status).toBe(401);
  });
  const kept = Object.fromEntries(await owned());
  expect(Object.keys(kept).sort()).toEqual(['invoiceLog', 'invoices']);
  expect(JSON.stringify(kept)).not.toMatch(/Wilhelmina|Anna|Adler|@/);
  expect(kept.invoices.map(({ number, total }) => `${number} ${total}`).sort()).toEqual(
    [1, 2, 3].map((n) => `INV-000${n} 30000`),
  );
  expect(await Readable.from(server.app.files.keys()).toArray()).toEqual([]);
});
