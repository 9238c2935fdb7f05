import { randomUUID } from 'node:crypto';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { billingSettingsApi, invoicesApi } from '@rollbook/core/billing/api';
import { chatApi } from '@rollbook/core/chat/api';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { eventsApi } from '@rollbook/core/events/api';
import { galleryApi } from '@rollbook/core/gallery/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { settingsApi } from '@rollbook/core/settings/api';
import { MODULES } from '@rollbook/core/shared/modules';
import { staffApi } from '@rollbook/core/staff/api';
import { afterAll, expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { samplePdf, upload } from '#testing/media';
import { open, post, postWithFile } from '#testing/parent-page';
import { startSmtp } from '#testing/smtp';
import { listenAs } from '#testing/socket';
import { routes } from '../../server';
import { SECTIONS } from './sections';

const smtp = await startSmtp();
const server = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

const NEXT_DAY = '2027-03-02T08:00:00Z';

/** Shares `text` with a whole class, by every module that can. */
async function tellClass(author, classId, text) {
  await author.call(postsApi.create, { body: { classId, type: 'text', body: text } });
  await author.call(galleryApi.create, { body: { classId, title: text, mediaIds: [(await upload(author)).id] } });
  const times = { start: '2027-03-10T16:00', end: '2027-03-10T18:00' };
  const event = { classIds: [classId], title: text, place: text, description: text, ...times };
  await author.call(eventsApi.create, { body: event });
}

/** Shares `text` with one child's family, by every module that can. */
async function tellFamily({ manager }, child, text) {
  const { id: childId, classId } = child;
  const audience = { classId, childIds: [childId] };
  const mediaIds = [(await upload(manager, 'document', samplePdf(), `${text}.pdf`)).id];
  await manager.call(postsApi.create, { body: { ...audience, type: 'document', body: text, mediaIds } });
  await manager.call(galleryApi.create, { body: { ...audience, title: text, mediaIds: [(await upload(manager)).id] } });
  const thread = await manager.call(chatApi.start, { body: { childId } });
  await manager.call(chatApi.send, { params: thread, body: { clientId: randomUUID(), body: text } });
  const absence = { childId, parentId: child.parentIds[0], from: '2027-03-01', to: '2027-03-01', reason: 'sick' };
  await manager.call(requestsApi.create, { body: { ...absence, note: text } });
  const lines = [{ description: text, qty: '1', unitPrice: '10' }];
  const invoice = await manager.call(invoicesApi.create, { body: { childId, lines, dueDate: '2027-03-20' } });
  await manager.call(invoicesApi.send, { params: invoice });
}

async function pagesOf(parent) {
  const pages: Record<string, string> = {};
  for (const { name } of SECTIONS.filter((section) => section.name in LISTS)) {
    const response = await fetch(`${parent.url}/${name}`);
    expect(response.status).toBe(200);
    pages[name] = await response.text();
  }
  return pages;
}

const LISTS = {
  absences: requestsApi.parentList,
  news: postsApi.parentList,
  albums: galleryApi.parentList,
  invitations: eventsApi.parentList,
  messages: chatApi.parentList,
  invoices: invoicesApi.parentList,
};

/** The sections that show `text` to a parent. The page and the parent API must agree. */
async function sectionsWith(parent, text) {
  const sections = [];
  for (const [name, page] of Object.entries(await pagesOf(parent))) {
    const listed = JSON.stringify(await parent.call(LISTS[name])).includes(text);
    expect(page.includes(text), name).toBe(listed);
    if (listed) sections.push(name);
  }
  return sections;
}

const PRIVATE = ['absences', 'news', 'albums', 'messages', 'invoices'];
const SHARED = ['news', 'albums', 'invitations'];

it("shows a family its own and its class's, and nothing of a classmate's, not even the name", async () => {
  const oaks = await server.daycare({ children: 2 });
  const [anna, bence] = oaks.children;
  await tellClass(oaks.manager, oaks.bees.id, 'for-bees');
  await tellClass(oaks.manager, (await oaks.addClass('Owls')).id, 'for-owls');
  await tellFamily(oaks, anna, 'for-anna');
  await tellFamily(oaks, bence, 'for-bence');
  const both = { classId: oaks.bees.id, type: 'text', body: 'for-both', childIds: [anna.id, bence.id] };
  await oaks.manager.call(postsApi.create, { body: both });

  const parent = await oaks.parentOf(anna);
  expect(await sectionsWith(parent, 'for-anna')).toEqual(PRIVATE);
  expect(await sectionsWith(parent, 'for-bees')).toEqual(SHARED);
  expect(await sectionsWith(parent, 'for-both')).toEqual(['news']);
  for (const secret of ['for-owls', 'for-bence', bence.lastName, bence.id, bence.parentIds[0]])
    expect(await sectionsWith(parent, secret), secret).toEqual([]);
});

it('keeps what a family was given after a move, an archived class and a removed teacher, and adds only its own', async () => {
  const oaks = await server.daycare({ children: 2 });
  const { manager, bees } = oaks;
  const [mover, leaver] = oaks.children;
  const [teacher, owls] = [await oaks.addTeacher(), await oaks.addClass('Owls')];
  await tellClass(teacher, bees.id, 'old-bees');
  await tellClass(manager, owls.id, 'old-owls');
  await tellFamily(oaks, leaver, 'for-leaver');

  server.setNow(NEXT_DAY);
  await manager.call(childrenApi.move, { body: { childIds: [mover.id], classId: owls.id, from: '2027-03-02' } });
  await manager.call(childrenApi.move, { body: { childIds: [leaver.id], classId: null, from: '2027-03-02' } });
  await tellClass(teacher, bees.id, 'new-bees');
  await tellClass(manager, owls.id, 'new-owls');
  expect((await teacher.call(chatApi.list)).items).toEqual([]);
  await manager.call(classesApi.update, { params: bees, body: { archived: true } });
  await manager.call(staffApi.remove, { params: { id: teacher.memberId } });

  const [moved, left] = [await oaks.parentOf(mover), await oaks.parentOf(leaver)];
  for (const parent of [moved, left]) {
    expect(await sectionsWith(parent, 'old-bees')).toEqual(['news', 'albums']);
    expect(await sectionsWith(parent, 'new-bees')).toEqual([]);
  }
  expect(await sectionsWith(moved, 'old-owls')).toEqual(['invitations']);
  expect(await sectionsWith(moved, 'new-owls')).toEqual(SHARED);
  expect(await sectionsWith(left, 'new-owls')).toEqual([]);
  expect(await sectionsWith(left, 'for-leaver')).toEqual(PRIVATE);
});

it("takes a child's news and messages from a contact who is taken off the child, and leaves the sibling's", async () => {
  const oaks = await server.daycare({ children: 0 });
  const parents = [{ name: 'Pat Adler', email: 'pat@example.com' }];
  const [anna, sibling] = [
    await oaks.addChild(oaks.bees.id, { parents }),
    await oaks.addChild(oaks.bees.id, { parents }),
  ];
  await tellFamily(oaks, anna, 'for-anna');
  await tellClass(oaks.manager, oaks.bees.id, 'for-bees');
  const parent = await oaks.parentOf(sibling);
  await oaks.manager.call(childrenApi.update, { params: anna, body: { ...anna, parents: [] } });
  // An invoice stays with its payer.
  expect(await sectionsWith(parent, 'for-anna')).toEqual(['invoices']);
  expect(await sectionsWith(parent, 'for-bees')).toEqual(SHARED);
});

it('drops a section with its module, and brings it back as it was', async () => {
  const oaks = await server.daycare({ children: 1 });
  await tellFamily(oaks, oaks.children[0], 'for-anna');
  await tellClass(oaks.manager, oaks.bees.id, 'for-bees');
  const parent = await oaks.parentOf(oaks.children[0]);
  const turn = (name, enabled) => oaks.manager.call(settingsApi.switchModule, { params: { name }, body: { enabled } });
  for (const { name, module } of SECTIONS.filter((section) => section.name in LISTS)) {
    await turn(module, false);
    expect((await parent.attempt(LISTS[name])).status).toBe(403);
    expect(Object.values(await pagesOf(parent)).join()).not.toContain(`/${name}"`);
  }
  for (const name of MODULES) await turn(name, true);
  expect(await sectionsWith(parent, 'for-anna')).toEqual(PRIVATE);
});

it('keeps typed text as text in every section, mail and download', async () => {
  const typed = `<u x='1'>&amp; {{title}} $t(title) $&`;
  const oaks = await server.daycare({ children: 0 });
  const { id: classId } = await oaks.addClass(typed);
  const email = `${randomUUID()}@example.com`;
  const child = await oaks.addChild(classId, { firstName: typed, parents: [{ name: typed, email }] });
  await oaks.manager.call(billingSettingsApi.update, { body: { prefix: '<u x\r\nBcc: a@b.c ', seller: typed } });
  await tellClass(await oaks.addTeacher([classId], typed), classId, typed);
  await tellFamily(oaks, child, typed);

  const parent = await oaks.parentOf(child);
  for (const [name, page] of Object.entries(await pagesOf(parent))) {
    expect(page, name).not.toContain('<u x');
    expect(page.split('&amp;amp; {{title}} $t(title) $&amp;').length, name).toBeGreaterThan(2);
  }
  const subjects = () => smtp.mailsTo(email).map((mail) => mail.subject);
  await expect
    .poll(subjects, { timeout: 20_000 })
    .toEqual(expect.arrayContaining([`Invitation: ${typed}`, 'Invoice <u x Bcc: a@b.c0001 – Little Oaks']));

  const [file] = (await parent.call(postsApi.parentList)).items.flatMap((post) => post.media);
  const { headers } = await fetch(`${server.url}${file.url}`);
  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="[\w .-]+"; filename\*=UTF-8''[\w%.-]+$/);
});

