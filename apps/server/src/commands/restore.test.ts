import { join } from 'node:path';
import { accountsApi } from '@rollbook/core/accounts/api';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { deletionApi } from '@rollbook/core/deletion/api';
import { restoresApi } from '@rollbook/core/restores/api';
import { addDays, dateIn } from '@rollbook/core/shared/dates';
import { staffApi } from '@rollbook/core/staff/api';
import { expect, it, onTestFinished } from 'vitest';
import { withBilling } from '#testing/billing';
import { rollbook } from '#testing/command';
import { PASSWORD } from '#testing/daycare';
import { freshInstallation } from '#testing/harness';
import { spawnServer } from '#testing/process';
import { restartable, signIn } from '#testing/restore';
import { allRows } from '#testing/traces';

async function backUp(server, name = 'oaks.tar') {
  const file = join(server.env.DATA_DIR, name);
  expect(await rollbook(['backup', file], server.env)).toMatchObject({ code: 0 });
  return file;
}

const replaceWith = async (server, file) =>
  expect(await server.offline(['restore', '--replace', file])).toEqual({ code: 0, output: expect.any(String) });

const statusOf = async (server, caller) => (await server.as(caller).attempt(classesApi.list)).status;
const opensPage = async (server, parent) => (await fetch(`${server.url()}/p/${parent.tokens.accessToken}`)).ok;
const everything = async (server) => JSON.stringify(await allRows(server.app()));

async function invoice(server, oaks, manager = oaks.manager) {
  const { draft, step } = withBilling({ ...oaks, manager: server.as(manager) });
  return step('send', await draft({ dueDate: addDays(dateIn('UTC', new Date()), 14) }));
}

it('does not give back the access that was taken away since the backup', async () => {
  const server = await restartable();
  const oaks = await server.daycare();
  const { manager, children } = oaks;
  const [removed, moved, reset, demoted] = await Promise.all([
    oaks.addTeacher(),
    oaks.addTeacher(),
    oaks.addTeacher(),
    oaks.addManager(),
  ]);
  const [replaced, revoked, untouched] = await Promise.all(children.map((child) => oaks.parentOf(child)));
  const shared = await oaks.addChild(oaks.bees.id, {
    parents: [
      { name: 'Stays', email: 'stays@example.com' },
      { name: 'Goes', email: 'goes@example.com' },
    ],
  });
  const file = await backUp(server);

  await manager.call(staffApi.remove, { params: { id: removed.memberId } });
  await manager.call(staffApi.update, { params: { id: moved.memberId }, body: { classIds: [] } });
  await manager.call(staffApi.update, { params: { id: demoted.memberId }, body: { role: 'teacher' } });
  const { token } = await manager.call(staffApi.resetLink, { params: { id: reset.memberId } });
  await manager.call(accountsApi.resetPassword, { body: { token, password: 'a password nobody saw' } });
  const replacement = await oaks.parentOf(children[0]);
  await manager.call(contactsApi.revokeLink, { params: { id: revoked.parentId } });
  await manager.call(childrenApi.update, {
    params: { id: shared.id },
    body: { ...shared, parents: [{ id: shared.parentIds[0], name: 'Stays', email: 'stays@example.com' }] },
  });
  await oaks.addClass('Made later');
  await replaceWith(server, file);

  expect((await server.as(manager).call(classesApi.list)).items.map(({ name }) => name)).toEqual(['Bees']);
  expect([await statusOf(server, removed), await statusOf(server, reset)]).toEqual([401, 401]);
  expect(await statusOf(server, await signIn(server.url(), removed))).toBe(403);
  await expect(signIn(server.url(), reset, PASSWORD)).rejects.toThrow('401');
  expect(await statusOf(server, await signIn(server.url(), reset, 'a password nobody saw'))).toBe(200);
  expect((await server.as(moved).call(classesApi.list)).items).toEqual([]);
  expect((await server.as(demoted).attempt(staffApi.list)).status).toBe(403);
  const pages = [replaced, revoked, replacement, untouched].map((parent) => opensPage(server, parent));
  expect(await Promise.all(pages)).toEqual([false, false, true, true]);
  const { parentIds } = await server.as(manager).call(childrenApi.get, { params: { id: shared.id } });
  expect(parentIds).toEqual([shared.parentIds[0]]);
  expect((await server.as(manager).call(restoresApi.pending)).restore).toMatchObject({ carriedOver: true });
});

