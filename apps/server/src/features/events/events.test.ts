import { randomUUID } from 'node:crypto';
import { childrenApi } from '@rollbook/core/children/api';
import { eventsApi } from '@rollbook/core/events/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { settingsApi } from '@rollbook/core/settings/api';
import { addDays } from '@rollbook/core/shared/dates';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { useTestServer } from '#testing/harness';
import { startSmtp } from '#testing/smtp';
import { listenAs } from '#testing/socket';
import { storedTimes, wallClockOf } from './times';

const smtp = await startSmtp();
const server = useTestServer();
const mailing = useTestServer({ SMTP_URL: smtp.url });
afterAll(() => smtp.stop());

const PICNIC = { title: 'Picnic', start: '2027-03-12T15:00', end: '2027-03-12T17:00' };

async function withPicnic({ on = server, children = 2, ...more } = {} as any) {
  const oaks = await on.daycare({ children });
  const { manager, bees } = oaks;
  const body = { ...PICNIC, classIds: [bees.id], ...more };
  const event = await manager.call(eventsApi.create, { body });
  const params = { id: event.id };
  return {
    ...oaks,
    event,
    params,
    create: (changes) => manager.attempt(eventsApi.create, { body: { ...body, ...changes } }),
    edit: (changes) => manager.call(eventsApi.update, { params, body: { ...body, ...changes } }),
    counts: async () => (await manager.call(eventsApi.get, { params })).counts,
    remind: () => manager.attempt(eventsApi.remind, { params }),
    answer: (parent, answer) => parent.attempt(eventsApi.parentAnswer, { params, body: { answer } }),
  };
}

const invitationsOf = async (parent) => (await parent.call(eventsApi.parentList)).items;

it('reminds the 6 of 10 parents who have not answered, once for a double tap', async () => {
  const { children, parentOf, answer, counts, remind } = await withPicnic({ children: 10 });
  const parents = await Promise.all(children.map((child) => parentOf(child)));
  for (const [n, given] of ['yes', 'yes', 'yes', 'no'].entries()) await answer(parents[n], given);

  const [sent, repeated] = (await Promise.all([remind(), remind()])).sort((a, b) => a.status - b.status);
  expect(sent.body).toEqual({ sent: 6, emailed: 0 });
  expect(repeated).toMatchObject({ status: 429, body: { code: 'justReminded' } });
  expect(await counts()).toEqual({ yes: 3, no: 1, noAnswer: 6 });
  const reminded = await Promise.all(parents.map(async (parent) => (await invitationsOf(parent))[0].reminder !== null));
  expect(reminded).toEqual([...Array(4).fill(false), ...Array(6).fill(true)]);

  await answer(parents[4], 'no');
  server.setNow('2027-03-01T09:00:00Z');
  expect((await remind()).body.sent).toBe(5);
});

it("counts a parent of siblings once, and follows who is in the classes on the event's day", async () => {
  const { manager, bees, children, addClass, addChild, parentOf, edit, answer, counts } = await withPicnic();
  const owls = await addClass('Owls');
  const [{ name, email, phone }] = children[0].parents;
  await addChild(owls.id, { parents: [{ name, email, phone }] });
  expect((await edit({ classIds: [bees.id, owls.id, owls.id] })).counts).toEqual({ yes: 0, no: 0, noAnswer: 2 });
  await answer(await parentOf(children[1]), 'yes');
  const leave = (from) => manager.call(childrenApi.move, { body: { childIds: [children[1].id], classId: null, from } });
  await leave('2027-03-13');
  expect(await counts()).toEqual({ yes: 1, no: 0, noAnswer: 1 });
  await leave('2027-03-12');
  expect(await counts()).toEqual({ yes: 0, no: 0, noAnswer: 1 });
});

it.each([
  ['the deadline', '2027-03-10T12:00', '2027-03-10T11:00:00Z'],
  ['the start, without a deadline', null, '2027-03-12T14:00:00Z'],
])('takes answers and reminders until %s', async (_, rsvpDeadline, closes) => {
  const { children, parentOf, answer, remind, counts } = await withPicnic({ rsvpDeadline });
  const parent = await parentOf(children[0]);
  await answer(parent, 'no');
  server.setNow(closes);
  await answer(parent, 'yes');
  server.setNow(Date.parse(closes) + 1000);
  for (const late of [await answer(parent, 'no'), await remind()])
    expect(late).toMatchObject({ status: 409, body: { code: 'answersClosed' } });
  expect(await counts()).toEqual({ yes: 1, no: 0, noAnswer: 1 });
  expect(await invitationsOf(parent)).toMatchObject([{ answer: 'yes', open: false }]);
});

