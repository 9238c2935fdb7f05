import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { afterAll, expect, it } from 'vitest';
import { client } from '#testing/client';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

async function family(contact = {}) {
  const oaks = await server.daycare({ children: 0 });
  const jana = { name: 'Jana Nováková', email: newEmail('jana'), ...contact };
  const add = (parents, classId = oaks.bees.id) => oaks.addChild(classId, { parents });
  const put = (child, body) =>
    oaks.manager.call(childrenApi.update, { params: { id: child.id }, body: { ...child, ...body } });
  return {
    ...oaks,
    jana,
    add,
    put,
    child: await add([jana]),
    editContact: (child, change) => put(child, { parents: [{ ...child.parents[0], ...change }] }),
    get: (child, who = oaks.manager) => who.call(childrenApi.get, { params: { id: child.id } }),
    register: (classId) =>
      oaks.manager.call(attendanceApi.register, {
        params: { classId },
        query: { from: '2027-03-01', to: '2027-03-01' },
      }),
  };
}

const opens = async (parent) => (await parent.attempt(requestsApi.parentChildren)).status === 200;
const mailedLink = async (address, count = 1) =>
  client(server.url, { accessToken: (await smtp.mailTo(address, count)).link.split('/').at(-1) });

it('shares a contact between siblings, completes her, and invites her once', async () => {
  const { jana, child, add, get, addClass, register, bees, addTeacher } = await family();
  const link = await mailedLink(jana.email);
  const before = await register(bees.id);

  const typedAgain = { name: ' jana  NOVÁKOVÁ', email: jana.email.toUpperCase(), phone: '601 123 456' };
  const sibling = await add([typedAgain], (await addClass('Owls')).id);

  expect(sibling.parents).toMatchObject([{ ...jana, id: child.parentIds[0], phone: '+420601123456' }]);
  const after = await register(bees.id);
  expect(after.children[0].contacts[0].phone).toBe('+420601123456');
  expect(after.version).toBeGreaterThan(before.version);
  expect(await opens(link)).toBe(true);
  expect((await get(child)).parents[0].siblings).toEqual([`${sibling.firstName} ${sibling.lastName}`]);
  expect((await get(child, await addTeacher())).parents[0].siblings).toEqual([]);
});

it("refuses a sibling's contact with another phone or email, rather than dropping what was typed", async () => {
  const { jana, child, add, get, manager, bees } = await family({ phone: '601123456' });
  const before = await get(child);
  const other = await add([]);
  const petr = { name: 'Petr Novák', email: newEmail() };
  for (const [change, fields] of [
    [{ phone: '602123456' }, { 'parents.1.phone': 'knownByOtherPhone' }],
    [{ email: newEmail() }, { 'parents.1.email': 'knownByOtherEmail' }],
  ]) {
    const body = { ...other, id: undefined, parents: [petr, { ...jana, ...change }] };
    for (const endpoint of [childrenApi.create, childrenApi.update]) {
      const answer = await manager.attempt(endpoint, { params: { id: other.id }, body });
      expect([answer.status, answer.body.fields]).toEqual([422, fields]);
    }
  }
  expect(await get(child)).toEqual(before);
  expect((await get(other)).parents).toEqual([]);
  expect((await manager.call(childrenApi.list, { query: { classId: bees.id } })).items).toHaveLength(2);
  expect((await add([{ ...jana, phone: '' }])).parentIds).toEqual(child.parentIds);
});

it('keeps apart two people at one address, namesakes, and other institutions', async () => {
  const { jana, child, add } = await family();
  const other = await add([
    { ...jana, name: 'Petr Novák' },
    { ...jana, email: newEmail() },
  ]);
  const elsewhere = await family(jana);
  expect(new Set([...child.parentIds, ...other.parentIds, ...elsewhere.child.parentIds]).size).toBe(4);
});

it('invites a contact once she has an email, in her language', async () => {
  const { jana, add } = await family({ email: null, phone: '601123456', language: 'cs' });
  const email = newEmail();
  await add([{ ...jana, email }]);
  expect((await smtp.mailTo(email)).text).toContain('Dobrý den');
});

it('keeps the link through a new name or a first phone, and ends it with a changed address', async () => {
  const { jana, child, editContact } = await family();
  const first = await mailedLink(jana.email);
  const renamed = await editContact(child, { name: 'Jana Malá', phone: '601123456' });
  expect(await opens(first)).toBe(true);

  const email = newEmail();
  const readdressed = await editContact(renamed, { email });
  expect(readdressed.parents).toMatchObject([{ id: child.parentIds[0], email, inviteStatus: 'pending' }]);
  expect(await opens(first)).toBe(false);
  const second = await mailedLink(email);
  await editContact(readdressed, { phone: '601 123 456' });
  expect(await opens(second)).toBe(true);

  await editContact(readdressed, { phone: '602123456' });
  expect(await opens(second)).toBe(false);
  expect(await opens(await mailedLink(email, 2))).toBe(true);
});

