import { randomUUID } from 'node:crypto';
import { chatApi } from '@rollbook/core/chat/api';
import { childrenApi } from '@rollbook/core/children/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { upload } from '#testing/media';
import { listenAs } from '#testing/socket';

const server = useTestServer();

const attemptToSay = (who, id, body, rest = {}) =>
  who.attempt(who.parentId ? chatApi.parentSend : chatApi.send, {
    params: { id },
    body: { clientId: randomUUID(), body, ...rest },
  });

async function say(...input: Parameters<typeof attemptToSay>) {
  const { status, body } = await attemptToSay(...input);
  expect(status).toBe(200);
  return body;
}

const start = async (who, child) => (await who.call(chatApi.start, { body: { childId: child.id } })).id;
const listed = async (who, query?) => (await who.call(chatApi.list, { query })).items;

async function talk() {
  const oaks = await server.daycare();
  const [child] = oaks.children;
  const [teacher, parent] = [await oaks.addTeacher(), await oaks.parentOf(child)];
  return { ...oaks, child, teacher, parent, id: await start(teacher, child) };
}

it('keeps one thread for a child, lists it once it has a message, and tracks what each member has read', async () => {
  const { manager, teacher, parent, child, children, id, bees } = await talk();
  expect(await start(manager, child)).toBe(id);
  expect((await parent.call(chatApi.parentStart, { body: { childId: child.id } })).id).toBe(id);
  const other = await Promise.all([1, 2, 3].map(() => start(teacher, children[1])));
  expect(new Set(other).size).toBe(1);
  expect(await listed(teacher)).toEqual([]);

  const { events } = await listenAs(server.url, teacher);
  await say(teacher, other[0], 'Hello');
  const reply = await say(parent, id, 'Dobrý den');
  expect(await listed(teacher)).toMatchObject([
    { id, childName: 'Anna Adler', unread: true, lastMessage: { authorName: 'Pat Adler', fromParent: true } },
    { id: other[0], unread: false },
  ]);
  await expect
    .poll(() => events.at(-1))
    .toEqual({
      type: 'message.new',
      classId: bees.id,
      conversationId: id,
      messageId: reply.id,
      authorId: null,
      urgent: false,
    });

  for (const messageId of [reply.id + 1000, 0])
    await teacher.call(chatApi.markRead, { params: { id }, body: { messageId } });
  expect((await listed(teacher))[0].unread).toBe(false);
  expect((await listed(manager))[0].unread).toBe(true);
  await say(parent, id, 'One more thing');
  expect((await listed(teacher))[0].unread).toBe(true);
});

it("counts each person's unread threads, and keeps an emergency open behind later messages", async () => {
  const { manager, teacher, parent, child, id, location, addTeacher } = await talk();
  const overview = (who, query?) => who.call(who.parentId ? chatApi.parentOverview : chatApi.overview, { query });
  const urgent = await teacher.call(chatApi.emergency, { body: { childId: child.id, body: 'A fall' } });
  const later = await say(teacher, id, 'Bring a hat');
  const open = { id: urgent.id, firstMessage: { body: 'A fall' } };
  expect(await overview(parent)).toMatchObject({ unreadThreads: 2, emergencies: [{ ...open, unread: true }] });
  expect(await overview(teacher)).toMatchObject({ unreadThreads: 0, emergencies: [{ ...open, unread: false }] });
  expect(await overview(await addTeacher([]))).toEqual({ unreadThreads: 0, emergencies: [] });
  expect((await overview(manager, { locationId: location.id })).unreadThreads).toBe(2);
  expect(await overview(manager, { locationId: randomUUID() })).toMatchObject({
    unreadThreads: 0,
    emergencies: [open],
  });

  await parent.call(chatApi.parentMarkRead, { params: { id }, body: { messageId: later.id } });
  expect((await parent.call(chatApi.parentList)).items.map(({ unread }) => unread)).toEqual([false, true]);

  server.setNow('2027-03-03T08:00:00Z');
  expect((await overview(manager)).emergencies).toEqual([]);
  expect((await overview(parent)).emergencies).toMatchObject([open]);
  await say(parent, urgent.id, 'All is well now');
  expect(await overview(teacher)).toMatchObject({ unreadThreads: 1, emergencies: [{ ...open, unread: true }] });
  server.setNow('2027-03-04T08:01:00Z');
  expect(await overview(parent)).toEqual({ unreadThreads: 0, emergencies: [] });
});

it('stores a repeated message once, and refuses its client id for another', async () => {
  const { teacher, parent, id } = await talk();
  const same = { clientId: randomUUID(), mediaId: (await upload(teacher)).id };
  const copies = await Promise.all([1, 2, 3, 4].map(() => say(teacher, id, 'Look', same)));
  expect(new Set(copies.map((copy) => copy.id)).size).toBe(1);
  expect((await attemptToSay(teacher, id, 'Other words', same)).status).toBe(409);
  expect((await attemptToSay(parent, id, 'Look', same)).status).toBe(409);
  expect((await teacher.call(chatApi.messages, { params: { id } })).items).toHaveLength(1);
});