it("keeps every route, page, form, file and socket event of a family from a classmate's parent", async () => {
  const oaks = await server.daycare({ children: 2 });
  const { manager, bees } = oaks;
  const [anna, bence] = oaks.children;
  const owls = await oaks.addClass('Owls');
  const sibling = await oaks.addChild(owls.id, {
    parents: (await manager.call(childrenApi.get, { params: anna })).parents.map(({ name, email }) => ({
      name,
      email,
    })),
  });
  const [own, stranger] = [await oaks.parentOf(anna), await oaks.parentOf(bence)];
  const [ownSocket, strangerSocket] = [await listenAs(server.url, own), await listenAs(server.url, stranger)];

  await tellFamily(oaks, anna, 'top-secret');
  await tellClass(manager, owls.id, 'top-secret');
  const marks = [{ childId: anna.id, status: 'absent', reason: 'homeDay', note: 'top-secret' }];
  const edit = { id: randomUUID(), deviceId: 'desk', kind: 'mark', classId: bees.id, date: '2027-03-01', marks };
  await manager.call(attendanceApi.edit, { body: edit });
  const emergency = await manager.call(chatApi.emergency, { body: { childId: anna.id, body: 'top-secret' } });
  const photo = await upload(own);
  await own.call(chatApi.parentSend, { params: emergency, body: { clientId: randomUUID(), mediaId: photo.id } });

  const lists = () => Promise.all(Object.values(LISTS).map(async (list) => (await own.call(list)).items));
  const before = await lists();
  const [requests, posts, albums, events, threads, invoices] = before;
  const fileIds = [photo.id, ...[...posts, ...albums].flatMap((each) => each.mediaIds)];
  const ids = [anna, sibling, ...before.flat()].map((each) => each.id).concat(fileIds);
  const secrets = ['top-secret', anna.firstName, anna.lastName, own.parentId, ...ids];
  function expectNothingIn(answer, where, echoed?) {
    for (const secret of secrets) if (secret !== echoed) expect(answer, where).not.toContain(secret);
  }

  const days = { from: '2027-03-01', to: '2027-03-04' };
  const fieldsFor = (id) => ({
    ...{ childId: id, requestId: id, conversationId: id, eventId: id, clientId: randomUUID() },
    ...{ ...days, reason: 'sick', answer: 'yes', body: 'Hello', messageId: 1 },
  });
  for (const { endpoint } of routes.filter((each) => each.endpoint.access === 'parent' && !each.endpoint.multipart)) {
    const namesRecord = endpoint.method !== 'GET' || endpoint.path.includes(':');
    for (const id of namesRecord ? ids : [anna.id]) {
      const request = { params: { id }, query: { ...days, childId: id }, body: endpoint.body && fieldsFor(id) };
      const { status, body } = await stranger.attempt(endpoint, request);
      expect(namesRecord ? [403, 404] : [200], `${endpoint.path} ${JSON.stringify(body)}`).toContain(status);
      expectNothingIn(JSON.stringify(body), endpoint.path);
    }
  }

  const query = new URLSearchParams({
    child: anna.id,
    album: albums[0].id,
    event: events[0].id,
    thread: threads[0].id,
    invoice: invoices[0].id,
  });
  for (const { name } of SECTIONS) expectNothingIn((await open(`${stranger.url}/${name}?${query}`)).source, name);

  const targets = {
    ask: anna.id,
    lastDay: requests[0].id,
    withdraw: requests[0].id,
    rsvp: events[0].id,
    send: anna.id,
  };
  const actions = SECTIONS.flatMap((section) => Object.keys(section.actions ?? {}));
  expect(actions.sort()).toEqual([...Object.keys(targets), 'language', 'dailyMail'].sort());
  for (const [action, id] of Object.entries(targets)) {
    const { status, source } = await post(stranger.url, { action, ...fieldsFor(id) });
    expect([403, 404], action).toContain(status);
    expectNothingIn(source, action);
  }
  const reply = { action: 'send', clientId: randomUUID(), body: 'Hello' };
  expect((await postWithFile(stranger.url, { ...reply, conversationId: emergency.id })).status).toBe(403);
  expect((await post(stranger.url, { ...reply, childId: bence.id, mediaId: (await upload(own)).id })).status).toBe(422);

  const documents = [`invoice/${invoices[0].id}`, ...fileIds.flatMap((id) => [`file/${id}`, `thumbnail/${id}`])];
  for (const path of documents) {
    const statuses = [(await open(`${own.url}/${path}`)).status, (await open(`${stranger.url}/${path}`)).status];
    expect(statuses, path).toEqual([200, 404]);
  }
  expect(await lists()).toEqual(before);

  // A socket hears its events in order, so once it has closed nothing more can be on its way.
  await expect
    .poll(() => ownSocket.events.map((event) => event.type))
    .toEqual(expect.arrayContaining(['message.new', 'thread.urgent']));
  await manager.call(contactsApi.revokeLink, { params: { id: stranger.parentId } });
  expect(await strangerSocket.closed).toBe(4401);
  expect(strangerSocket.events).toEqual([]);
}, 60_000);