it('shows a teacher the events of her classes, and lets her change only those wholly within them', async () => {
  const { bees, event, params, children, addClass, addChild, addTeacher, parentOf, edit, answer } = await withPicnic();
  const owls = await addClass('Owls');
  const [teacher, owlParent] = [await addTeacher([owls.id]), await parentOf(await addChild(owls.id))];
  expect((await teacher.call(eventsApi.list)).items).toEqual([]);
  expect(await invitationsOf(owlParent)).toEqual([]);

  const classIds = [bees.id, owls.id];
  await edit({ classIds });
  const { events } = await listenAs(server.url, teacher);
  await answer(await parentOf(children[0]), 'yes');
  await vi.waitFor(() => expect(events).toContainEqual({ type: 'rsvp.changed', classId: owls.id, eventId: event.id }));
  expect(await teacher.call(eventsApi.get, { params })).toMatchObject({ editable: false, counts: { yes: 1 } });
  expect((await teacher.call(eventsApi.rsvps, { params })).items).toEqual([]);
  expect(await invitationsOf(owlParent)).toMatchObject([{ answer: null }]);
  for (const endpoint of [eventsApi.update, eventsApi.remove, eventsApi.remind])
    expect((await teacher.attempt(endpoint, { params, body: { ...PICNIC, classIds: [owls.id] } })).status).toBe(403);
  expect((await teacher.attempt(eventsApi.create, { body: { ...PICNIC, classIds } })).status).toBe(403);
});

it("reads times on the location's clock, and refuses those that make no sense", async () => {
  const { manager, bees, event, create, addClass } = await withPicnic();
  expect(event).toMatchObject({ start: '2027-03-12T14:00:00.000Z', local: { start: { time: '15:00' } } });
  const summer = await create({ start: '2027-06-30T22:30:00Z', end: '2027-07-01T02:00' });
  expect(summer.body).toMatchObject({
    end: '2027-07-01T00:00:00.000Z',
    local: { start: { date: '2027-07-01', time: '00:30' } },
  });

  const athens = await manager.call(institutionApi.addLocation, {
    body: { name: 'Athens', timeZone: 'Europe/Athens' },
  });
  const classIds = [bees.id, (await addClass('Cats', athens.id)).id];
  for (const [field, value, code] of [
    ['end', '2027-03-12T14:59', 'endBeforeStart'],
    ['end', '2028-03-12T17:00', 'rangeTooLong'],
    ['end', '2027-03-28T02:30', 'skippedTime'],
    ['start', '2027-02-30T15:00', 'badDateTime'],
    ['start', '0027-03-12T15:00', 'badDateTime'],
    ['rsvpDeadline', '2027-03-13T00:00', 'deadlineAfterEnd'],
    ['classIds', [], 'chooseOne'],
    ['classIds', classIds, 'mixedTimeZones'],
  ] as const)
    expect((await create({ [field]: value })).body.fields).toEqual({ [field]: code });
});

it('shows any moment as a wall-clock time that is stored and shown alike', () => {
  const zones = fc.constantFrom('Europe/Prague', 'America/Santiago', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'UTC');
  const moments = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(zones, moments, (zone, moment) => {
      const shown = wallClockOf(moment.toISOString(), zone);
      expect(`${shown.date} ${shown.time}`).toBe(moment.toLocaleString('sv', { timeZone: zone }).slice(0, 16));
      const typed = `${shown.date}T${shown.time}`;
      expect(wallClockOf(storedTimes({ start: typed, end: typed, rsvpDeadline: null }, zone).start, zone)).toEqual(
        shown,
      );
    }),
    { seed: 9 },
  );
});