it('carries photos and documents both ways, and refuses what is no message', async () => {
  const { teacher, parent, id } = await talk();
  await say(teacher, id, '', { mediaId: (await upload(teacher)).id });
  await say(parent, id, 'The form', { mediaId: (await upload(parent, 'document')).id });
  const { items } = await parent.call(chatApi.parentMessages, { params: { id } });
  expect(items.map(({ media }) => media.kind)).toEqual(['document', 'image']);
  expect((await fetch(server.url + items[1].media.url)).status).toBe(200);

  const refused = [
    await attemptToSay(teacher, id, ' \n'),
    await attemptToSay(teacher, id, 'x'.repeat(5001)),
    await attemptToSay(teacher, id, '', { mediaId: (await upload(parent)).id }),
    await attemptToSay(teacher, id, '', { mediaId: (await upload(teacher, 'audio')).id }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([422, 422, 422, 422]);
});

it('gives a reader who asks since the last id every message once, while many are sent at once', async () => {
  const { manager, teacher, parent, id } = await talk();
  const page = (query) => manager.call(chatApi.messages, { params: { id }, query });
  let finished = false;
  const sending = Promise.all(Array.from({ length: 120 }, (_, n) => say(n % 2 ? teacher : parent, id, `${n}`)));
  void sending.finally(() => (finished = true));
  const seen = [];
  for (let more = true; more;) {
    const wasFinished = finished;
    const { items, next } = await page({ after: seen.at(-1) ?? 0 });
    seen.push(...items.map((message) => message.id));
    more = !wasFinished || next !== undefined;
  }
  expect(seen).toEqual((await sending).map((message) => message.id).sort((a, b) => a - b));

  const backwards = [];
  for (let at = await page({}); at; at = at.next && (await page({ cursor: at.next })))
    backwards.push(...at.items.map((message) => message.id));
  expect(backwards.reverse()).toEqual(seen);
});

it("follows the child to the present class and location, on the day of the move, and is the managers' after a leaving", async () => {
  const { manager, teacher, parent, child, id, location, addClass, addTeacher } = await talk();
  const zizkov = await manager.call(institutionApi.addLocation, {
    body: { ...location, id: undefined, name: 'Žižkov' },
  });
  const foxes = await addClass('Foxes', zizkov.id);
  const next = await addTeacher([foxes.id]);
  await say(parent, id, 'Hello');
  const move = (classId, from) => manager.call(childrenApi.move, { body: { childIds: [child.id], classId, from } });
  await move(foxes.id, '2027-03-02');
  await move(null, '2027-03-03');

  async function reach() {
    const members = [teacher, next, manager];
    const found = { open: [], listed: [], at: [] };
    for (const who of members) {
      found.open.push((await who.attempt(chatApi.messages, { params: { id } })).status);
      found.listed.push((await listed(who)).length);
    }
    for (const { id: locationId } of [location, zizkov]) found.at.push((await listed(manager, { locationId })).length);
    return found;
  }
  server.setNow('2027-03-01T22:59:00Z');
  expect(await reach()).toEqual({ open: [200, 403, 200], listed: [1, 0, 1], at: [1, 0] });
  server.setNow('2027-03-01T23:00:00Z');
  expect(await reach()).toEqual({ open: [403, 200, 200], listed: [0, 1, 1], at: [0, 1] });
  server.setNow('2027-03-03T08:00:00Z');
  expect(await reach()).toEqual({ open: [403, 403, 200], listed: [0, 0, 1], at: [0, 1] });

  const [deaf, hearing] = [await listenAs(server.url, next), await listenAs(server.url, manager)];
  await say(parent, id, 'Goodbye');
  await expect.poll(() => hearing.events).toHaveLength(1);
  expect(deaf.events).toEqual([]);
});

it('pages the list without a gap', async () => {
  const { teacher, child } = await talk();
  const ids = [];
  while (ids.length < 32)
    ids.unshift((await teacher.call(chatApi.emergency, { body: { childId: child.id, body: 'Hi' } })).id);
  const first = await teacher.call(chatApi.list);
  const rest = await teacher.call(chatApi.list, { query: { cursor: first.next } });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
  expect(rest.next).toBeUndefined();
});

it('stops a flood from one parent for an hour', async () => {
  const { parent, id } = await talk();
  const answers = await Promise.all(Array.from({ length: 122 }, () => attemptToSay(parent, id, 'Hello')));
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  server.setNow('2027-03-01T09:00:01Z');
  await say(parent, id, 'Hello again');
});

it("lets a parent begin, read and reply on the page, which shows no other family's thread", async () => {
  const { teacher, parentOf, children, id } = await talk();
  await say(teacher, id, 'For the Adlers only');
  const address = `${(await parentOf(children[1])).url}/messages`;
  const read = async (query = '') => (await fetch(address + query)).text();
  const post = (fields) => fetch(address, { method: 'POST', body: new URLSearchParams({ action: 'send', ...fields }) });
  expect(await read(`?thread=${id}`)).toContain('No messages yet');

  const form = { childId: children[1].id, clientId: randomUUID(), body: '<b>Καλημέρα</b>' };
  await post(form);
  expect((await (await post(form)).text()).match(/&lt;b&gt;Καλημέρα/g)).toHaveLength(1);
  const [thread] = await listed(teacher);
  await say(teacher, thread.id, 'Good morning');
  expect(await read()).toContain('Good morning');

  const refused = await post({ conversationId: id, clientId: randomUUID(), body: 'Keep my words' });
  expect(refused.status).toBe(403);
  const page = await refused.text();
  expect(page).toContain('Keep my words');
  expect(page).not.toContain('Adlers');
});
