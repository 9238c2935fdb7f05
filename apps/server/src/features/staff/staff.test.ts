import { randomUUID } from 'node:crypto';
import { accountsApi } from '@rollbook/core/accounts/api';
import { classesApi } from '@rollbook/core/classes/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { staffApi } from '@rollbook/core/staff/api';
import { describe, expect, it } from 'vitest';
import { findParent } from '#platform/http/callers';
import { newEmail, signUp } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { listenAs } from '#testing/socket';

const server = useTestServer();
const empty = () => server.daycare({ children: 0 });

const invite = (manager, more = {}) =>
  manager.call(staffApi.invite, { body: { email: newEmail(), role: 'teacher', ...more } });
const join = (person, { inviteToken }) => person.attempt(accountsApi.join, { body: { token: inviteToken } });
const update = (manager, id, body) => manager.attempt(staffApi.update, { params: { id }, body });
const remove = (manager, id) => manager.attempt(staffApi.remove, { params: { id } });
const members = async (manager) => (await manager.call(staffApi.list)).items;
const listed = async (manager, id) => (await members(manager)).find((each) => each.id === id);
const classNames = async (person) => (await person.call(classesApi.list)).items.map((each) => each.name);
const memberIdOf = async (person) => (await person.call(accountsApi.profile)).workspace.memberId;
const describeLink = (token) => server.anonymous.attempt(accountsApi.describeLink, { body: { token } });
const works = async (token) => (await describeLink(token)).status === 200;

describe('joining', () => {
  it('needs the link: the invited address alone gives nothing', async () => {
    const { manager, bees, addClass } = await empty();
    await addClass('Owls');
    const invited = await invite(manager, { classIds: [bees.id] });
    expect(invited).toMatchObject({ status: 'invited', invitation: { mail: null } });
    expect((await describeLink(invited.inviteToken)).body).toEqual({
      purpose: 'invite',
      institutionName: 'Little Oaks',
      email: invited.email,
      role: 'teacher',
    });

    const teacher = await signUp(server.url, { name: 'Tereza', email: invited.email });
    expect((await teacher.call(accountsApi.profile)).workspace).toBeNull();
    expect((await join(teacher, invited)).status).toBe(204);
    expect(await classNames(teacher)).toEqual(['Bees']);
    expect(await listed(manager, invited.id)).toMatchObject({ name: 'Tereza', status: 'active', invitation: null });
    expect(await works(invited.inviteToken)).toBe(false);
    expect((await manager.attempt(staffApi.reinvite, { params: { id: invited.id } })).body.code).toBe('alreadyJoined');
  });

  it('gives an account one membership, also in a race, and leaves the other link good', async () => {
    const [first, second, person] = await Promise.all([empty(), empty(), signUp(server.url)]);
    const invitations = [await invite(first.manager), await invite(second.manager)];
    const answers = await Promise.all(invitations.map((invited) => join(person, invited)));
    expect(answers.map((answer) => answer.status).sort()).toEqual([204, 409]);
    expect(await works(invitations[answers.findIndex((answer) => answer.status === 409)].inviteToken)).toBe(true);
  });

  it("lists the account's own address, once", async () => {
    const [{ manager }, person] = await Promise.all([empty(), signUp(server.url)]);
    const [atWork, atHome] = [await invite(manager), await invite(manager, { email: person.email, role: 'manager' })];
    await join(person, atWork);
    expect((await members(manager)).filter((each) => each.email === person.email)).toMatchObject([
      { id: atWork.id, role: 'teacher' },
    ]);
    expect(await works(atHome.inviteToken)).toBe(false);
    const again = await manager.attempt(staffApi.invite, { body: { email: person.email, role: 'teacher' } });
    expect(again.body.fields).toEqual({ email: 'alreadyOnStaff' });
  });

  it('lets a link expire after 14 days, and a fresh one replace it', async () => {
    const { manager } = await empty();
    const { id, inviteToken } = await invite(manager);
    server.setNow('2027-03-15T08:00:00Z');
    expect(await works(inviteToken)).toBe(false);
    expect((await listed(manager, id)).invitation).toBeNull();
    const reinvite = async () => (await manager.call(staffApi.reinvite, { params: { id } })).inviteToken;
    const [second, third] = [await reinvite(), await reinvite()];
    expect([await works(second), await works(third)]).toEqual([false, true]);
    expect((await manager.attempt(staffApi.resetLink, { params: { id } })).body.code).toBe('notJoined');
    await remove(manager, id);
    expect(await works(third)).toBe(false);
  });
});