it('lists by location, period and page, and creates a retried event once', async () => {
  const { manager, location, create } = await withPicnic({ children: 0 });
  const id = randomUUID();
  const camp = { id, title: 'Camp', start: '2027-02-20T00:30', end: '2027-03-02T00:30' };
  await Promise.all([create(camp), create(camp)]);
  const list = (query) => manager.call(eventsApi.list, { query: { locationId: location.id, ...query } });
  const titles = async (query) => (await list(query)).items.map((event) => event.title);
  expect(await titles({ when: 'upcoming' })).toEqual(['Camp', 'Picnic']);
  expect(await titles({ from: '2027-03-02', to: '2027-03-11' })).toEqual(['Camp']);
  expect(await titles({ from: '2027-03-03' })).toEqual(['Picnic']);
  expect(await titles({ to: '2027-02-19' })).toEqual([]);
  const annex = await manager.call(institutionApi.addLocation, { body: { name: 'Annex', timeZone: 'UTC' } });
  expect(await titles({ locationId: annex.id })).toEqual([]);

  const days = Array.from({ length: 52 }, (_, n) => addDays('2027-02-01', -Math.floor(n / 3)));
  await Promise.all(days.map((day) => create({ start: `${day}T10:00`, end: `${day}T11:00` })));
  const first = await list({ when: 'past' });
  const past = [...first.items, ...(await list({ when: 'past', cursor: first.next })).items];
  expect(past.map((event) => event.local.start.date)).toEqual(days);
  expect(new Set(past.map((event) => event.id)).size).toBe(52);
});

it("keeps one post in each invited class's newsfeed", async () => {
  const { manager, institution, bees, params, addClass, edit } = await withPicnic();
  const posts = () => server.app.database.read(institution.id).from('posts').select(['classId', 'body']).execute();
  expect(await posts()).toEqual([{ classId: bees.id, body: 'Picnic' }]);
  const owls = await addClass('Owls');
  await edit({ title: 'Fair', classIds: [owls.id] });
  expect(await posts()).toEqual([{ classId: owls.id, body: 'Fair' }]);
  await manager.call(eventsApi.remove, { params });
  expect(await posts()).toEqual([]);
});

it('mails the invitation, a reminder, a new time and a cancellation to parents with an address', async () => {
  const { manager, bees, params, children, addChild, edit, remind } = await withPicnic({ on: mailing, children: 1 });
  await addChild(bees.id, { parents: [{ name: 'Only Phone', phone: '+420601555999' }] });
  expect((await remind()).body).toEqual({ sent: 2, emailed: 1 });
  expect((await edit({ description: 'Bring a rug' })).notEmailed).toBe(1);
  await edit({ start: '2027-03-12T16:00' });
  await manager.call(eventsApi.remove, { params });
  const { email } = children[0].parents[0];
  await smtp.mailTo(email, 5);
  const mails = smtp.mailsTo(email).filter((mail) => mail.subject.endsWith('Picnic'));
  const texts = Object.fromEntries(mails.map((mail) => [mail.subject.split(':')[0], mail.text]));
  expect(Object.keys(texts).sort()).toEqual(['Cancelled', 'Invitation', 'New time or place', 'Reminder']);
  for (const text of Object.values(texts))
    expect(text).toMatch(new RegExp(`/p/[\\w-]+/invitations\\?event=${params.id}`));
  expect(texts.Invitation).toContain('12 March 2027, 15:00–17:00');
  expect(texts['New time or place']).toContain('16:00–17:00');
});

it("shows typed text as text on the parent's page, and says why a late answer is refused", async () => {
  const { event, children, parentOf, counts } = await withPicnic({ title: '<b>Tea</b> & cake' });
  const { url } = await parentOf(children[0]);
  const post = (answer) =>
    fetch(`${url}/invitations`, {
      method: 'POST',
      body: new URLSearchParams({ action: 'rsvp', eventId: event.id, answer }),
    });
  expect(await (await post('yes')).text()).toContain('&lt;b&gt;Tea&lt;/b&gt; &amp; cake');
  server.setNow('2027-03-12T14:30:00Z');
  expect(await (await post('no')).text()).toContain('The time for answers is over');
  expect(await counts()).toEqual({ yes: 1, no: 0, noAnswer: 1 });
});

it('asks everyone again when an event moves to another day, also past its deadline, and not for another hour', async () => {
  const rsvpDeadline = '2027-03-02T12:00';
  const { children, parentOf, answer, edit } = await withPicnic({ rsvpDeadline });
  const parents = await Promise.all(children.map((child) => parentOf(child)));
  await answer(parents[0], 'yes');
  await answer(parents[1], 'no');
  expect((await edit({ start: '2027-03-12T16:00' })).counts).toEqual({ yes: 1, no: 1, noAnswer: 0 });
  expect(await invitationsOf(parents[0])).toMatchObject([{ change: { earlierStart: null } }]);

  server.setNow('2027-03-03T08:00:00Z');
  const moved = await edit({ start: '2027-03-26T15:00', end: '2027-03-26T17:00' });
  expect(moved).toMatchObject({ counts: { yes: 0, no: 0, noAnswer: 2 }, rsvpDeadline: null, notEmailed: 2 });
  const earlierStart = { date: '2027-03-12', time: '16:00' };
  for (const parent of parents)
    expect(await invitationsOf(parent)).toMatchObject([{ answer: null, open: true, change: { earlierStart } }]);
});

