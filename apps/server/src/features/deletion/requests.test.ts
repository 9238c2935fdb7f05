import { accountsApi } from '@rollbook/core/accounts/api';
import { childrenApi } from '@rollbook/core/children/api';
import { deletionApi } from '@rollbook/core/deletion/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { staffApi } from '@rollbook/core/staff/api';
import { expect, it, vi } from 'vitest';
import { staffErasure } from '#features/staff/erasure';
import { registerWorld } from '#testing/attendance';
import { newEmail, PASSWORD, signUp } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { upload } from '#testing/media';
import { allRows } from '#testing/traces';

const server = useTestServer({ DAILY_BACKUPS: '0' });
const list = async ({ manager }, query = {}) => (await manager.call(deletionApi.list, { query })).items;
const runAt = (instant) => Promise.resolve(server.setNow(instant)).then(() => server.runJob('erasure'));
const post = (member, { id }, body) => member.call(postsApi.create, { body: { classId: id, type: 'text', body } });

it('hides a member and ends her access at once, and erases her on day 7, once', async () => {
  const oaks = await server.daycare();
  const teacher = await oaks.addTeacher();
  await post(teacher, oaks.bees, 'We planted beans');
  await teacher.call(deletionApi.requestOwn);

  expect((await teacher.attempt(accountsApi.profile)).status).toBe(401);
  const signIn = { provider: 'password', email: teacher.email, password: PASSWORD };
  expect((await server.anonymous.attempt(accountsApi.signIn, { body: signIn })).body.code).toBe('wrongCredentials');
  const seen = [await oaks.manager.call(postsApi.list), await oaks.manager.call(staffApi.list)];
  expect(JSON.stringify(seen)).not.toMatch(/Tereza|teacher-/);
  const returned = await signUp(server.url, { email: teacher.email });

  await runAt('2027-03-08T07:59:00Z');
  expect(await list(oaks)).toMatchObject([{ status: 'open', name: teacher.name, userId: teacher.userId }]);
  const eraser = vi.spyOn(staffErasure.erase, 'account');
  server.setNow('2027-03-20T08:00:00Z');
  await Promise.all([server.runJob('erasure'), server.runJob('erasure')]);
  expect(eraser).toHaveBeenCalledOnce();
  eraser.mockRestore();
  expect(await list(oaks)).toMatchObject([{ status: 'done', name: null, userId: null }]);
  expect((await oaks.manager.call(postsApi.list)).items).toEqual([]);
  expect((await returned.call(accountsApi.profile)).user.email).toBe(teacher.email);
});

it('has the only manager name a successor', async () => {
  const oaks = await server.daycare();
  const teacher = await oaks.addTeacher();
  const invited = await oaks.manager.call(staffApi.invite, { body: { email: newEmail(), role: 'manager' } });
  const ask = (member, body) => member.attempt(deletionApi.requestOwn, { body });
  expect((await ask(oaks.manager, {})).body.code).toBe('successorNeeded');
  expect((await ask(oaks.manager, { successorId: invited.id })).status).toBe(404);
  expect((await ask(teacher, { eraseInstitution: true })).status).toBe(403);
  expect((await ask(oaks.manager, { successorId: teacher.memberId })).status).toBe(200);
  expect(await list({ manager: teacher })).toMatchObject([{ kind: 'account', name: 'Marta Manager' }]);
});

it('keeps an institution that has another manager, and never leaves one without', async () => {
  const oaks = await server.daycare();
  const [second, third] = [await oaks.addManager(), await oaks.addManager()];
  await oaks.manager.call(deletionApi.requestOwn, { body: { eraseInstitution: true } });
  expect(await list({ manager: second })).toMatchObject([{ kind: 'account' }]);
  const answers = await Promise.all([second, third].map((each) => each.attempt(deletionApi.requestOwn)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('erases what a former member left behind, and starts again after the file store failed', async () => {
  const oaks = await server.daycare();
  const teacher = await oaks.addTeacher();
  const { storageKey } = await upload(teacher);
  await oaks.manager.call(staffApi.remove, { params: { id: teacher.memberId } });
  const body = { provider: 'password', email: teacher.email, password: PASSWORD };
  Object.assign(teacher.tokens, await server.anonymous.call(accountsApi.signIn, { body }));
  const { id } = await teacher.call(deletionApi.requestOwn);
  const status = async () => (await allRows(server.app)).deletionRequests.find((row) => row.id === id).status;

  const store = vi.spyOn(server.app.files, 'remove').mockRejectedValue(new Error('The store is down'));
  await runAt('2027-03-08T08:00:00Z');
  expect(await status()).toBe('open');
  store.mockRestore();
  await runAt('2027-03-08T08:10:00Z');
  expect(await status()).toBe('done');
  expect(await server.app.files.open(storageKey)).toBeUndefined();
});

it('takes a child off the register at once, erases him on "Erase now", and spares a name like his', async () => {
  const oaks = await registerWorld(server, { children: 0 });
  const { manager, bees } = oaks;
  const parents = [{ name: 'Eva Malá', email: newEmail() }];
  const jan = await oaks.addChild(bees.id, { firstName: 'Jan', lastName: 'Novák', parents });
  await oaks.addChild(bees.id, { firstName: 'Jana', lastName: 'Nováková', parents });
  await post(manager, bees, 'Jana Nováková a Jan Novák. Dárek pro Jana Nováka');
  const before = await oaks.register();
  const record = () => manager.call(deletionApi.recordForChild, { params: { id: jan.id } });
  const { id } = await record();
  expect((await record()).id).toBe(id);
  const after = await oaks.register();
  expect(after.children).toMatchObject([{ firstName: 'Jana' }]);
  expect(after.version).toBeGreaterThan(before.version);
  expect((await manager.attempt(childrenApi.get, { params: { id: jan.id } })).status).toBe(404);
  expect(await list(oaks, { locationId: bees.id })).toEqual([]);

  await manager.call(deletionApi.eraseNow, { params: { id } });
  await expect.poll(() => list(oaks, { locationId: oaks.location.id })).toMatchObject([{ status: 'done' }]);
  expect((await manager.call(postsApi.list)).items[0].body).toBe('Jana Nováková a *** ***. Dárek pro *** ***');
});

it('takes along the record of a contact who was removed and entered again', async () => {
  const { manager, children } = await server.daycare({ children: 1 });
  const [child] = children;
  const { id: _, ...contact } = child.parents[0];
  const save = (parents) => manager.call(childrenApi.update, { params: { id: child.id }, body: { ...child, parents } });
  await save([]);
  const [id] = (await save([contact])).parentIds;
  await manager.call(deletionApi.recordForParent, { params: { id } });
  await runAt('2027-03-08T08:00:00Z');
  expect(JSON.stringify(await allRows(server.app))).not.toContain(contact.email);
});