describe('changing the staff', () => {
  it("moves a teacher between classes at once, and refuses another institution's", async () => {
    const [{ manager, addTeacher, addClass, location }, elsewhere] = await Promise.all([empty(), empty()]);
    const [teacher, owls] = [await addTeacher(), await addClass('Owls')];
    const { body } = await update(manager, teacher.memberId, { classIds: [owls.id, owls.id] });
    expect(body).toMatchObject({ role: 'teacher', classIds: [owls.id], locationIds: [location.id] });
    for (const foreign of [{ classIds: [elsewhere.bees.id] }, { locationIds: [elsewhere.location.id] }])
      expect((await update(manager, teacher.memberId, { role: 'manager', ...foreign })).status).toBe(404);
    expect(await classNames(teacher)).toEqual(['Owls']);
  });

  it("ends a removed teacher's access, socket, links and classes, and lets her be invited again", async () => {
    const { manager, addTeacher } = await empty();
    const teacher = await addTeacher();
    const socket = await listenAs(server.url, teacher);
    const reset = await manager.call(staffApi.resetLink, { params: { id: teacher.memberId } });
    expect((await remove(manager, teacher.memberId)).status).toBe(204);

    expect(await socket.closed).toBe(4401);
    expect((await teacher.attempt(classesApi.list)).status).toBe(401);
    expect(await works(reset.token)).toBe(false);
    expect((await manager.call(classesApi.list)).items[0].teacherIds).toEqual([]);
    expect(await listed(manager, teacher.memberId)).toBeUndefined();
    expect((await manager.attempt(staffApi.resetLink, { params: { id: teacher.memberId } })).status).toBe(404);
    expect((await invite(manager, { email: teacher.email })).status).toBe('invited');
  });

  const WAYS_OUT = [
    ['removed', remove],
    ['demoted', (manager, id) => update(manager, id, { role: 'teacher' })],
  ] as const;

  it.each(WAYS_OUT)('kills the links of a manager who is %s, and no others', async (_, oust) => {
    const { manager, addManager, children } = await server.daycare({ children: 2 });
    const leaver = await addManager();
    const parentLink = async (maker, child) =>
      (await maker.call(contactsApi.link, { params: { id: child.parentIds[0] } })).token;
    const [hers, others] = [await invite(leaver), await invite(manager)];
    const reset = await leaver.call(staffApi.resetLink, { params: { id: await memberIdOf(manager) } });
    const [copied, kept] = [await parentLink(leaver, children[0]), await parentLink(manager, children[1])];

    await oust(manager, leaver.memberId);
    expect(await Promise.all([hers.inviteToken, reset.token, others.inviteToken].map(works))).toEqual([
      false,
      false,
      true,
    ]);
    expect(await findParent(server.app.database, copied, server.app.clock())).toBeUndefined();
    expect(await findParent(server.app.database, kept, server.app.clock())).toBeDefined();
  });

  it.each(WAYS_OUT)('keeps the last manager from being %s, also in a race', async (_, oust) => {
    const { manager, addManager, institution } = await empty();
    const id = await memberIdOf(manager);
    await invite(manager, { role: 'manager' });
    expect((await oust(manager, id)).body.code).toBe('lastManager');

    const other = await addManager();
    const answers = await Promise.all([oust(manager, other.memberId), oust(other, id)]);
    expect(answers.filter((answer) => answer.status < 300)).toHaveLength(1);
    const left = server.app.database.read(institution.id).from('members').selectAll().where('status', '=', 'active');
    expect(await left.where('role', '=', 'manager').execute()).toHaveLength(1);
  });
});

it('says that no reset mail can be sent without a mail server', async () => {
  expect((await server.anonymous.call(accountsApi.options)).resetByMail).toBe(false);
  const answer = await server.anonymous.attempt(accountsApi.forgotPassword, { body: { email: newEmail() } });
  expect(answer.body.code).toBe('noMail');
});

it('takes an invitation again after a lost answer, with a corrected address, and leaves a member who has joined', async () => {
  const { manager, addTeacher } = await server.daycare({ children: 0 });
  const invite = (id, email) => manager.attempt(staffApi.invite, { body: { id, email, role: 'teacher' } });
  const id = randomUUID();
  const { body: first } = await invite(id, 'tereza@example.con');
  expect((await invite(id, 'tereza@example.con')).status).toBe(200);
  expect((await invite(id, 'tereza@example.com')).body).toMatchObject({ id, email: 'tereza@example.com' });
  expect((await manager.call(staffApi.list)).items).toHaveLength(2);
  await expect(signUp(server.url, { inviteToken: first.inviteToken } as object)).rejects.toThrow('linkDead');
  const { memberId, email } = await addTeacher();
  expect((await invite(memberId, email)).body.code).toBe('alreadyOnStaff');
});