it('erases again whoever was erased, and hides again whoever waits for it', async () => {
  const server = await restartable();
  const oaks = await server.daycare({ children: 0 });
  const closed = await server.daycare({ children: 1 });
  const named = (firstName) => ({
    firstName,
    parents: [{ name: `Parent of ${firstName}`, phone: null, email: `${firstName}@example.com` }],
  });
  const erased = await oaks.addChild(oaks.bees.id, named('Ottilie'));
  const waiting = await oaks.addChild(oaks.bees.id, named('Wendelin'));
  const leaver = await oaks.addTeacher(undefined, 'Leopoldine');
  const file = await backUp(server);

  const { manager } = oaks;
  const eraseNow = ({ id }) => manager.call(deletionApi.eraseNow, { params: { id } });
  await manager.call(deletionApi.recordForChild, { params: { id: erased.id } });
  await leaver.call(deletionApi.requestOwn, { body: {} });
  for (const request of (await manager.call(deletionApi.list, { query: {} })).items) await eraseNow(request);
  await expect.poll(() => everything(server), { timeout: 20_000 }).not.toMatch(/Ottilie|Leopoldine/);
  const request = await manager.call(deletionApi.recordForChild, { params: { id: waiting.id } });
  await closed.manager.call(deletionApi.requestOwn, { body: { eraseInstitution: true } });
  await replaceWith(server, file);

  await expect.poll(() => everything(server), { timeout: 20_000 }).not.toMatch(/Ottilie|Leopoldine/i);
  const restored = server.as(manager);
  expect((await restored.call(childrenApi.list, { query: { classId: oaks.bees.id } })).items).toEqual([]);
  expect((await restored.call(deletionApi.list, { query: {} })).items).toContainEqual({
    ...request,
    id: expect.any(String),
  });
  expect(await statusOf(server, closed.manager)).toBe(401);
  const requests = server.app().database.unscoped.selectFrom('deletionRequests').select('kind');
  expect(await requests.where('subjectId', '=', closed.institution.id).execute()).toEqual([{ kind: 'institution' }]);
});

it("brings today's manager along when the backup's only one has left", async () => {
  const server = await restartable();
  const oaks = await server.daycare({ children: 0 });
  const file = await backUp(server);
  const { workspace } = await oaks.manager.call(accountsApi.profile);
  const successor = await oaks.addManager();
  await successor.call(staffApi.remove, { params: { id: workspace.memberId } });
  await replaceWith(server, file);
  expect((await server.as(successor).call(staffApi.list)).items.map(({ email }) => email)).toEqual([successor.email]);
  expect(await statusOf(server, oaks.manager)).toBe(401);
});

it('gives no invoice number twice, and raises class versions past any that the replaced data had', async () => {
  const server = await restartable();
  const oaks = await server.daycare({ children: 1 });
  const file = await backUp(server);
  expect((await invoice(server, oaks)).body.number).toBe('INV-0001');
  await server.app().database.unscoped.updateTable('classes').set({ version: 5_000_000 }).execute();
  await replaceWith(server, file);
  const { version } = await server.app().database.unscoped.selectFrom('classes').select('version').executeTakeFirst();
  expect(version).toBeGreaterThan(5_000_000);
  expect((await invoice(server, oaks)).body.number).toBe('INV-0002');
});

it('on an empty installation ends all sessions, and tells managers until one has dealt with it', async () => {
  const [lost, server] = [await restartable(), await restartable()];
  const oaks = await lost.daycare({ children: 1 });
  const parent = await oaks.parentOf(oaks.children[0]);
  const older = await backUp(lost, 'older.tar');
  const replacement = await oaks.parentOf(oaks.children[0]);
  const newer = await backUp(lost, 'newer.tar');
  const { output } = await server.offline(['restore', older]);
  expect(output).toContain('Everybody has been signed out');
  expect(await statusOf(server, oaks.manager)).toBe(401);

  const manager = await signIn(server.url(), oaks.manager);
  expect((await invoice(server, oaks, manager)).body.code).toBe('sendingHeld');
  const { restore } = await manager.call(restoresApi.pending);
  expect(restore).toMatchObject({ carriedOver: false, madeAt: /backup of (\S+)/.exec(output)[1] });
  await manager.call(restoresApi.acknowledge, { params: { id: restore.id } });
  expect(await manager.call(restoresApi.pending)).toEqual({ restore: null });

  // The older backup was the wrong one, and what it holds is no later word on who may enter.
  await replaceWith(server, newer);
  expect([await opensPage(server, parent), await opensPage(server, replacement)]).toEqual([false, true]);
});

it('refuses to run under a live server, whose hold on the data ends with kill -9', async () => {
  const source = await restartable();
  await source.daycare({ children: 0 });
  const file = await backUp(source);
  const { env, remove } = await freshInstallation();
  onTestFinished(remove);
  const server = await spawnServer(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));

  const [restored, second] = await Promise.all([
    rollbook(['restore', '--replace', file], env),
    env.DATABASE_URL ? undefined : rollbook(['serve'], env),
  ]);
  expect(restored).toMatchObject({ code: 1, output: expect.stringContaining('Stop it, then restore') });
  if (second) expect(second).toMatchObject({ code: 1, output: expect.stringContaining('Another Rollbook server') });
  await server.stop('SIGKILL');
  expect((await rollbook(['restore', '--replace', file], env)).code).toBe(0);
});
