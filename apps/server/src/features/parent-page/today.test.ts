import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { invoicesApi } from '@rollbook/core/billing/api';
import { chatApi } from '@rollbook/core/chat/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { eventsApi } from '@rollbook/core/events/api';
import { galleryApi } from '@rollbook/core/gallery/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { sampleImage, samplePdf, upload } from '#testing/media';
import { open, post, postWithFile } from '#testing/parent-page';
import { SECTIONS } from './sections';

const server = useTestServer();

async function family() {
  const oaks = await server.daycare({ children: 1 });
  const [anna] = oaks.children;
  const parent = await oaks.parentOf(anna);
  const { manager, bees } = oaks;
  return {
    ...oaks,
    anna,
    parent,
    url: parent.url,
    edit: (date, fields) =>
      manager.call(attendanceApi.edit, {
        body: { id: randomUUID(), deviceId: 'desk', classId: bees.id, date, at: server.app.clock(), ...fields },
      }),
    publish: (fields) => manager.call(postsApi.create, { body: { classId: bees.id, type: 'text', ...fields } }),
    async write(body) {
      const params = await manager.call(chatApi.start, { body: { childId: anna.id } });
      await manager.call(chatApi.send, { params, body: { clientId: randomUUID(), body } });
    },
  };
}

const tabsOf = ({ text }) => /Today(?!.*Today).*$/.exec(text)[0].trim();

it("shows a child's day with its times, the week, the month and closures, and no staff note", async () => {
  const { manager, location, anna, url, edit } = await family();
  const mark = (date, fields) => edit(date, { kind: 'mark', marks: [{ childId: anna.id, ...fields }] });
  expect((await open(url)).text).toContain('Today, 1 March Anna Bees Not marked');
  await mark('2027-03-01', { status: 'present' });
  expect((await open(url)).text).toContain('Here since 09:00');
  server.setNow('2027-03-01T14:31:00Z');
  await edit('2027-03-01', { kind: 'wentHome', childId: anna.id, wentHome: true });
  expect((await open(url)).text).toContain('Went home at 15:31');

  server.setNow('2027-03-02T08:00:00Z');
  await mark('2027-03-02', { status: 'absent', reason: 'sick', note: 'For the staff' });
  const phoned = { childId: anna.id, from: '2027-03-03', to: '2027-03-03', reason: 'homeDay', note: 'For the staff' };
  await manager.call(requestsApi.create, { body: phoned });
  const closure = { locationId: location.id, from: '2027-03-05', to: '2027-03-05', name: 'Training' };
  await manager.call(closuresApi.create, { body: closure });

  const [today, month] = [await open(url), await open(`${url}/month`)];
  expect(today.text).toMatch(/Anna Bees Sick.*Closed on Friday,? 5 March Training/);
  for (const { text } of [today, month]) {
    expect(text).toContain('Mon 1 09:00–15:31 Tue 2 Sick Wed 3 Home day Thu 4 Fri 5 Closed');
    expect(text).not.toContain('For the staff');
  }
  expect(month.text).toContain('Tue 30 Wed 31 February 2027 April 2027');
  for (const from of ['0001-01-01', '9999-12-31', 'soon'])
    expect((await open(`${url}/month?from=${from}`)).status).toBe(200);
});

it('puts an emergency first, also after a later message, until it has been read and a day has passed', async () => {
  const { manager, anna, url, write } = await family();
  await manager.call(chatApi.emergency, { body: { childId: anna.id, body: 'Please call us' } });
  await write('Slippers');
  expect((await open(url)).text).toMatch(/Emergency: Anna Adler.*Please call us.*Today, 1 March/);
  expect((await open(`${url}/news`)).text).toContain('Emergency: Anna Adler');
  expect((await open(`${url}/messages`)).text).toMatch(/Anna Adler New.*Urgent.*Please call us/);
  expect((await open(`${url}/news`)).text).not.toContain('Emergency');
  expect((await open(url)).text).toContain('Emergency: Anna Adler');
  server.setNow('2027-03-02T09:00:00Z');
  expect((await open(url)).text).not.toContain('Emergency');
});