it("shows an edited contact in a sibling's register", async () => {
  const { jana, child, add, addClass, editContact, register } = await family();
  const owls = await addClass('Owls');
  await add([jana], owls.id);
  const before = await register(owls.id);
  await editContact(child, { name: 'Jana Malá' });
  const after = await register(owls.id);
  expect(after.children[0].contacts[0].name).toBe('Jana Malá');
  expect(after.version).toBeGreaterThan(before.version);
});

it('takes a child off the page of a removed contact, and ends her link with her last child', async () => {
  const { jana, child, add, put, parentOf } = await family();
  const sibling = await add([jana]);
  const parent = await parentOf(child);
  await put(child, { parents: [] });
  expect((await parent.call(requestsApi.parentChildren)).items.map(({ id }) => id)).toEqual([sibling.id]);
  await put(sibling, { parents: [] });
  expect(await opens(parent)).toBe(false);

  const again = await put(child, { parents: [jana] });
  expect(again.parentIds).not.toEqual(child.parentIds);
});

it("gives somebody typed over a contact nothing of that contact's other child", async () => {
  const { jana, child, add, editContact, get } = await family();
  const sibling = await add([jana]);
  const link = await mailedLink(jana.email);
  const granny = { name: 'Růžena Malá', email: newEmail() };
  await editContact(child, granny);
  const childrenOf = async (parent) => (await parent.call(requestsApi.parentChildren)).items.map(({ id }) => id);
  expect(await childrenOf(await mailedLink(granny.email))).toEqual([child.id]);
  expect(await childrenOf(link)).toEqual([sibling.id]);
  expect((await get(sibling)).parents).toMatchObject([jana]);
});

it("joins a contact to a sibling's once her spelling is corrected", async () => {
  const { jana, child, add, editContact } = await family();
  const sibling = await add([{ ...jana, name: 'Jana Novakova' }]);
  expect((await editContact(sibling, { name: jana.name })).parentIds).toEqual(child.parentIds);
});

it("edits nobody through the id of another family's contact", async () => {
  const { child, add, put, get } = await family();
  const parents = [{ id: child.parentIds[0], name: 'Someone Else', email: newEmail() }];
  expect((await put(await add([]), { parents })).parentIds).not.toEqual(child.parentIds);
  expect((await get(child)).parents).toMatchObject(child.parents);
});

it('adds a child once when the same save arrives twice', async () => {
  const { jana, addChild, bees, manager } = await family();
  const body = { id: randomUUID(), firstName: 'Ema', lastName: 'Malá', parents: [{ ...jana, name: 'Petr Malý' }] };
  const [first, second] = await Promise.all([addChild(bees.id, body), addChild(bees.id, body)]);
  expect(second).toEqual(first);
  expect((await manager.call(childrenApi.list, { query: { classId: bees.id } })).items).toHaveLength(2);
  const other = await family();
  expect((await other.manager.attempt(childrenApi.create, { body: { ...first, classId: other.bees.id } })).status).toBe(
    403,
  );
});

it('refuses bad input by its field and stores nothing', async () => {
  const { jana, child, manager, get, bees, addClass } = await family();
  const before = await get(child);
  const refusal = async (endpoint, change) => {
    const body = { ...child, id: undefined, firstName: 'Changed', ...change };
    const answer = await manager.attempt(endpoint, { params: { id: child.id }, body });
    return [answer.status, answer.body.fields];
  };
  for (const [change, fields] of [
    [{ lastName: '  ' }, { lastName: 'required' }],
    [{ birthDate: '2027-03-02' }, { birthDate: 'bornInFuture' }],
    [{ birthDate: '2023-02-29' }, { birthDate: 'badDate' }],
    [{ parents: [{ name: 'No Way' }] }, { 'parents.0.email': 'emailOrPhone' }],
    [{ parents: [jana, { name: 'Short', phone: '12' }] }, { 'parents.1.phone': 'badPhone' }],
    [{ parents: [{ name: 'Abroad', phone: '(510) 555-0134' }] }, { 'parents.0.phone': 'badPhone' }],
    [{ parents: Array(5).fill(jana) }, { parents: 'tooMany' }],
  ]) {
    expect(await refusal(childrenApi.create, change)).toEqual([422, fields]);
    expect(await refusal(childrenApi.update, change)).toEqual([422, fields]);
  }
  const classId = (await addClass('Owls')).id;
  expect(await refusal(childrenApi.update, { classId })).toEqual([422, { classId: 'classChangesByMove' }]);
  expect(await get(child)).toEqual(before);
  expect((await manager.call(childrenApi.list, { query: { classId: bees.id } })).items).toHaveLength(1);
});