it('tells the uninvited of a cancellation until the event would have ended', async () => {
  const { manager, bees, params, children, parentOf, addClass, edit } = await withPicnic();
  const parent = await parentOf(children[0]);
  const told = () => parent.call(eventsApi.parentList);
  const cancelled = { items: [], cancelled: [{ id: params.id, title: 'Picnic' }] };
  await edit({ classIds: [(await addClass('Owls')).id] });
  expect(await told()).toMatchObject(cancelled);
  await edit({ classIds: [bees.id] });
  expect(await told()).toMatchObject({ items: [{ title: 'Picnic' }], cancelled: [] });
  await manager.call(eventsApi.remove, { params });
  expect(await told()).toMatchObject(cancelled);
  server.setNow('2027-03-12T16:01:00Z');
  expect((await told()).cancelled).toEqual([]);
});

it('invites a family that starts after the event, and adds nobody to one that is over', async () => {
  const { manager, bees, params, addChild, parentOf, answer, counts } = await withPicnic({ children: 1 });
  const newcomer = await parentOf(await addChild(bees.id, { startsOn: '2027-04-01', firstName: 'Nela' }));
  expect((await answer(newcomer, 'yes')).status).toBe(200);
  server.setNow('2027-03-15T08:00:00Z');
  await addChild(bees.id, { startsOn: '2027-04-01' });
  expect(await counts()).toEqual({ yes: 1, no: 0, noAnswer: 1 });
  const { items } = await manager.call(eventsApi.guests, { params });
  expect(items.filter((guest) => guest.answer)).toEqual([
    { parentId: newcomer.parentId, name: 'Pat Baker', childNames: ['Nela Baker'], answer: 'yes' },
  ]);
});

it("names to a teacher only the guests of the teacher's classes", async () => {
  const { bees, params, addClass, addChild, addTeacher, edit } = await withPicnic();
  const owls = await addClass('Owls');
  const owl = await addChild(owls.id);
  await edit({ classIds: [bees.id, owls.id] });
  const { items } = await (await addTeacher([owls.id])).call(eventsApi.guests, { params });
  expect(items).toMatchObject([{ parentId: owl.parentIds[0], answer: null }]);
});

it("takes a deadline on the event's own day, and closes answers at the start", async () => {
  const { event } = await withPicnic({ rsvpDeadline: '2027-03-12T23:59' });
  expect(event.rsvpDeadline).toBe(event.start);
});

it('hides its post while Events is off, and does not bring back one that was deleted', async () => {
  const { manager, children, parentOf, edit } = await withPicnic();
  const parent = await parentOf(children[0]);
  const posts = async () => [
    ...(await manager.call(postsApi.list)).items,
    ...(await parent.call(postsApi.parentList)).items,
  ];
  const turn = (enabled) => manager.call(settingsApi.switchModule, { params: { name: 'events' }, body: { enabled } });
  const [post] = await posts();
  await turn(false);
  expect(await posts()).toEqual([]);
  expect((await manager.attempt(postsApi.read, { params: post })).status).toBe(404);
  await turn(true);
  expect(await posts()).toHaveLength(2);
  await manager.call(postsApi.remove, { params: post });
  await edit({ title: 'Fair' });
  expect(await posts()).toEqual([]);
});

it("keeps a colleague's new day and class when an open form saves another title", async () => {
  const { bees, addClass, edit } = await withPicnic();
  const seen = { ...PICNIC, classIds: [bees.id], place: null };
  await edit({ start: '2027-03-19T15:00', end: '2027-03-19T17:00', classIds: [bees.id, (await addClass('Owls')).id] });
  const saved = await edit({ title: 'Fair', seen });
  expect([saved.title, saved.local.start.date, saved.classIds.length]).toEqual(['Fair', '2027-03-19', 2]);
  await expect(edit({ title: 'Party', seen })).rejects.toThrow(/changedMeanwhile/);
});