it('counts on the tabs what is new or awaits an answer, until the parent has looked or answered', async () => {
  const { manager, bees, anna, url, publish, write } = await family();
  await publish({ body: 'One' });
  await publish({ body: 'Two' });
  await write('Hello');
  await manager.call(galleryApi.create, {
    body: { classId: bees.id, title: 'Zoo', mediaIds: [(await upload(manager)).id] },
  });
  const lines = [{ description: 'Lunch', qty: '1', unitPrice: '10' }];
  const invoice = await manager.call(invoicesApi.create, { body: { childId: anna.id, lines, dueDate: '2027-03-20' } });
  await manager.call(invoicesApi.send, { params: invoice });
  expect(tabsOf(await open(url))).toBe('Today News 2 Messages 1 Invitations More 2');

  await open(`${url}/news`, { headers: { 'x-rollbook-refresh': '1' } });
  expect(tabsOf(await open(`${url}/messages`))).toBe('Today News 2 Messages Invitations More 2');
  const times = { start: '2027-03-10T16:00', end: '2027-03-10T18:00' };
  const event = await manager.call(eventsApi.create, { body: { classIds: [bees.id], title: 'Play', ...times } });
  await open(`${url}/albums`);
  expect(tabsOf(await open(`${url}/news`))).toBe('Today News Messages Invitations 1 More 1');
  const answered = await post(`${url}/invitations`, { action: 'rsvp', eventId: event.id, answer: 'yes' });
  expect(tabsOf(answered)).toBe('Today News Messages Invitations More 1');

  await manager.call(eventsApi.remove, { params: event });
  expect((await open(`${url}/invitations?event=${event.id}`)).text).toMatch(/Play .*[Cc]ancelled/);
});

it('takes a photo or a document with a message, once, and keeps the text when it refuses the file', async () => {
  const { anna, parent, url } = await family();
  const send = (body, file?, clientId = randomUUID()) =>
    postWithFile(`${url}/messages`, { action: 'send', childId: anna.id, clientId, body }, file);
  const photo = new File([await sampleImage()], 'rash.jpg', { type: 'image/jpeg' });
  const clientId = randomUUID();
  const twice = await Promise.all([send('', photo, clientId), send('', photo, clientId)]);
  expect(twice.map(({ status }) => status)).toEqual([200, 200]);
  await send('Note', new File([samplePdf()], 'lékař.pdf', { type: 'application/pdf' }));
  await send('Two\r\nlines');

  const tooLarge = new File([Buffer.alloc(21 * 2 ** 20)], 'large.jpg', { type: 'image/jpeg' });
  for (const [file, status] of [
    [new File(['words'], 'notes.txt'), 422],
    [tooLarge, 413],
  ]) {
    const refused = await send('Kept', file);
    expect(refused.status).toBe(status);
    expect(refused.source).toMatch(/Kept<\/textarea.*id="reply-file-help" class="error"/);
  }
  const [thread] = (await parent.call(chatApi.parentList)).items;
  const { items } = await parent.call(chatApi.parentMessages, { params: thread });
  expect(items.map(({ body, media }) => [body, media?.name])).toEqual([
    ['Two\nlines', undefined],
    ['Note', 'lékař.pdf'],
    ['', 'rash.jpg'],
  ]);
});

it('opens a file hours after the page, for as long as the link works, and names the length of a recording', async () => {
  const { manager, parent, url, publish } = await family();
  await publish({ type: 'audio', mediaIds: [(await upload(manager, 'audio')).id] });
  const { source, text } = await open(`${url}/news`);
  expect(text).toContain('Recording · 0:02');
  const address = server.url + /<audio[^>]* src="([^"]+)"/.exec(source)[1];
  server.setNow('2027-03-01T20:00:00Z');
  expect(await fetch(address, { headers: { range: 'bytes=0-3' } }).then((answer) => answer.text())).toBe('RIFF');
  await manager.call(contactsApi.revokeLink, { params: { id: parent.parentId } });
  expect((await open(address)).text).toContain('This link no longer works');
});

it('makes web addresses into links, and nothing else', async () => {
  const { url, publish } = await family();
  await publish({
    body: 'See https://example.com/a?b=1&c=2, (www.example.org). javascript:alert(1) file:///etc pat@example.com',
  });
  const { source } = await open(`${url}/news`);
  expect([...source.matchAll(/href="([^"]+)" target/g)].map(([, href]) => href)).toEqual([
    'https://example.com/a?b=1&amp;c=2',
    'https://www.example.org',
  ]);
});

it('stays under 60 kB with its styles and script, however much was written, and loses no post to the cut', async () => {
  const { manager, bees, url, publish, write } = await family();
  const long = 'Λέξεις και λέξεις. '.repeat(250);
  const times = { start: '2027-03-10T16:00', end: '2027-03-10T18:00' };
  for (let n = 0; n < 8; n++) {
    await publish({ body: `Post${n} ${long}` });
    await write(long);
    await manager.call(eventsApi.create, { body: { classIds: [bees.id], title: 'Play', description: long, ...times } });
  }
  const assets = (await open(`${server.url}/p/style.css`)).bytes + (await open(`${server.url}/p/live.js`)).bytes;
  for (const { name } of SECTIONS) expect((await open(`${url}/${name}`)).bytes + assets, name).toBeLessThan(60_000);

  const seen = [];
  for (let query = ''; query !== undefined;) {
    const { source } = await open(`${url}/news${query}`);
    seen.push(...(source.match(/Post\d/g) ?? []));
    query = /href="(\?cursor=[^"]+)"/.exec(source)?.[1];
  }
  expect(seen.sort()).toEqual(Array.from({ length: 8 }, (_, n) => `Post${n}`));
});
